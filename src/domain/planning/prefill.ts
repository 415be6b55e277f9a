import type { WeightUnit } from '../body';
import type { SetValues } from '../entry';
import { createExerciseSnapshot, type Equipment, type Exercise } from '../exercise';
import type { CreateId } from '../fields';
import { findLastEntries, type History } from '../history/exercise-history';
import { getCountedSets } from '../history/session-totals';
import { getQuantityField, pickSetValues } from '../set-values';
import { getDropKg } from '../weights/derived-weights';
import type { GymSetup } from '../weights/plates';
import { convertToKg } from '../weights/units';
import type { PlannedSet, WorkoutEntry } from '../workout';

const DEFAULT_SET_COUNT = 3;
const DEFAULT_HOLD_SECONDS = 30;

const DEFAULT_WEIGHTS: Record<Equipment, Record<WeightUnit, number>> = {
  barbell: { kg: 20, lb: 45 },
  dumbbell: { kg: 10, lb: 20 },
  machine: { kg: 30, lb: 60 },
  cable: { kg: 15, lb: 30 },
  bodyweight: { kg: 0, lb: 0 },
  other: { kg: 0, lb: 0 },
};

export interface Replacement {
  exercise: Exercise;
  /** The first working set of the exercise's last session, or its default. */
  prefill: SetValues;
}

export function getDefaultSetValues(exercise: Exercise, gym: GymSetup): SetValues {
  const weight = exercise.usesBar
    ? gym.barKg
    : convertToKg(DEFAULT_WEIGHTS[exercise.equipment][gym.unit], gym.unit);
  if (exercise.isTimed) return { weight, holdSeconds: DEFAULT_HOLD_SECONDS };
  return { weight, reps: exercise.usesBar ? 8 : 10 };
}

function getLastSets(exercise: Exercise, history: History): Omit<PlannedSet, 'id'>[] {
  const [lastEntry] = findLastEntries(history, exercise.id, exercise.isTimed);
  return (lastEntry ? getCountedSets(lastEntry) : [])
    .filter((set) => set.completed)
    .map((set, index) => ({ ...pickSetValues(set), isDrop: index > 0 && set.kind === 'drop' }));
}

/** Creates an entry with the sets of the exercise's last session, or with default sets. */
export function createWorkoutEntry(
  exercise: Exercise,
  history: History,
  gym: GymSetup,
  createId: CreateId,
): WorkoutEntry {
  const lastSets = getLastSets(exercise, history);
  const defaultSets = Array.from({ length: DEFAULT_SET_COUNT }, () => ({
    ...getDefaultSetValues(exercise, gym),
    isDrop: false,
  }));
  return {
    id: createId(),
    exerciseId: exercise.id,
    exercise: createExerciseSnapshot(exercise),
    supersetWithNext: false,
    restSeconds: null,
    note: '',
    warmupSets: 0,
    sets: (lastSets.length > 0 ? lastSets : defaultSets).map((set) => ({ ...set, id: createId() })),
  };
}

export function createReplacement(
  exercise: Exercise,
  history: History,
  gym: GymSetup,
): Replacement {
  const [lastSet] = getLastSets(exercise, history);
  return { exercise, prefill: lastSet ?? getDefaultSetValues(exercise, gym) };
}

/**
 * Returns the values of `set` for another exercise: its weight, and the same reps or seconds
 * unless only one of the two is timed. `dropsFrom` is the preceding set if `set` is a drop set.
 */
export function convertSetValues(
  set: SetValues,
  { exercise, prefill }: Replacement,
  dropsFrom: SetValues | undefined,
  gym: GymSetup,
): SetValues {
  return {
    ...pickSetValues(getQuantityField(set) === getQuantityField(prefill) ? set : prefill),
    weight: dropsFrom ? getDropKg(exercise, dropsFrom.weight, gym) : prefill.weight,
  };
}
