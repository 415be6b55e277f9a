import { findGroup } from '../groups';
import {
  getFocusedStep,
  getNextExerciseStep,
  getWorkingSets,
  isSetPending,
  type Step,
} from '../logging/steps';
import type { Session, SessionEntry } from '../session';
import { getQuantity } from '../set-values';
import { capitalizeText, formatCount, joinClauses } from './quantities';
import { getLoggedSetLabel } from './set-labels';
import { formatLoad, formatLoadHint, formatSet, formatSetScheme } from './set-text';
import { calculateBarLoad, type GymSetup } from '../weights/plates';
import { isSameWeight } from '../weights/units';

export interface NextLine {
  label: 'Next:' | 'Last exercise' | 'Nothing left';
  /** The entry that takes focus next, if any. */
  entry: SessionEntry | null;
  /** What to set up for its first pending set. */
  detail: string;
}

function describePlates({ entry, set }: Step, gym: GymSetup): string | null {
  if (!entry.exercise.usesBar) return null;
  const hint = formatLoadHint(set.weight, entry.exercise, gym);
  return calculateBarLoad(set.weight, gym).status === 'exact' ? `load ${hint}` : hint;
}

function describePendingSets({ entry, set }: Step, gym: GymSetup): string {
  const load = formatLoad([set], entry.exercise, gym.unit);
  if (set.kind === 'warmup') return `Warmup at ${load}`;
  if (set.kind === 'drop') return `Drop set at ${load}`;

  const workingSets = getWorkingSets(entry);
  const pendingCount = workingSets.filter((other) => isSetPending(entry, other)).length;
  if (pendingCount < workingSets.length) {
    return `${formatCount(pendingCount, 'set')} left at ${load}`;
  }
  const isUniform = workingSets.every(
    (other) =>
      getQuantity(other) === getQuantity(set) && isSameWeight(other.weight, set.weight, gym.unit),
  );
  if (isUniform) return `${formatSetScheme(workingSets)} at ${load}`;
  return `${pendingCount} sets from ${formatSet(set, entry.exercise, gym.unit)}`;
}

function describeNextStep(session: Session, step: Step, gym: GymSetup): string {
  const focusedStep = getFocusedStep(session);
  const { entry, set, round } = step;
  const isInFocusedGroup = findGroup(session.entries, entry.id).some(
    (member) => member === focusedStep?.entry,
  );
  if (!isInFocusedGroup || round.number === null || focusedStep?.round.number === null) {
    return joinClauses(describePendingSets(step, gym), describePlates(step, gym));
  }
  if (round.number === focusedStep?.round.number) {
    const setText = formatSet(set, entry.exercise, gym.unit);
    return joinClauses('Straight after', setText, describePlates(step, gym));
  }
  return joinClauses(session.restOn && 'After rest', `round ${round.number} of ${round.count}`);
}

export function getNextLine(session: Session, gym: GymSetup, remainingMinutes: number): NextLine {
  const step = getNextExerciseStep(session);
  if (step) {
    const detail = capitalizeText(describeNextStep(session, step, gym).toLowerCase());
    return { label: 'Next:', entry: step.entry, detail };
  }
  return getFocusedStep(session)
    ? { label: 'Last exercise', entry: null, detail: `About ${remainingMinutes} min left` }
    : { label: 'Nothing left', entry: null, detail: 'Add an exercise or correct a set' };
}

/** Returns the text of the rest notification. */
export function describeComingSet(session: Session, gym: GymSetup): string {
  const step = getFocusedStep(session);
  if (!step) return 'All sets done. Finish your workout.';
  const { entry, set } = step;
  const label = getLoggedSetLabel(entry, set.id).long;
  const setText = joinClauses(formatSet(set, entry.exercise, gym.unit), describePlates(step, gym));
  return `${entry.exercise.name}, ${`${label}: ${setText}`.toLowerCase()}`;
}
