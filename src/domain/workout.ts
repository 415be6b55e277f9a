import { z } from 'zod';

import {
  baseEntrySchema,
  ENTRY_LIMIT_MESSAGE,
  MAX_ENTRY_COUNT,
  MAX_SET_COUNT,
  MAX_WARMUP_SET_COUNT,
  restSecondsSchema,
  SET_LIMIT_MESSAGE,
  setValuesSchema,
} from './entry';
import { createIntegerSchema, createNameSchema, idSchema } from './fields';

export const MAX_WORKOUT_NAME_LENGTH = 40;
export const MIN_TARGET_MINUTES = 10;
export const MAX_TARGET_MINUTES = 240;

const plannedSetSchema = setValuesSchema.safeExtend({ id: idSchema, isDrop: z.boolean() });

const workoutEntrySchema = baseEntrySchema.extend({
  warmupSets: createIntegerSchema(0, MAX_WARMUP_SET_COUNT, 'warmup sets'),
  sets: z
    .array(plannedSetSchema)
    .min(1, 'Add at least one set.')
    .max(MAX_SET_COUNT, SET_LIMIT_MESSAGE)
    .refine((sets) => !sets[0]?.isDrop, 'The first set cannot be a drop set.'),
});

export const workoutSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_WORKOUT_NAME_LENGTH),
  targetMinutes: createIntegerSchema(MIN_TARGET_MINUTES, MAX_TARGET_MINUTES, 'minutes'),
  warmupOn: z.boolean(),
  restOn: z.boolean(),
  restSeconds: restSecondsSchema,
  entries: z
    .array(workoutEntrySchema)
    .max(MAX_ENTRY_COUNT, ENTRY_LIMIT_MESSAGE)
    .refine(
      (entries) => !entries.at(-1)?.supersetWithNext,
      'The last exercise has no next one to superset with.',
    ),
});

export const weekPlanDaySchema = z.object({
  /** Monday is 0. */
  weekday: z.number().int().min(0).max(6),
  workoutId: idSchema.nullable(),
});

export type PlannedSet = z.infer<typeof plannedSetSchema>;
export type WorkoutEntry = z.infer<typeof workoutEntrySchema>;
export type Workout = z.infer<typeof workoutSchema>;
export type WeekPlanDay = z.infer<typeof weekPlanDaySchema>;
