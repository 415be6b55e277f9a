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

function limitToBar(weightKg: number, exercise: ExerciseSnapshot, gym: GymSetup): number {
  return exercise.usesBar ? Math.max(weightKg, gym.barKg) : weightKg;
}

export function getWarmupKg(exercise: ExerciseSnapshot, workingKg: number, gym: GymSetup): number {
  // Half of a very light weight rounds to 0.
  const warmupKg = scaleWeightKg(workingKg, WARMUP_FACTOR, gym) || workingKg * WARMUP_FACTOR;
  return limitToBar(warmupKg, exercise, gym);
}

/** Returns the prefilled weight of a drop set that follows a set at `previousKg`. */
export function getDropKg(exercise: ExerciseSnapshot, previousKg: number, gym: GymSetup): number {
  if (exercise.usesAssistance) return scaleWeightKg(previousKg, 1 + DROP_FRACTION, gym);
  const roundedKg = scaleWeightKg(previousKg, 1 - DROP_FRACTION, gym);
  // A light weight can round back up to `previousKg`.
  const isLighter = subtractWeights(roundedKg, previousKg, gym.unit) < 0;
  const dropKg = isLighter
    ? roundedKg
    : addToWeightKg(roundedKg, -getPlateIncrement(gym), gym.unit);
  return limitToBar(dropKg, exercise, gym);
}
