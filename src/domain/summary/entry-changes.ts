import { dequal } from 'dequal';

import type { WeightUnit } from '../body';
import { MAX_ENTRY_COUNT } from '../entry';
import { getCompletedWorkingSets } from '../history/exercise-history';
import { getCountedSets } from '../history/session-totals';
import { getWorkingSets, isEntryBegun } from '../logging/steps';
import { clearFirstDropFlag } from '../planning/entry-editing';
import { removeWorkoutEntry } from '../planning/workout-editing';
import type { LoggedSet, Session, SessionEntry } from '../session';
import { getQuantity, pickSetValues } from '../set-values';
import { formatCount } from '../text/quantities';
import { formatSetScheme } from '../text/set-text';
import type { PlannedSet, WorkoutEntry } from '../workout';
import { type PlanChange, updatePlannedEntry } from './plan-change';
import { findMaxBy } from '../lists';
import { findWeightChange, hasOneWorkingWeight } from './weight-change';
import { getResistance } from '../weights/derived-weights';

function convertToPlannedSets(sets: LoggedSet[]): PlannedSet[] {
  return clearFirstDropFlag(
    sets.map((set) => ({ id: set.id, ...pickSetValues(set), isDrop: set.kind === 'drop' })),
  );
}

/** Returns "3 × 8", "8, 8, 6 reps" or "3 × 8 + 1 drop". */
function describeSets(sets: PlannedSet[]): string {
  const workingSets = sets.filter((set) => !set.isDrop);
  const quantities = workingSets.map(getQuantity);
  const list = `${quantities.join(', ')} ${sets[0]?.reps === undefined ? 's' : 'reps'}`;
  const scheme = new Set(quantities).size === 1 ? formatSetScheme(workingSets) : list;
  const dropCount = sets.length - workingSets.length;
  return dropCount === 0 ? scheme : `${scheme} + ${formatCount(dropCount, 'drop')}`;
}

/** Proposes added sets, removed sets and the reps done. Sets that were left undone stay as planned. */
function findSetsChange(planned: WorkoutEntry, performed: SessionEntry): PlanChange | null {
  const sets = convertToPlannedSets(
    getCountedSets(performed).flatMap((set) => {
      const plannedSet = planned.sets.find(({ id }) => id === set.id);
      if (!plannedSet) return set.completed ? [set] : [];
      return [set.completed ? { ...set, weight: plannedSet.weight } : { ...set, ...plannedSet }];
    }),
  );
  if (sets.length === 0 || describeSets(sets) === describeSets(planned.sets)) return null;
  return {
    id: `sets/${planned.id}`,
    title: planned.exercise.name,
    detail: `${describeSets(planned.sets)} → ${describeSets(sets)}`,
    isSelectedByDefault: false,
    apply: (workout) =>
      updatePlannedEntry(workout, planned, (entry) => {
        const isEditedSinceStart = !dequal(entry.sets, planned.sets);
        return isEditedSinceStart ? entry : { ...entry, sets };
      }),
  };
}

/** Proposes the swapped-in exercise, with as many working sets as were planned. */
function findSwapChange(
  planned: WorkoutEntry,
  performed: SessionEntry,
  unit: WeightUnit,
): PlanChange | null {
  const [firstSet] = getWorkingSets(performed);
  if (!firstSet || (performed.isSkipped && !isEntryBegun(performed))) return null;
  const topSet =
    findMaxBy(getCompletedWorkingSets(performed), (set) =>
      getResistance(set.weight, performed.exercise, unit),
    ) ?? firstSet;
  const sets = planned.sets.flatMap(({ id, isDrop }) => {
    const ownSet = performed.sets.find((set) => set.id === id && (set.kind === 'drop') === isDrop);
    const workingSet = hasOneWorkingWeight(planned, unit) ? topSet : (ownSet ?? firstSet);
    const source = isDrop ? ownSet : workingSet;
    return source ? [{ id, isDrop, ...pickSetValues(source) }] : [];
  });
  const { exerciseId, exercise, note } = performed;
  return {
    id: `swap/${planned.id}`,
    title: exercise.name,
    detail: `Instead of ${planned.exercise.name}`,
    isSelectedByDefault: false,
    apply: (workout) =>
      updatePlannedEntry(workout, planned, (entry) => ({
        ...entry,
        exerciseId,
        exercise,
        note,
        sets,
      })),
  };
}

function createRemovalChange(planned: WorkoutEntry): PlanChange {
  return {
    id: `removal/${planned.id}`,
    title: planned.exercise.name,
    detail: 'Skipped, remove it from the plan',
    isSelectedByDefault: false,
    apply: (workout) => removeWorkoutEntry(workout, planned.id),
  };
}

export function findEntryChanges(
  planned: WorkoutEntry,
  session: Session,
  unit: WeightUnit,
): (PlanChange | null)[] {
  const entries = session.entries.filter((entry) => entry.plannedEntryId === planned.id);
  if (entries.every((entry) => entry.isSkipped && !isEntryBegun(entry))) {
    return [createRemovalChange(planned)];
  }
  const swappedEntry = entries.findLast((entry) => entry.exerciseId !== planned.exerciseId);
  const performed = entries.find((entry) => entry.exerciseId === planned.exerciseId);
  return [
    performed && entries.length === 1 ? findSetsChange(planned, performed) : null,
    performed ? findWeightChange(planned, performed, unit) : null,
    swappedEntry ? findSwapChange(planned, swappedEntry, unit) : null,
  ];
}

export function findAdditionChange(performed: SessionEntry): PlanChange | null {
  const { plannedEntryId, isSkipped, ...baseEntry } = performed;
  if (plannedEntryId !== null || getCompletedWorkingSets(performed).length === 0) return null;
  const sets = convertToPlannedSets(getCountedSets(performed));
  const entry: WorkoutEntry = { ...baseEntry, supersetWithNext: false, warmupSets: 0, sets };
  return {
    id: `addition/${entry.id}`,
    title: entry.exercise.name,
    detail: `Added, ${describeSets(sets)}`,
    isSelectedByDefault: false,
    apply: (workout) => {
      const isPresent = workout.entries.some(({ id }) => id === entry.id);
      const isFull = workout.entries.length >= MAX_ENTRY_COUNT;
      return isPresent || isFull ? workout : { ...workout, entries: [...workout.entries, entry] };
    },
  };
}
