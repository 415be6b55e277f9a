import { z } from 'zod';

import { exerciseSnapshotSchema } from './exercise';
import { createIntegerSchema, idSchema, noteSchema } from './fields';

export const MAX_ENTRY_COUNT = 30;
export const MAX_SET_COUNT = 30;
export const MAX_WARMUP_SET_COUNT = 3;
export const MAX_WEIGHT_KG = 1000;
export const MAX_REPS = 100;
export const MAX_HOLD_SECONDS = 3600;
export const MIN_REST_SECONDS = 15;
export const MAX_REST_SECONDS = 600;

export const ENTRY_LIMIT_MESSAGE = `A workout holds up to ${MAX_ENTRY_COUNT} exercises.`;
export const SET_LIMIT_MESSAGE = `An exercise holds up to ${MAX_SET_COUNT} sets.`;

export const restSecondsSchema = createIntegerSchema(MIN_REST_SECONDS, MAX_REST_SECONDS, 'seconds');

/** The values that planned and logged sets share. */
export const setValuesSchema = z
  .object({
    /** In kilograms, unrounded. */
    weight: z.number().min(0).max(MAX_WEIGHT_KG),
    reps: createIntegerSchema(1, MAX_REPS, 'reps').optional(),
    holdSeconds: createIntegerSchema(1, MAX_HOLD_SECONDS, 'seconds').optional(),
  })
  .refine(
    (set) => (set.reps === undefined) !== (set.holdSeconds === undefined),
    'Expected exactly one of reps and holdSeconds.',
  );

/** The fields that workout entries and session entries share. */
export const baseEntrySchema = z.object({
  id: idSchema,
  exerciseId: idSchema,
  exercise: exerciseSnapshotSchema,
  supersetWithNext: z.boolean(),
  /** Null selects the workout's `restSeconds`. */
  restSeconds: restSecondsSchema.nullable(),
  note: noteSchema,
});

export type SetValues = z.infer<typeof setValuesSchema>;
export type BaseEntry = z.infer<typeof baseEntrySchema>;
