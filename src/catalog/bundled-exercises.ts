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
import { getPopularityRank } from './search/popularity';

const ROW_GROUPS: readonly (readonly { id: string }[])[] = [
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

const ROWS_BY_ID = new Map(ROW_GROUPS.flat().map((row) => [row.id, row]));

const parsedExercisesById = new Map<string, Exercise>();
let sortedExercises: readonly Exercise[] | undefined;

/** Parses only the requested row, so that the first screen does not wait for the whole catalog. */
export function findBundledExercise(id: string): Exercise | undefined {
  const row = ROWS_BY_ID.get(id);
  if (row && !parsedExercisesById.has(id)) parsedExercisesById.set(id, exerciseSchema.parse(row));
  return parsedExercisesById.get(id);
}

/** Returns the common lifts by popularity, then the rest by name. */
export function getBundledExercises(): readonly Exercise[] {
  sortedExercises ??= sortExercises(
    ROW_GROUPS.flat().flatMap(({ id }) => findBundledExercise(id) ?? []),
  );
  return sortedExercises;
}

function sortExercises(exercises: readonly Exercise[]): Exercise[] {
  // Bundled names are unique and ASCII, so `<` orders them without the cost of Intl on Hermes.
  return exercises
    .map((exercise) => ({
      exercise,
      rank: getPopularityRank(exercise.id),
      sortKey: exercise.name.toLowerCase(),
    }))
    .sort((left, right) => left.rank - right.rank || (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ exercise }) => exercise);
}
