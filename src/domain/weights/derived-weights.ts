import type { WeightUnit } from '../body';
import { MAX_WEIGHT_KG } from '../entry';
import type { ExerciseSnapshot } from '../exercise';
import { getPlateIncrement, type GymSetup, scaleWeightKg } from './plates';
import { convertFromKg, convertToKg, subtractWeights } from './units';

const WARMUP_FACTOR = 0.5;
const DROP_FRACTION = 0.2;

/** Adds `delta`, given in `unit`, and clamps the result to the valid range. */
export function addToWeightKg(weightKg: number, delta: number, unit: WeightUnit): number {
  const sumKg = convertToKg(convertFromKg(weightKg, unit) + delta, unit);
  return Math.min(Math.max(sumKg, 0), MAX_WEIGHT_KG);
}

/** Returns the weight in `unit`, negated for assistance, so that greater is always harder. */
export function getResistance(
  weightKg: number,
  exercise: ExerciseSnapshot,
  unit: WeightUnit,
): number {
  return convertFromKg(weightKg, unit) * (exercise.usesAssistance ? -1 : 1);
}

export function canHaveWarmup(exercise: ExerciseSnapshot, workingKg: number): boolean {
  return workingKg > 0 && !exercise.isTimed && !exercise.usesAssistance;
}

export function getWarmupKg(exercise: ExerciseSnapshot, workingKg: number, gym: GymSetup): number {
  return Math.max(scaleWeightKg(workingKg, WARMUP_FACTOR, gym), exercise.usesBar ? gym.barKg : 0);
}

/** Returns the prefilled weight of a drop set that follows a set at `previousKg`. */
export function getDropKg(exercise: ExerciseSnapshot, previousKg: number, gym: GymSetup): number {
  if (exercise.usesAssistance) {
    return Math.min(scaleWeightKg(previousKg, 1 + DROP_FRACTION, gym), MAX_WEIGHT_KG);
  }
  const dropKg = scaleWeightKg(previousKg, 1 - DROP_FRACTION, gym);
  // A light weight can round back up to `previousKg`.
  const isLighter = subtractWeights(dropKg, previousKg, gym.unit) < 0;
  return isLighter ? dropKg : addToWeightKg(dropKg, -getPlateIncrement(gym), gym.unit);
}
