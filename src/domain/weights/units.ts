import type { WeightUnit } from '../body';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns `weightKg` in `unit` at two decimals. All weight arithmetic uses this value. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return roundToHundredths(weightKg / KG_PER_UNIT[unit]);
}

export function convertToKg(weight: number, unit: WeightUnit): number {
  return roundToHundredths(weight) * KG_PER_UNIT[unit];
}

/** Returns `leftKg - rightKg` in `unit`; 0 if both display the same. */
export function subtractWeights(leftKg: number, rightKg: number, unit: WeightUnit): number {
  return roundToHundredths(convertFromKg(leftKg, unit) - convertFromKg(rightKg, unit));
}

export function isSameWeight(leftKg: number, rightKg: number, unit: WeightUnit): boolean {
  return subtractWeights(leftKg, rightKg, unit) === 0;
}

/** Returns `storedKg` if `enteredKg` is only its rounded display, so that confirming it changes nothing. */
export function keepStoredWeight(
  enteredKg: number,
  storedKg: number | null,
  unit: WeightUnit,
): number {
  return storedKg !== null && isSameWeight(enteredKg, storedKg, unit) ? storedKg : enteredKg;
}
