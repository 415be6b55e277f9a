import type { WeightUnit } from '@/domain/body';
import { WEEKDAYS } from '@/domain/dates';
import { createExerciseSnapshot } from '@/domain/exercise';
import { getDefaultSetValues } from '@/domain/planning/prefill';
import type { Week } from '@/domain/planning/week';
import { createEmptyWorkout } from '@/domain/planning/workout-editing';
import { getQuantityField } from '@/domain/set-values';
import { createDefaultBodyStats } from '@/domain/weights/gym-defaults';
import { convertToKg } from '@/domain/weights/units';
import type { WorkoutEntry } from '@/domain/workout';

import { findBundledExercise } from './bundled-exercises';
import type { Split, SplitEntry } from './split-definitions';

/** The exercises for which the equipment's default weight is too light or too heavy. */
const STARTING_WEIGHTS: Record<string, Record<WeightUnit, number>> = {
  'barbell-back-squat': { kg: 40, lb: 95 },
  'barbell-bench-press': { kg: 30, lb: 65 },
  'barbell-row': { kg: 30, lb: 65 },
  'bulgarian-split-squat': { kg: 6, lb: 15 },
  'cable-fly': { kg: 7.5, lb: 15 },
  deadlift: { kg: 50, lb: 115 },
  'dumbbell-curl': { kg: 8, lb: 15 },
  'dumbbell-shrug': { kg: 16, lb: 35 },
  'hammer-curl': { kg: 8, lb: 15 },
  'lat-pulldown': { kg: 30, lb: 70 },
  'lateral-raise': { kg: 4, lb: 10 },
  'leg-press': { kg: 60, lb: 140 },
  'lying-leg-curl': { kg: 20, lb: 40 },
  'reverse-fly': { kg: 4, lb: 10 },
  'romanian-deadlift': { kg: 40, lb: 95 },
  'seated-cable-row': { kg: 30, lb: 70 },
};

export function createSplitEntry(id: string, entry: SplitEntry, unit: WeightUnit): WorkoutEntry {
  const exercise = findBundledExercise(entry.exerciseId);
  if (!exercise) throw new Error(`The catalog has no exercise with id=${entry.exerciseId}.`);
  const defaults = getDefaultSetValues(exercise, createDefaultBodyStats(unit));
  const startingWeight = STARTING_WEIGHTS[exercise.id]?.[unit];
  return {
    id,
    exerciseId: exercise.id,
    exercise: createExerciseSnapshot(exercise),
    supersetWithNext: entry.supersetWithNext ?? false,
    restSeconds: entry.restSeconds ?? null,
    warmupSets: entry.warmupSets ?? 0,
    note: '',
    sets: Array.from({ length: entry.setCount }, (_, index) => ({
      id: `${id}-s${index}`,
      weight: startingWeight ? convertToKg(startingWeight, unit) : defaults.weight,
      [getQuantityField(defaults)]: entry.quantity,
      isDrop: false,
    })),
  };
}

/** All ids are fixed, so that the same split picked on two phones is the same records. */
export function createSplitWeek(split: Split, unit: WeightUnit): Week {
  return WEEKDAYS.map((weekday) => {
    const workout = split.workouts.find((other) => other.weekday === weekday);
    if (!workout) return null;
    return {
      ...createEmptyWorkout(`${split.id}-${weekday}`, workout.name),
      targetMinutes: split.targetMinutes,
      entries: workout.entries.map((entry, index) => createSplitEntry(`e${index}`, entry, unit)),
    };
  });
}
