import { ENTRY_LIMIT_MESSAGE, MAX_ENTRY_COUNT } from '../entry';
import type { CreateId } from '../fields';
import { filterEntries, getGroups, joinGroups } from '../groups';
import { assertWithinLimit } from '../limit-error';
import { updateById } from '../lists';
import type { Schedule } from '../logging/steps';
import { MAX_WORKOUT_NAME_LENGTH, type Workout, type WorkoutEntry } from '../workout';

export function createEmptyWorkout(id: string, name: string): Workout {
  return {
    id,
    name,
    targetMinutes: 60,
    warmupOn: false,
    restOn: true,
    restSeconds: 90,
    entries: [],
  };
}

export function duplicateWorkout(workout: Workout, createId: CreateId): Workout {
  const suffix = ' copy';
  const baseName = workout.name
    .slice(0, MAX_WORKOUT_NAME_LENGTH - suffix.length)
    // The slice can end between the two surrogates of an emoji.
    .replace(/[\uD800-\uDBFF]$/, '');
  return { ...workout, id: createId(), name: baseName.trimEnd() + suffix };
}

export function addWorkoutEntries(workout: Workout, entries: WorkoutEntry[]): Workout {
  assertWithinLimit(workout.entries.length + entries.length, MAX_ENTRY_COUNT, ENTRY_LIMIT_MESSAGE);
  return { ...workout, entries: [...workout.entries, ...entries] };
}

export function removeWorkoutEntry(workout: Workout, entryId: string): Workout {
  return { ...workout, entries: filterEntries(workout.entries, ({ id }) => id !== entryId) };
}

/** Has no effect on the last entry, which has no next one. */
export function setSupersetLink(workout: Workout, entryId: string, isLinked: boolean): Workout {
  const entries = updateById(workout.entries, entryId, (entry) => ({
    ...entry,
    supersetWithNext: isLinked,
  }));
  return { ...workout, entries: joinGroups(getGroups(entries)) };
}

/** Adding a warmup set also switches the workout's warmup on, since it would not run otherwise. */
export function setWarmupSetCount(workout: Workout, entryId: string, count: number): Workout {
  const isIncrease = workout.entries.some(
    (entry) => entry.id === entryId && count > entry.warmupSets,
  );
  return {
    ...workout,
    warmupOn: workout.warmupOn || isIncrease,
    entries: updateById(workout.entries, entryId, (entry) => ({ ...entry, warmupSets: count })),
  };
}

/** Copies the result of `fitSchedule` back into the workout that it was computed from. */
export function applyFittedSchedule(workout: Workout, fitted: Schedule): Workout {
  const entries = workout.entries.map((entry) => {
    const fittedEntry = fitted.entries.find(({ id, isSkipped }) => id === entry.id && !isSkipped);
    return {
      ...entry,
      restSeconds: fittedEntry?.restSeconds ?? null,
      sets: entry.sets.filter((set) => fittedEntry?.sets.some(({ id }) => id === set.id)),
    };
  });
  return {
    ...workout,
    restSeconds: fitted.restSeconds,
    entries: filterEntries(entries, (entry) => entry.sets.length > 0),
  };
}

export function usesExercise(workout: Workout, exerciseId: string): boolean {
  return workout.entries.some((entry) => entry.exerciseId === exerciseId);
}
