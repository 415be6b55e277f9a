import { z } from 'zod';

export const MAX_NOTE_LENGTH = 500;

/** Returns a new unique id. Passed into domain functions so that they stay deterministic. */
export type CreateId = () => string;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,80}$/);

/** A UTC instant with milliseconds, as `Date.prototype.toISOString` returns it. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A calendar date without a time zone: `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, `Enter a name of 1 to ${maxLength} characters.`);
}

export function createIntegerSchema(min: number, max: number, unitLabel: string): z.ZodNumber {
  const message = `Enter ${min} to ${max} ${unitLabel}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
