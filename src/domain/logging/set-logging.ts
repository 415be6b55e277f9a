import { formatTimestamp } from '../dates';
import { updateById } from '../lists';
import type { CurrentSession, LoggedSet, Session } from '../session';
import { createCountdown } from './rest';
import { getLastActivityMs, getLastCompletedStep, getSteps, isRoundPending } from './steps';

export function updateLoggedSet<AnySession extends Session>(
  session: AnySession,
  setId: string,
  update: (set: LoggedSet) => LoggedSet,
): AnySession {
  const entries = session.entries.map((entry) =>
    entry.sets.some((set) => set.id === setId)
      ? { ...entry, sets: updateById(entry.sets, setId, update) }
      : entry,
  );
  return { ...session, entries };
}

export function markSetCompleted(
  session: CurrentSession,
  setId: string,
  nowMs: number,
): CurrentSession {
  // Completion times keep their order even if the clock is set back mid-session.
  const completedAt = formatTimestamp(Math.max(nowMs, getLastActivityMs(session) + 1));
  const updatedSession = updateLoggedSet(session, setId, (set) => ({
    ...set,
    completed: true,
    completedAt,
  }));

  const steps = getSteps(updatedSession);
  const round = steps.find((step) => step.set.id === setId)?.round;
  const startsRest = session.restOn && round && !isRoundPending(steps, round);
  return { ...updatedSession, rest: startsRest ? createCountdown(round.restSeconds, nowMs) : null };
}

/** Reopening the last completed set also cancels the rest that it started. */
export function reopenSet(session: CurrentSession, setId: string): CurrentSession {
  const isLastCompleted = getLastCompletedStep(getSteps(session))?.set.id === setId;
  return {
    ...updateLoggedSet(session, setId, (set) => ({ ...set, completed: false, completedAt: null })),
    rest: isLastCompleted ? null : session.rest,
  };
}
