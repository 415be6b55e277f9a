import { MAX_SET_COUNT, SET_LIMIT_MESSAGE } from '../entry';
import { createExerciseSnapshot } from '../exercise';
import type { CreateId } from '../fields';
import { assertWithinLimit } from '../limit-error';
import { updateById } from '../lists';
import { applySetChange, getQuantity, pickSetValues, type SetChange } from '../set-values';
import { getDropKg } from '../weights/derived-weights';
import { type GymSetup, scaleWeightKg } from '../weights/plates';
import { isSameWeight } from '../weights/units';
import type { PlannedSet, WorkoutEntry } from '../workout';
import { convertSetValues, type Replacement } from './prefill';

export function getPlannedWorkingSets(entry: WorkoutEntry): PlannedSet[] {
  return entry.sets.filter((set) => !set.isDrop);
}

/** Applies `change` to its set and to the identical sets after it. */
export function editPlannedSet(
  entry: WorkoutEntry,
  change: SetChange,
  gym: GymSetup,
): WorkoutEntry {
  const editedIndex = entry.sets.findIndex((set) => set.id === change.setId);
  const editedSet = entry.sets[editedIndex];
  if (!editedSet) return entry;
  const sets = entry.sets.map((set, index) => {
    const isIdentical =
      set.isDrop === editedSet.isDrop &&
      getQuantity(set) === getQuantity(editedSet) &&
      isSameWeight(set.weight, editedSet.weight, gym.unit);
    return index >= editedIndex && isIdentical ? applySetChange(set, change) : set;
  });
  return { ...entry, sets };
}

/** Appends a copy of the last working set. */
export function addPlannedSet(entry: WorkoutEntry, createId: CreateId): WorkoutEntry {
  assertWithinLimit(entry.sets.length + 1, MAX_SET_COUNT, SET_LIMIT_MESSAGE);
  const lastSet = getPlannedWorkingSets(entry).at(-1);
  return lastSet ? { ...entry, sets: [...entry.sets, { ...lastSet, id: createId() }] } : entry;
}

export function clearFirstDropFlag(sets: PlannedSet[]): PlannedSet[] {
  return sets.map((set, index) => (index === 0 ? { ...set, isDrop: false } : set));
}

/** An entry keeps at least one set. */
export function removePlannedSet(entry: WorkoutEntry, setId: string): WorkoutEntry {
  if (entry.sets.length === 1) return entry;
  return { ...entry, sets: clearFirstDropFlag(entry.sets.filter((set) => set.id !== setId)) };
}

/** A new drop set gets a lighter weight; a former one gets the preceding working weight. */
export function toggleDropSet(entry: WorkoutEntry, setId: string, gym: GymSetup): WorkoutEntry {
  const index = entry.sets.findIndex((set) => set.id === setId);
  const previousSet = entry.sets[index - 1];
  const previousWorkingSet = entry.sets.slice(0, index).findLast((set) => !set.isDrop);
  if (!previousSet || !previousWorkingSet) return entry;
  const sets = updateById(entry.sets, setId, (set) =>
    set.isDrop
      ? { ...set, isDrop: false, weight: previousWorkingSet.weight }
      : { ...set, isDrop: true, weight: getDropKg(entry.exercise, previousSet.weight, gym) },
  );
  return { ...entry, sets };
}

/** Working sets keep their proportion to the first one, so that a pyramid stays a pyramid. */
function convertSets(entry: WorkoutEntry, replacement: Replacement, gym: GymSetup): PlannedSet[] {
  const firstKg = entry.sets[0]?.weight ?? 0;
  const sets: PlannedSet[] = [];
  for (const set of entry.sets) {
    const values = convertSetValues(set, replacement, set.isDrop ? sets.at(-1) : undefined, gym);
    const isScaled = !set.isDrop && firstKg >= 1 && !isSameWeight(set.weight, firstKg, gym.unit);
    const weight = isScaled
      ? scaleWeightKg(values.weight, set.weight / firstKg, gym)
      : values.weight;
    sets.push({ id: set.id, isDrop: set.isDrop, ...values, weight });
  }
  return sets;
}

/**
 * Replaces the exercise and keeps the sets. If it is loaded in another way, such as dumbbells for a
 * barbell, the old weights mean nothing for it, so the sets take its own.
 */
export function replaceExercise(
  entry: WorkoutEntry,
  replacement: Replacement,
  gym: GymSetup,
): WorkoutEntry {
  const { exercise } = replacement;
  const isLoadedAlike = (['equipment', 'isTimed', 'usesAssistance'] as const).every(
    (trait) => exercise[trait] === entry.exercise[trait],
  );
  const sets = isLoadedAlike ? entry.sets : convertSets(entry, replacement, gym);
  return { ...entry, exerciseId: exercise.id, exercise: createExerciseSnapshot(exercise), sets };
}

/** Updates the entry's copy of an edited custom exercise. The weights stay. */
export function refreshExercise(
  entry: WorkoutEntry,
  { exercise, prefill }: Replacement,
): WorkoutEntry {
  if (entry.exerciseId !== exercise.id) return entry;
  const sets =
    entry.exercise.isTimed === exercise.isTimed
      ? entry.sets
      : entry.sets.map(({ id, isDrop, weight }) => ({
          ...pickSetValues(prefill),
          id,
          isDrop,
          weight,
        }));
  return { ...entry, exercise: createExerciseSnapshot(exercise), sets };
}
