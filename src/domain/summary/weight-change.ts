import type { WeightUnit } from '../body';
import { getCompletedWorkingSets } from '../history/exercise-history';
import { findMaxBy } from '../lists';
import { getPlannedWorkingSets } from '../planning/entry-editing';
import type { LoggedSet, SessionEntry } from '../session';
import { getQuantity } from '../set-values';
import { formatLoad } from '../text/set-text';
import { getResistance } from '../weights/derived-weights';
import { convertFromKg, isSameWeight } from '../weights/units';
import type { PlannedSet, WorkoutEntry } from '../workout';
import { type PlanChange, updatePlannedEntry } from './plan-change';

function isImprovement(set: LoggedSet, planned: WorkoutEntry, unit: WeightUnit): boolean {
  // An added set is compared with the last planned working set.
  const plannedSet =
    planned.sets.find(({ id }) => id === set.id) ?? getPlannedWorkingSets(planned).at(-1);
  return (
    plannedSet !== undefined &&
    getQuantity(set) >= getQuantity(plannedSet) &&
    getResistance(set.weight, planned.exercise, unit) >
      getResistance(plannedSet.weight, planned.exercise, unit)
  );
}

export function hasOneWorkingWeight(entry: WorkoutEntry, unit: WeightUnit): boolean {
  const weights = getPlannedWorkingSets(entry).map((set) => convertFromKg(set.weight, unit));
  return new Set(weights).size === 1;
}

/** Returns the heaviest improvement or, without one, the heaviest completed working set. */
function findTopSet(
  planned: WorkoutEntry,
  performed: SessionEntry,
  unit: WeightUnit,
): LoggedSet | undefined {
  const sets = getCompletedWorkingSets(performed);
  const improvements = sets.filter((set) => isImprovement(set, planned, unit));
  return findMaxBy(improvements.length > 0 ? improvements : sets, (set) =>
    getResistance(set.weight, planned.exercise, unit),
  );
}

function describeWeights(entry: WorkoutEntry, unit: WeightUnit): string {
  const weights = entry.sets.map((set) => convertFromKg(set.weight, unit));
  if (new Set(weights).size === 1) return formatLoad(entry.sets, entry.exercise, unit);
  return `${weights.join(', ')} ${unit}`;
}

/** Proposes the lifted weights. Working sets planned at one weight stay at one weight. */
export function findWeightChange(
  planned: WorkoutEntry,
  performed: SessionEntry,
  unit: WeightUnit,
): PlanChange | null {
  const topSet = hasOneWorkingWeight(planned, unit) && findTopSet(planned, performed, unit);

  /** Returns the logged set whose weight should replace that of `set`, if it differs. */
  function findSource(set: PlannedSet): LoggedSet | undefined {
    // A set that was added or edited since Start keeps its weight.
    if (!planned.sets.some(({ id, weight }) => id === set.id && weight === set.weight))
      return undefined;
    const ownSet = performed.sets.find(({ id, completed }) => id === set.id && completed);
    const source = topSet && !set.isDrop ? topSet : ownSet;
    return source && !isSameWeight(source.weight, set.weight, unit) ? source : undefined;
  }
  function updateWeights(entry: WorkoutEntry): WorkoutEntry {
    const sets = entry.sets.map((set) => ({ ...set, weight: (findSource(set) ?? set).weight }));
    return { ...entry, sets };
  }

  const sources = planned.sets.flatMap((set) => findSource(set) ?? []);
  if (sources.length === 0) return null;
  const workingSources = sources.filter((set) => set.kind === 'working');
  return {
    id: `weight/${planned.id}`,
    title: planned.exercise.name,
    detail: `${describeWeights(planned, unit)} → ${describeWeights(updateWeights(planned), unit)}`,
    isSelectedByDefault:
      workingSources.length > 0 && workingSources.every((set) => isImprovement(set, planned, unit)),
    apply: (workout) => updatePlannedEntry(workout, planned, updateWeights),
  };
}
