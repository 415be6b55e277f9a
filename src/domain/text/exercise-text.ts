import type { Exercise, Muscle } from '../exercise';
import { capitalizeText } from './quantities';

/** Returns "Front shoulders, triceps". */
export function formatMuscles(muscles: readonly Muscle[]): string {
  return capitalizeText(muscles.join(', ').replaceAll('-', ' '));
}

/** Returns "Barbell, upper back". */
export function describeExercise({ equipment, primaryMuscles }: Exercise): string {
  const mainMuscle = formatMuscles(primaryMuscles.slice(0, 1)).toLowerCase();
  return `${capitalizeText(equipment)}, ${mainMuscle}`;
}
