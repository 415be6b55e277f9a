import type { Split } from '@/catalog/split-definitions';
import { createSplitWeek } from '@/catalog/splits';
import type { WeightUnit } from '@/domain/body';
import { WEEKDAYS } from '@/domain/dates';
import type { Exercise } from '@/domain/exercise';
import { refreshExercise } from '@/domain/planning/entry-editing';
import { createReplacement } from '@/domain/planning/prefill';
import type { Week } from '@/domain/planning/week';
import { usesExercise } from '@/domain/planning/workout-editing';
import { createDefaultBodyStats } from '@/domain/weights/gym-defaults';
import type { Workout } from '@/domain/workout';

import { BODY_STATS_ID, type Collections, getBodyStats, getWeek } from './collections';
import type { Stores } from './create-stores';
import { EPOCH_MS, isUnedited } from './stored-record';

/** `workoutId` null makes `weekday` a rest day. */
export function assignDay(
  { weekPlanDays }: Collections,
  weekday: number,
  workoutId: string | null,
  editTimeMs?: number,
): void {
  const id = String(weekday);
  if (weekPlanDays.find(id)?.workoutId === workoutId) return;
  weekPlanDays.save(id, { weekday, workoutId }, editTimeMs);
}

export function swapDays(collections: Collections, weekday: number, otherWeekday: number): void {
  const week = getWeek(collections);
  assignDay(collections, otherWeekday, week[weekday]?.id ?? null);
  assignDay(collections, weekday, week[otherWeekday]?.id ?? null);
}

/** Saves `workout` and puts it on exactly `weekdays`. */
export function saveWorkout(collections: Collections, workout: Workout, weekdays: number[]): void {
  collections.workouts.save(workout.id, workout);
  const week = getWeek(collections);
  for (const weekday of WEEKDAYS) {
    if (weekdays.includes(weekday)) assignDay(collections, weekday, workout.id);
    else if (week[weekday]?.id === workout.id) assignDay(collections, weekday, null);
  }
}

/** Removes the split workouts of `previousWeek` that were never edited and are now on no day. */
export function removeDisplacedSplitWorkouts(collections: Collections, previousWeek: Week): void {
  const week = getWeek(collections);
  for (const record of collections.workouts.getState().records.values()) {
    const isInWeek = (workouts: Week): boolean => workouts.some((other) => other?.id === record.id);
    if (!record.deleted && isUnedited(record) && isInWeek(previousWeek) && !isInWeek(week)) {
      collections.workouts.remove(record.id, EPOCH_MS);
    }
  }
}

/** Replaces the week with `split`, or empties it. A split workout that the user has is reused. */
export function applySplit(
  collections: Collections,
  split: Split | null,
  unit: WeightUnit,
  editTimeMs?: number,
): void {
  const previousWeek = getWeek(collections);
  const week = split ? createSplitWeek(split, unit) : [];
  for (const weekday of WEEKDAYS) {
    const workout = week[weekday];
    if (workout && !collections.workouts.find(workout.id)) {
      collections.workouts.save(workout.id, workout, EPOCH_MS);
    }
    assignDay(collections, weekday, workout?.id ?? null, editTimeMs);
  }
  removeDisplacedSplitWorkouts(collections, previousWeek);
}

/** The body stats are written last, because their presence marks onboarding as complete. */
export function completeOnboarding(
  collections: Collections,
  unit: WeightUnit,
  split: Split | null,
): void {
  applySplit(collections, split, unit, EPOCH_MS);
  collections.bodyStats.save(BODY_STATS_ID, createDefaultBodyStats(unit), EPOCH_MS);
}

/** Runs `changePlan`, then offers to restore the week and any workout that it removed. */
export function changePlanWithUndo(
  stores: Stores,
  toastText: string,
  changePlan: () => void,
): void {
  const previousWorkouts = stores.workouts.getState().items;
  const previousWeek = getWeek(stores);
  changePlan();
  stores.messages.showToast(toastText, () => {
    const changedWeek = getWeek(stores);
    for (const workout of previousWorkouts) {
      if (!stores.workouts.find(workout.id)) stores.workouts.save(workout.id, workout, EPOCH_MS);
    }
    previousWeek.forEach((workout, weekday) => assignDay(stores, weekday, workout?.id ?? null));
    removeDisplacedSplitWorkouts(
      stores,
      changedWeek.filter((workout) => workout && !previousWorkouts.includes(workout)),
    );
  });
}

/** Saves a custom exercise, and updates the workouts that use it. */
export function saveCustomExercise(collections: Collections, exercise: Exercise): void {
  const { customExercises, workouts, sessions } = collections;
  customExercises.save(exercise.id, exercise);
  const gym = getBodyStats(collections);
  const replacement = createReplacement(exercise, sessions.getState().items, gym);
  for (const workout of workouts.getState().items) {
    if (!usesExercise(workout, exercise.id)) continue;
    const entries = workout.entries.map((entry) => refreshExercise(entry, replacement, gym));
    workouts.save(workout.id, { ...workout, entries });
  }
}
