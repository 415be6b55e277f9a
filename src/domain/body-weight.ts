import { z } from 'zod';

import { type BodyWeight, MAX_BODY_WEIGHT_KG, MIN_BODY_WEIGHT_KG, type WeightUnit } from './body';
import { getWindowStart, type LocalDate } from './dates';
import { localDateSchema } from './fields';
import { createWeightRange, type NumberRange, parseNumber } from './number-input';
import { convertFromKg, convertToKg } from './weights/units';

export const BODY_WEIGHT_STEP = 0.1;

export function getBodyWeightRange(unit: WeightUnit): NumberRange {
  return createWeightRange(MIN_BODY_WEIGHT_KG, MAX_BODY_WEIGHT_KG, BODY_WEIGHT_STEP, unit);
}

export function createWeighInSchema(
  unit: WeightUnit,
  today: LocalDate,
): z.ZodType<BodyWeight, { date: LocalDate; weightText: string }> {
  return z
    .object({
      date: localDateSchema.refine((date) => date <= today, 'Pick today or an earlier day.'),
      weightText: z.string(),
    })
    .transform(({ date, weightText }, context) => {
      const { value, error } = parseNumber(weightText, getBodyWeightRange(unit));
      if (error === null) return { date, weightKg: convertToKg(value, unit) };
      context.addIssue({ code: 'custom', path: ['weightText'], message: error });
      return z.NEVER;
    });
}

/** Returns the last `dayCount` days of `entries` (newest first) in `unit`, oldest first. */
export function getBodyWeightPoints(
  entries: readonly BodyWeight[],
  today: LocalDate,
  dayCount: number,
  unit: WeightUnit,
): { date: LocalDate; value: number }[] {
  const startDate = getWindowStart(today, dayCount);
  return entries
    .filter(({ date }) => date >= startDate)
    .map(({ date, weightKg }) => ({ date, value: convertFromKg(weightKg, unit) }))
    .reverse();
}
