import { type ColorName, colors } from '@/constants/theme';
import type { WeightUnit } from '@/domain/body';
import { convertToKg } from '@/domain/weights/units';

const COMPETITION_COLORS: Record<WeightUnit, Record<number, ColorName>> = {
  kg: {
    25: 'plateRed',
    20: 'plateBlue',
    15: 'plateYellow',
    10: 'plateGreen',
    5: 'plateWhite',
    2.5: 'plateRed',
  },
  lb: {
    55: 'plateRed',
    45: 'plateBlue',
    35: 'plateYellow',
    25: 'plateGreen',
    10: 'plateWhite',
    5: 'plateRed',
  },
};

/** Plates of this weight and above have the full diameter. */
const FULL_DIAMETER_KG = 10;

export interface PlateAppearance {
  color: string;
  /** Both are percentages of the full diameter. */
  diameter: number;
  thickness: number;
}

/** `plate` is given in `unit`. */
export function getPlateAppearance(plate: number, unit: WeightUnit): PlateAppearance {
  const plateKg = convertToKg(plate, unit);
  return {
    color: colors[COMPETITION_COLORS[unit][plate] ?? 'plateSteel'],
    diameter: plateKg >= FULL_DIAMETER_KG ? 100 : 30 + 6.5 * plateKg,
    thickness: 10.5 + 0.65 * plateKg,
  };
}
