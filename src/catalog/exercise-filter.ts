import type { Equipment, Exercise, Muscle } from '@/domain/exercise';

export interface ExerciseFilter {
  muscle: Muscle | null;
  equipment: Equipment | null;
  scope: 'recent' | 'mine' | null;
}

export const EMPTY_FILTER: ExerciseFilter = { muscle: null, equipment: null, scope: null };

export function filterExercises(
  exercises: readonly Exercise[],
  { muscle, equipment, scope }: ExerciseFilter,
  recentIds: readonly string[],
): Exercise[] {
  return exercises.filter(
    (exercise) =>
      (muscle === null || exercise.primaryMuscles.includes(muscle)) &&
      (equipment === null || exercise.equipment === equipment) &&
      (scope !== 'mine' || exercise.isCustom) &&
      (scope !== 'recent' || recentIds.includes(exercise.id)),
  );
}

/**
 * Orders a list that has no search query: exercises for `preferredMuscle` first, and within that
 * the recent and custom ones first. Otherwise the order of `exercises` is kept.
 */
export function sortForBrowsing(
  exercises: readonly Exercise[],
  recentIds: readonly string[],
  preferredMuscle: Muscle | undefined,
): Exercise[] {
  const recentIdSet = new Set(recentIds);
  const getPriority = (exercise: Exercise): number =>
    (exercise.primaryMuscles[0] === preferredMuscle ? 2 : 0) +
    (exercise.isCustom || recentIdSet.has(exercise.id) ? 1 : 0);
  return [...exercises].sort((left, right) => getPriority(right) - getPriority(left));
}
