import type { Split } from '@/catalog/split-definitions';
import { createSplitWeek } from '@/catalog/splits';
import type { WeightUnit } from '@/domain/body';
import { WEEKDAYS } from '@/domain/dates';
import type { Week } from '@/domain/planning/week';
import { createDefaultBodyStats } from '@/domain/weights/gym-defaults';

import { BODY_STATS_ID, type Collections, getWeek } from './collections';
import { EPOCH_MS, isUnedited } from './stored-record';

/** Removes those of `candidates` that are unedited split workouts and now on no day. */
export function removeDisplacedSplitWorkouts(collections: Collections, candidates: Week): void {
  const { workouts } = collections;
  const week = getWeek(collections);
  for (const workout of candidates) {
    const record = workout && workouts.getState().records.get(workout.id);
    if (!record?.data || !isUnedited(record) || week.some((other) => other?.id === record.id))
      continue;
    // Without a tombstone, a workout that only this phone had cannot delete the account's copy.
    if (record.synced) workouts.remove(record.id, EPOCH_MS);
    else workouts.purge([record.id]);
  }
}

/** Restores the split workouts that another phone dropped, but this one has since put on a day. */
export function restoreScheduledSplitWorkouts(
  { workouts, weekPlanDays }: Collections,
  previousWeek: Week,
): void {
  previousWeek.forEach((workout, weekday) => {
    const record = workout && workouts.getState().records.get(workout.id);
    const isDaySynced = weekPlanDays.getState().records.get(String(weekday))?.synced;
    if (workout && record?.deleted && isUnedited(record) && !isDaySynced)
      workouts.save(record.id, workout, EPOCH_MS);
  });
}

/** Replaces the week with `split`, or empties it. A split workout that the user has is reused. */
export function applySplit(
  collections: Collections,
  split: Split | null,
  unit: WeightUnit,
  editTimeMs?: number,
): void {
  const { workouts, weekPlanDays } = collections;
  const previousWeek = getWeek(collections);
  const week = split ? createSplitWeek(split, unit) : [];
  for (const weekday of WEEKDAYS) {
    const workout = week[weekday];
    if (workout && !workouts.find(workout.id)) workouts.save(workout.id, workout, EPOCH_MS);
    weekPlanDays.save(String(weekday), { weekday, workoutId: workout?.id ?? null }, editTimeMs);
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
