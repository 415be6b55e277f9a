import { WEEKDAYS } from '@/domain/dates';
import type { Workout } from '@/domain/workout';

import { type Collections, getWeek } from './collections';
import type { Stores } from './create-stores';
import { removeDisplacedSplitWorkouts } from './split-actions';
import { EPOCH_MS, isUnedited } from './stored-record';

/** `workoutId` null makes `weekday` a rest day. */
export function assignDay(
  { weekPlanDays }: Collections,
  weekday: number,
  workoutId: string | null,
): void {
  weekPlanDays.save(String(weekday), { weekday, workoutId });
}

/** Deleting an unedited split workout does not delete a version edited on another phone. */
export function deleteWorkout({ workouts }: Collections, workoutId: string): void {
  const record = workouts.getState().records.get(workoutId);
  workouts.remove(workoutId, record && isUnedited(record) ? EPOCH_MS : Date.now());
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
