import { exerciseSchema, type Exercise } from '@/domain/exercise';

import back from './exercises/back.json';
import biceps from './exercises/biceps.json';
import calves from './exercises/calves.json';
import chest from './exercises/chest.json';
import core from './exercises/core.json';
import forearms from './exercises/forearms.json';
import fullBody from './exercises/full-body.json';
import glutesAndHips from './exercises/glutes-and-hips.json';
import hamstrings from './exercises/hamstrings.json';
import quads from './exercises/quads.json';
import shoulders from './exercises/shoulders.json';
import trapsAndNeck from './exercises/traps-and-neck.json';
import triceps from './exercises/triceps.json';

const ROW_GROUPS: readonly (readonly unknown[])[] = [
  back,
  biceps,
  calves,
  chest,
  core,
  forearms,
  fullBody,
  glutesAndHips,
  hamstrings,
  quads,
  shoulders,
  trapsAndNeck,
  triceps,
];

/** In descending order of popularity. */
export const COMMON_EXERCISE_IDS: readonly string[] = [
  'barbell-bench-press',
  'barbell-back-squat',
  'deadlift',
  'overhead-press',
  'barbell-row',
  'pull-up',
  'lat-pulldown',
  'dumbbell-curl',
  'lateral-raise',
  'romanian-deadlift',
  'leg-press',
  'incline-dumbbell-press',
  'dumbbell-bench-press',
  'triceps-pushdown',
  'seated-cable-row',
  'leg-extension',
  'lying-leg-curl',
  'dumbbell-shoulder-press',
  'hammer-curl',
  'barbell-curl',
  'face-pull',
  'barbell-hip-thrust',
  'bulgarian-split-squat',
  'push-up',
  'cable-fly',
  'machine-chest-press',
  'skull-crusher',
  'standing-calf-raise',
  'reverse-fly',
  'overhead-cable-triceps-extension',
  'dumbbell-shrug',
  'plank',
  'hanging-leg-raise',
  'cable-crunch',
  'assisted-pull-up',
];

let cachedExercises: readonly Exercise[] | undefined;
let cachedExercisesById: ReadonlyMap<string, Exercise> | undefined;

/** Returns the common lifts by popularity, then the rest by name. Parses on the first call. */
export function getBundledExercises(): readonly Exercise[] {
  cachedExercises ??= sortExercises(ROW_GROUPS.flat().map((row) => exerciseSchema.parse(row)));
  return cachedExercises;
}

export function findBundledExercise(id: string): Exercise | undefined {
  cachedExercisesById ??= new Map(getBundledExercises().map((exercise) => [exercise.id, exercise]));
  return cachedExercisesById.get(id);
}

function sortExercises(exercises: readonly Exercise[]): Exercise[] {
  const rankById = new Map(COMMON_EXERCISE_IDS.map((id, index) => [id, index]));
  // Bundled names are unique and ASCII, so `<` orders them without the cost of Intl on Hermes.
  return exercises
    .map((exercise) => ({
      exercise,
      rank: rankById.get(exercise.id) ?? rankById.size,
      sortKey: exercise.name.toLowerCase(),
    }))
    .sort((left, right) => left.rank - right.rank || (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ exercise }) => exercise);
}
