import { randomUUID } from 'expo-crypto';

/** The last 48 random bits of a UUID: unique within one user's log, and short to store per set. */
export function createId(): string {
  return randomUUID().slice(-12);
}
