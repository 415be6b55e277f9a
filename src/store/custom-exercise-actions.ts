import type { Exercise } from '@/domain/exercise';
import { refreshExercise } from '@/domain/planning/entry-editing';
import { createReplacement } from '@/domain/planning/prefill';
import { usesExercise } from '@/domain/planning/workout-editing';

import { type Collections, getBodyStats } from './collections';

/** Saves a custom exercise, and updates the workouts that use it. */
export function saveCustomExercise(collections: Collections, exercise: Exercise): void {
  const { customExercises, workouts, sessions } = collections;
  customExercises.save(exercise.id, exercise);
  const gym = getBodyStats(collections);
  const replacement = createReplacement(exercise, sessions.getState().items, gym);
  for (const workout of workouts.getState().items) {
    if (!usesExercise(workout, exercise.id)) continue;
    const entries = workout.entries.map((entry) => refreshExercise(entry, replacement));
    workouts.save(workout.id, { ...workout, entries });
  }
}
