import type { Exercise, Muscle } from '../exercise';
import { capitalizeText } from './quantities';

/** Returns "Upper back" for `upper-back`. */
export function formatOption(option: string): string {
  return capitalizeText(option.replaceAll('-', ' '));
}

/** Returns "Front shoulders, triceps". */
export function formatMuscles(muscles: readonly Muscle[]): string {
  return formatOption(muscles.join(', '));
}

/** Returns "Barbell, upper back". */
export function describeExercise({ equipment, primaryMuscles }: Exercise): string {
  return formatOption(`${equipment}, ${primaryMuscles[0]}`);
}
