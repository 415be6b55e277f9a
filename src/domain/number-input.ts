import type { WeightUnit } from './body';
import {
  MAX_HOLD_SECONDS,
  MAX_REPS,
  MAX_REST_SECONDS,
  MAX_WEIGHT_KG,
  MIN_REST_SECONDS,
} from './entry';
import { REST_STEP_SECONDS } from './logging/rest';
import type { SetField } from './set-values';
import { getPlateIncrement, type GymSetup } from './weights/plates';
import { convertFromKg, convertToKg, roundToHundredths } from './weights/units';

/** The values that a numeric field accepts, in the unit that it displays. */
export interface NumberRange {
  min: number;
  max: number;
  step: number;
  unitLabel: string;
  allowsDecimals: boolean;
}

export type ParsedNumber = { value: number; error: null } | { value: null; error: string };

export function parseNumber(text: string, range: NumberRange): ParsedNumber {
  const normalizedText = text.trim().replace(',', '.');
  const value = /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
  // Checked first, because "1,000" could mean 1 or 1000.
  if (/\.\d{3}/.test(normalizedText)) return { value: null, error: 'Use at most two decimals.' };
  if (!(value >= range.min && value <= range.max)) {
    return { value: null, error: `Enter ${range.min} to ${range.max} ${range.unitLabel}.` };
  }
  if (!range.allowsDecimals && !Number.isInteger(value)) {
    return { value: null, error: 'Enter a whole number.' };
  }
  return { value, error: null };
}

export function stepNumber(value: number, direction: 1 | -1, range: NumberRange): number {
  const steppedValue = roundToHundredths(value + direction * range.step);
  return Math.min(Math.max(steppedValue, range.min), range.max);
}

/** Appends a digit or the decimal point, unless the result would not be a keypad number. */
export function appendCharacter(text: string, character: string): string {
  const appendedText = `${text}${character}`.replace(/^\./, '0.').replace(/^0(?=\d)/, '');
  return /^\d{1,4}(\.\d{0,2})?$/.test(appendedText) ? appendedText : text;
}

export function createIntegerRange(
  min: number,
  max: number,
  step: number,
  unitLabel: string,
): NumberRange {
  return { min, max, step, unitLabel, allowsDecimals: false };
}

/** Converts the limits to `unit`, rounded inward so that both are valid in kilograms. */
export function createWeightRange(
  minKg: number,
  maxKg: number,
  step: number,
  unit: WeightUnit,
): NumberRange {
  const min = convertFromKg(minKg, unit);
  const max = convertFromKg(maxKg, unit);
  return {
    min: convertToKg(min, unit) < minKg ? roundToHundredths(min + 0.01) : min,
    max: convertToKg(max, unit) > maxKg ? roundToHundredths(max - 0.01) : max,
    step,
    unitLabel: unit,
    allowsDecimals: true,
  };
}

export function getSetFieldRange(field: SetField, gym: GymSetup): NumberRange {
  switch (field) {
    case 'weight':
      return createWeightRange(0, MAX_WEIGHT_KG, getPlateIncrement(gym), gym.unit);
    case 'reps':
      return createIntegerRange(1, MAX_REPS, 1, 'reps');
    case 'holdSeconds':
      return createIntegerRange(1, MAX_HOLD_SECONDS, 5, 'seconds');
  }
}

export const REST_RANGE = createIntegerRange(
  MIN_REST_SECONDS,
  MAX_REST_SECONDS,
  REST_STEP_SECONDS,
  's',
);
