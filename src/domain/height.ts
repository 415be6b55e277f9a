import type { WeightUnit } from './body';

export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export function convertToInches(heightCm: number): number {
  return Math.round(heightCm / CM_PER_INCH);
}

/** Returns "181 cm", or "5 ft 11 in" for a user who lifts in pounds. */
export function formatHeight(heightCm: number, unit: WeightUnit): string {
  if (unit === 'kg') return `${Math.round(heightCm)} cm`;
  const inches = convertToInches(heightCm);
  return `${Math.floor(inches / INCHES_PER_FOOT)} ft ${inches % INCHES_PER_FOOT} in`;
}
