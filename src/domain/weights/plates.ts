import type { BodyStats } from '../body';
import { MAX_WEIGHT_KG } from '../entry';
import { convertFromKg, convertToKg } from './units';

export type GymSetup = Pick<BodyStats, 'unit' | 'barKg' | 'plateSet'>;

export interface BarLoad {
  status: 'barOnly' | 'exact' | 'inexact';
  /** In the user's unit, heaviest first. */
  platesPerSide: number[];
  /** The bar plus `platesPerSide`: the target, or the nearest loadable weight below it. */
  loadedKg: number;
}

/** Plate arithmetic uses integer hundredths of the user's unit, so that remainders are exact. */
function convertToHundredths(weightKg: number, gym: GymSetup): number {
  return Math.round(convertFromKg(weightKg, gym.unit) * 100);
}

export function calculateBarLoad(targetKg: number, gym: GymSetup): BarLoad {
  const target = convertToHundredths(targetKg, gym);
  let remainder = target - convertToHundredths(gym.barKg, gym);
  if (remainder <= 0) return { status: 'barOnly', platesPerSide: [], loadedKg: gym.barKg };

  const plates = gym.plateSet.map((plateKg) => convertToHundredths(plateKg, gym));
  const platesPerSide: number[] = [];
  for (const plate of plates.sort((left, right) => right - left)) {
    while (remainder >= 2 * plate) {
      platesPerSide.push(plate / 100);
      remainder -= 2 * plate;
    }
  }
  return {
    status: remainder === 0 ? 'exact' : 'inexact',
    platesPerSide,
    loadedKg: convertToKg((target - remainder) / 100, gym.unit),
  };
}

/** Returns the lowest weight above `targetKg` that loads exactly. */
export function findNextLoadableKg(targetKg: number, gym: GymSetup): number {
  for (let target = convertToHundredths(targetKg, gym) + 1; ; target += 1) {
    const load = calculateBarLoad(convertToKg(target / 100, gym.unit), gym);
    if (load.status === 'exact') return load.loadedKg;
  }
}

/** Returns twice the smallest plate, in the user's unit. */
export function getPlateIncrement(gym: GymSetup): number {
  return 2 * convertFromKg(Math.min(...gym.plateSet), gym.unit);
}

/** Returns `weightKg × factor`, rounded half up to the plate increment. */
export function scaleWeightKg(weightKg: number, factor: number, gym: GymSetup): number {
  const increment = Math.round(getPlateIncrement(gym) * 100);
  const incrementCount = Math.round((convertToHundredths(weightKg, gym) * factor) / increment);
  return Math.min(convertToKg((incrementCount * increment) / 100, gym.unit), MAX_WEIGHT_KG);
}
