import type { BodyStats, WeightUnit } from '../body';
import { convertFromKg, convertToKg, isSameWeight } from './units';

const DEFAULT_BAR: Record<WeightUnit, number> = { kg: 20, lb: 45 };

const DEFAULT_PLATES: Record<WeightUnit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

const OPTIONAL_PLATES: Record<WeightUnit, number[]> = { kg: [0.5], lb: [55, 1.25] };

export function createDefaultBodyStats(unit: WeightUnit): BodyStats {
  return {
    heightCm: null,
    unit,
    barKg: convertToKg(DEFAULT_BAR[unit], unit),
    plateSet: DEFAULT_PLATES[unit].map((plate) => convertToKg(plate, unit)),
  };
}

function sortDescending(plates: Iterable<number>): number[] {
  return [...plates].sort((left, right) => right - left);
}

/** Returns the user's plates in their unit, heaviest first. */
export function getPlates(stats: BodyStats): number[] {
  return sortDescending(stats.plateSet.map((plateKg) => convertFromKg(plateKg, stats.unit)));
}

/** Returns the standard plates of the user's unit, plus any kept from the other unit. */
export function getPlateOptions(stats: BodyStats): number[] {
  const { unit } = stats;
  return sortDescending(
    new Set([...DEFAULT_PLATES[unit], ...OPTIONAL_PLATES[unit], ...getPlates(stats)]),
  );
}

/** Adds or removes `plate`, given in the user's unit. */
export function togglePlate(stats: BodyStats, plate: number): BodyStats {
  const plateKg = convertToKg(plate, stats.unit);
  const otherPlates = stats.plateSet.filter((other) => !isSameWeight(other, plateKg, stats.unit));
  const wasPresent = otherPlates.length < stats.plateSet.length;
  return { ...stats, plateSet: wasPresent ? otherPlates : [...otherPlates, plateKg] };
}

/** Sets `unit`. A default bar or plate set becomes that unit's default; a customized one stays. */
export function switchUnit(stats: BodyStats, unit: WeightUnit): BodyStats {
  const defaults = createDefaultBodyStats(unit);
  const hasDefaultBar = convertFromKg(stats.barKg, stats.unit) === DEFAULT_BAR[stats.unit];
  const hasDefaultPlates = getPlates(stats).join() === DEFAULT_PLATES[stats.unit].join();
  return {
    ...stats,
    unit,
    barKg: hasDefaultBar ? defaults.barKg : stats.barKg,
    plateSet: hasDefaultPlates ? defaults.plateSet : stats.plateSet,
  };
}
