import { formatTimestamp, MS_PER_MINUTE } from '../dates';
import type { CurrentSession } from '../session';
import { getLastActivityMs } from './steps';

/** Bounds the duration of a session that was left running. */
const MAX_IDLE_MS = 10 * MS_PER_MINUTE;

export function finishSession(session: CurrentSession, nowMs: number): CurrentSession {
  const lastActivityMs = getLastActivityMs(session);
  const endMs = Math.min(Math.max(nowMs, lastActivityMs), lastActivityMs + MAX_IDLE_MS);
  return { ...session, state: 'finished', endedAt: formatTimestamp(endMs), rest: null };
}

export function resumeSession(session: CurrentSession): CurrentSession {
  return { ...session, state: 'active', endedAt: null };
}
