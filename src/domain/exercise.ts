import { z } from 'zod';

import { createNameSchema, createTextSchema, idSchema } from './fields';

export const MUSCLES = [
  'chest',
  'front-shoulders',
  'side-shoulders',
  'rear-shoulders',
  'lats',
  'upper-back',
  'traps',
  'lower-back',
  'biceps',
  'triceps',
  'forearms',
  'abs',
  'obliques',
  'quads',
  'hamstrings',
  'glutes',
  'adductors',
  'abductors',
  'hip-flexors',
  'calves',
  'shins',
  'neck',
] as const;

export const EQUIPMENT_TYPES = [
  'barbell',
  'dumbbell',
  'machine',
  'cable',
  'bodyweight',
  'other',
] as const;

const MAX_EXERCISE_NAME_LENGTH = 60;

const muscleListSchema = z.array(z.enum(MUSCLES)).max(MUSCLES.length);

export const exerciseSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_EXERCISE_NAME_LENGTH),
  aliases: z.array(createNameSchema(MAX_EXERCISE_NAME_LENGTH)).max(10),
  /** Ordered by involvement: lists label an exercise with the first one. */
  primaryMuscles: muscleListSchema.min(1, 'Pick the main muscle.'),
  secondaryMuscles: muscleListSchema,
  equipment: z.enum(EQUIPMENT_TYPES),
  mediaKey: idSchema.nullable(),
  formSteps: z.array(createTextSchema(300)).max(10),
  isCustom: z.boolean(),
  /** True if the weight is the user's standard bar plus equal plates on both sides. */
  usesBar: z.boolean(),
  /** True if sets have `holdSeconds` instead of `reps`. */
  isTimed: z.boolean(),
  /** True if the weight is assistance, so that a lower weight is harder. */
  usesAssistance: z.boolean(),
});

/** The fields that an entry copies, so that it outlives the deletion of a custom exercise. */
export const exerciseSnapshotSchema = exerciseSchema.pick({
  name: true,
  equipment: true,
  usesBar: true,
  isTimed: true,
  usesAssistance: true,
});

export type Muscle = (typeof MUSCLES)[number];
export type Equipment = (typeof EQUIPMENT_TYPES)[number];
export type Exercise = z.infer<typeof exerciseSchema>;
export type ExerciseSnapshot = z.infer<typeof exerciseSnapshotSchema>;

export function createExerciseSnapshot(exercise: Exercise): ExerciseSnapshot {
  return exerciseSnapshotSchema.parse(exercise);
}
