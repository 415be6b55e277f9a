import type { Workout, WorkoutEntry } from '../workout';

/** One way in which a session differed from its plan, which the user can copy into the plan. */
export interface PlanChange {
  id: string;
  title: string;
  detail: string;
  isSelectedByDefault: boolean;
  /** Idempotent, because a kill during Save makes the user press Save again. */
  apply: (workout: Workout) => Workout;
}

/** Updates the counterpart of `plannedEntry`, unless it was removed or replaced since Start. */
export function updatePlannedEntry(
  workout: Workout,
  plannedEntry: WorkoutEntry,
  update: (entry: WorkoutEntry) => WorkoutEntry,
): Workout {
  const entries = workout.entries.map((entry) =>
    entry.id === plannedEntry.id && entry.exerciseId === plannedEntry.exerciseId
      ? update(entry)
      : entry,
  );
  return { ...workout, entries };
}

export function applyPlanChanges(
  workout: Workout,
  changes: readonly Pick<PlanChange, 'apply'>[],
): Workout {
  return changes.reduce((updatedWorkout, change) => change.apply(updatedWorkout), workout);
}
