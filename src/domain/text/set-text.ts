import type { WeightUnit } from '../body';
import type { SetValues } from '../entry';
import type { ExerciseSnapshot } from '../exercise';
import { getQuantity } from '../set-values';
import { formatCount } from './quantities';
import { calculateBarLoad, type GymSetup } from '../weights/plates';
import { convertFromKg } from '../weights/units';

/** From this many equal plates on, "25 + 25 + 25" is written "3 × 25". */
const MIN_GROUPED_PLATE_COUNT = 3;

function formatRange(values: number[]): string {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max ? `${min}` : `${min}–${max}`;
}

/** Returns "60 kg", "60–80 kg", "Bodyweight", "+10 kg" or "30 kg assist". */
export function formatLoad(
  sets: readonly Pick<SetValues, 'weight'>[],
  exercise: ExerciseSnapshot,
  unit: WeightUnit,
): string {
  const weights = sets.map((set) => convertFromKg(set.weight, unit));
  const isBodyweight = exercise.equipment === 'bodyweight' || exercise.usesAssistance;
  if (weights.every((weight) => weight === 0)) return isBodyweight ? 'Bodyweight' : 'No weight';
  const text = `${formatRange(weights)} ${unit}`;
  if (exercise.usesAssistance) return `${text} assist`;
  return isBodyweight ? `+${text}` : text;
}

/** Returns "8", "6–12" or "45 s". */
function formatQuantity(sets: readonly SetValues[]): string {
  const suffix = sets[0]?.holdSeconds === undefined ? '' : ' s';
  return formatRange(sets.map(getQuantity)) + suffix;
}

/** Returns "3 × 8", "4 × 6–12" or "3 × 45 s". */
export function formatSetScheme(sets: readonly SetValues[]): string {
  return `${sets.length} × ${formatQuantity(sets)}`;
}

/** Returns "60 kg × 8" or "Bodyweight × 45 s". */
export function formatSet(set: SetValues, exercise: ExerciseSnapshot, unit: WeightUnit): string {
  return `${formatLoad([set], exercise, unit)} × ${formatQuantity([set])}`;
}

/** Returns "60 × 8", "8 reps" or "45 s", for columns that name the unit elsewhere. */
export function formatCompactSet(set: SetValues, unit: WeightUnit): string {
  if (set.weight > 0) return `${convertFromKg(set.weight, unit)} × ${formatQuantity([set])}`;
  return set.reps === undefined ? formatQuantity([set]) : formatCount(set.reps, 'rep');
}

/** Returns "25 + 15" or "3 × 25 + 10". */
export function formatPlates(platesPerSide: readonly number[]): string {
  return [...new Set(platesPerSide)]
    .flatMap((plate) => {
      const equalPlates = platesPerSide.filter((other) => other === plate).map(String);
      const isGrouped = equalPlates.length >= MIN_GROUPED_PLATE_COUNT;
      return isGrouped ? [`${equalPlates.length} × ${plate}`] : equalPlates;
    })
    .join(' + ');
}

/** Returns "25 + 15 per side", "Bar only", "Not loadable exactly", "Per dumbbell" or null. */
export function formatLoadHint(
  weightKg: number,
  exercise: ExerciseSnapshot,
  gym: GymSetup,
): string | null {
  if (!exercise.usesBar) {
    if (weightKg === 0) return null;
    if (exercise.usesAssistance) return 'Assistance';
    if (exercise.equipment === 'bodyweight') return 'Added to bodyweight';
    return exercise.equipment === 'dumbbell' ? 'Per dumbbell' : null;
  }
  const { status, platesPerSide } = calculateBarLoad(weightKg, gym);
  if (status === 'barOnly') return 'Bar only';
  return status === 'exact' ? `${formatPlates(platesPerSide)} per side` : 'Not loadable exactly';
}
