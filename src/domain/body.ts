import { z } from 'zod';

import { localDateSchema } from './fields';

export const MIN_BODY_WEIGHT_KG = 20;
export const MAX_BODY_WEIGHT_KG = 400;
export const MIN_HEIGHT_CM = 50;
export const MAX_HEIGHT_CM = 280;
export const MAX_BAR_KG = 100;

export const bodyWeightSchema = z.object({
  date: localDateSchema,
  weightKg: z.number().min(MIN_BODY_WEIGHT_KG).max(MAX_BODY_WEIGHT_KG),
});

/** The current weight is not stored here: it is derived from the newest `BodyWeight`. */
export const bodyStatsSchema = z.object({
  heightCm: z.number().min(MIN_HEIGHT_CM).max(MAX_HEIGHT_CM).nullable(),
  unit: z.enum(['kg', 'lb']),
  barKg: z.number().min(0).max(MAX_BAR_KG),
  /** Plate weights in kilograms, unrounded. */
  plateSet: z.array(z.number().min(0.1).max(50)).min(1).max(20),
});

export type BodyWeight = z.infer<typeof bodyWeightSchema>;
export type BodyStats = z.infer<typeof bodyStatsSchema>;
export type WeightUnit = BodyStats['unit'];
