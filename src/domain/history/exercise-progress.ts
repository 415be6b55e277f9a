import type { WeightUnit } from '../body';
import type { Exercise } from '../exercise';
import type { FinishedSession, LoggedSet } from '../session';
import { getQuantity } from '../set-values';
import { getCompletedWorkingSets, getPerformedEntries, type History } from './exercise-history';
import { compareSets, estimateOneRepMax } from './personal-records';
import { convertFromKg } from '../weights/units';

export type ProgressMetric = 'estimatedMax' | 'assistance' | 'reps' | 'holdSeconds';

export interface ExerciseProgress {
  metric: ProgressMetric;
  bestSet: LoggedSet;
  /** Newest first. `value` is the session's best result on `metric`. */
  results: { session: FinishedSession; sets: LoggedSet[]; value: number }[];
}

function selectMetric(exercise: Exercise, sets: LoggedSet[]): ProgressMetric {
  if (exercise.isTimed) return 'holdSeconds';
  if (exercise.usesAssistance) return 'assistance';
  const weightedSetCount = sets.filter((set) => set.weight > 0).length;
  return weightedSetCount >= sets.length / 2 ? 'estimatedMax' : 'reps';
}

function getBestValue(metric: ProgressMetric, sets: LoggedSet[], unit: WeightUnit): number {
  switch (metric) {
    case 'estimatedMax':
      return Math.max(
        ...sets.map((set) => estimateOneRepMax(convertFromKg(set.weight, unit), getQuantity(set))),
      );
    case 'assistance':
      return Math.min(...sets.map((set) => convertFromKg(set.weight, unit)));
    default:
      return Math.max(...sets.map(getQuantity));
  }
}

/** Returns null if `history` has no completed working set of `exercise`. */
export function getExerciseProgress(
  history: History,
  exercise: Exercise,
  unit: WeightUnit,
): ExerciseProgress | null {
  const performances = history.flatMap((session) => {
    const sets = getPerformedEntries(session, exercise.id)
      .filter((entry) => entry.exercise.isTimed === exercise.isTimed)
      .flatMap(getCompletedWorkingSets);
    return sets.length > 0 ? [{ session, sets }] : [];
  });
  const allSets = performances.flatMap(({ sets }) => sets);
  const [bestSet] = allSets.sort((left, right) => compareSets(left, right, exercise));
  if (!bestSet) return null;

  const metric = selectMetric(exercise, allSets);
  const results = performances.map(({ session, sets }) => ({
    session,
    sets,
    value: getBestValue(metric, sets, unit),
  }));
  return { metric, bestSet, results };
}
