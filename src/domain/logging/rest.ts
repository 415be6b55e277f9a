import { MS_PER_SECOND } from '../dates';
import type { Countdown, CurrentSession } from '../session';

export const REST_STEP_SECONDS = 15;

/** Network time corrections move the clock by less than this. */
const CLOCK_TOLERANCE_SECONDS = 5;

export function createCountdown(durationSeconds: number, nowMs: number): Countdown {
  return { durationSeconds, deadlineMs: nowMs + durationSeconds * MS_PER_SECOND };
}

/** Returns 0 if `countdown` has run out, or if the clock was set back to before its start. */
export function getRemainingSeconds(countdown: Countdown | null, nowMs: number): number {
  if (!countdown) return 0;
  const remainingSeconds = Math.ceil((countdown.deadlineMs - nowMs) / MS_PER_SECOND);
  if (remainingSeconds > countdown.durationSeconds + CLOCK_TOLERANCE_SECONDS) return 0;
  return Math.max(remainingSeconds, 0);
}

export function extendRest(session: CurrentSession): CurrentSession {
  if (!session.rest) return session;
  const rest = {
    durationSeconds: session.rest.durationSeconds + REST_STEP_SECONDS,
    deadlineMs: session.rest.deadlineMs + REST_STEP_SECONDS * MS_PER_SECOND,
  };
  return { ...session, rest };
}

export function skipRest(session: CurrentSession): CurrentSession {
  return { ...session, rest: null };
}

export function setRestOn(session: CurrentSession, restOn: boolean): CurrentSession {
  return { ...session, restOn, rest: restOn ? session.rest : null };
}
