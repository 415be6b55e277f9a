import type { WeightUnit } from '../body';
import type { ExerciseSnapshot } from '../exercise';
import { getWorkingSets } from '../logging/steps';
import { getPlannedWorkingSets } from '../planning/entry-editing';
import type { Session } from '../session';
import { getQuantity } from '../set-values';
import { addToWeightKg, getResistance } from '../weights/derived-weights';
import { isSameWeight, subtractWeights } from '../weights/units';
import type { Workout, WorkoutEntry } from '../workout';
import { updatePlannedEntry } from './plan-change';

const BARBELL_INCREMENT: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };
const OTHER_INCREMENT: Record<WeightUnit, number> = { kg: 1, lb: 2 };

export interface OverloadSuggestion {
  /** The entry with the selected plan changes applied, before it is raised. */
  entry: WorkoutEntry;
  /** The entry's greatest working weight. */
  currentKg: number;
  /** What `currentKg` becomes. Every working set moves by the same difference. */
  raisedKg: number;
}

function getIncrement(exercise: ExerciseSnapshot, unit: WeightUnit): number {
  const increment = (exercise.equipment === 'barbell' ? BARBELL_INCREMENT : OTHER_INCREMENT)[unit];
  return exercise.usesAssistance ? -increment : increment;
}

function isCompletedAsPlanned(planned: WorkoutEntry, session: Session, unit: WeightUnit): boolean {
  const sets = session.entries
    .filter((entry) => entry.plannedEntryId === planned.id)
    .filter((entry) => entry.exerciseId === planned.exerciseId)
    .flatMap(getWorkingSets);
  const meetsPlan = getPlannedWorkingSets(planned).every((plannedSet) =>
    sets.some(
      (set) =>
        set.id === plannedSet.id &&
        getQuantity(set) >= getQuantity(plannedSet) &&
        getResistance(set.weight, planned.exercise, unit) >=
          getResistance(plannedSet.weight, planned.exercise, unit),
    ),
  );
  return meetsPlan && sets.every((set) => set.completed);
}

/** `plan` is the workout at Start, and `updatedPlan` the same with the selected plan changes. */
export function getOverloadSuggestions(
  plan: Workout,
  updatedPlan: Workout,
  session: Session,
  unit: WeightUnit,
): OverloadSuggestion[] {
  return updatedPlan.entries.flatMap((entry) => {
    const planned = plan.entries.find(
      ({ id, exerciseId }) => id === entry.id && exerciseId === entry.exerciseId,
    );
    if (!planned || entry.exercise.isTimed || !isCompletedAsPlanned(planned, session, unit)) {
      return [];
    }
    const currentKg = Math.max(...getPlannedWorkingSets(entry).map((set) => set.weight));
    const raisedKg = addToWeightKg(currentKg, getIncrement(entry.exercise, unit), unit);
    return isSameWeight(raisedKg, currentKg, unit) ? [] : [{ entry, currentKg, raisedKg }];
  });
}

/** Assigns absolute weights computed from `suggestion.entry`, so applying it twice raises once. */
export function applyOverload(
  workout: Workout,
  suggestion: OverloadSuggestion,
  unit: WeightUnit,
): Workout {
  const delta = subtractWeights(suggestion.raisedKg, suggestion.currentKg, unit);
  const baseSets = getPlannedWorkingSets(suggestion.entry);
  return updatePlannedEntry(workout, suggestion.entry, (entry) => ({
    ...entry,
    sets: entry.sets.map((set) => {
      const baseSet = baseSets.find(({ id }) => id === set.id);
      return baseSet ? { ...set, weight: addToWeightKg(baseSet.weight, delta, unit) } : set;
    }),
  }));
}
