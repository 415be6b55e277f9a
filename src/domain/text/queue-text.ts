import { findGroup } from '../groups';
import { hasPendingSet } from '../logging/steps';
import { getMinutesUntilEntry, type Pace } from '../pacing/duration';
import type { Session, SessionEntry } from '../session';
import { joinClauses } from './quantities';
import { describeStepPosition, isInActiveSuperset } from './set-labels';
import { describeEntryProgress } from './workout-text';

/** Says when `entry` comes up: "Now, set 2 of 3", "In 18 min" or "With Lateral Raise". */
export function describeQueuePosition(
  session: Session,
  entry: SessionEntry,
  pace: Pace,
  nowMs: number,
): string {
  if (entry.isSkipped) return 'Skipped';
  if (!hasPendingSet(entry)) return describeEntryProgress(entry);

  const focusedStep = pace.estimates[0]?.step;
  if (focusedStep?.entry === entry)
    return `Now, ${describeStepPosition(session, focusedStep).toLowerCase()}`;

  const group = findGroup(session.entries, entry.id);
  const firstMember = pace.estimates.find(({ step }) => group.includes(step.entry))?.step.entry;
  if (firstMember && firstMember !== entry) return `With ${firstMember.exercise.name}`;
  return joinClauses(
    `In ${getMinutesUntilEntry(pace, entry.id, nowMs)} min`,
    isInActiveSuperset(session, entry) && 'superset',
  );
}
