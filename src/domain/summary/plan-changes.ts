import type { WeightUnit } from '../body';
import { getGroups, joinGroups } from '../groups';
import { describeRestChanges } from '../pacing/fit-changes';
import type { Session } from '../session';
import type { Workout, WorkoutEntry } from '../workout';
import { findAdditionChange, findEntryChanges } from './entry-changes';
import type { PlanChange } from './plan-change';

/** Orders and links `entries` as in `session`. Entries that it does not contain go last. */
function arrangeEntries(entries: WorkoutEntry[], session: Session): WorkoutEntry[] {
  const remainingEntries = new Map(entries.map((entry) => [entry.id, entry]));
  const groups = getGroups(session.entries).map((group) =>
    group.flatMap(({ id, plannedEntryId }) => {
      const entry = remainingEntries.get(plannedEntryId ?? id);
      remainingEntries.delete(plannedEntryId ?? id);
      return entry ?? [];
    }),
  );
  const otherGroups = getGroups(entries).map((group) =>
    group.filter((entry) => remainingEntries.has(entry.id)),
  );
  return joinGroups([...groups, ...otherGroups]);
}

function findOrderChange(plan: Workout, session: Session): PlanChange | null {
  const entries = arrangeEntries(plan.entries, session);
  const isSameOrder = entries.every(({ id }, index) => id === plan.entries[index]?.id);
  const hasSameLinks = getGroups(entries).length === getGroups(plan.entries).length;
  if (isSameOrder && hasSameLinks) return null;
  return {
    id: 'order',
    title: hasSameLinks ? 'Exercise order' : 'Order and supersets',
    detail: getGroups(entries)
      .map((group) => group.map((entry) => entry.exercise.name).join(' + '))
      .join(', '),
    isSelectedByDefault: false,
    apply: (workout) => ({ ...workout, entries: arrangeEntries(workout.entries, session) }),
  };
}

function findRestLengthChange(plan: Workout, session: Session): PlanChange | null {
  function getSessionRest(entry: WorkoutEntry): number | null {
    return (session.entries.find((other) => other.plannedEntryId === entry.id) ?? entry)
      .restSeconds;
  }
  const detail = describeRestChanges(plan, session);
  if (!detail) return null;
  return {
    id: 'restSeconds',
    title: 'Shorter rests',
    detail,
    isSelectedByDefault: false,
    apply: (workout) => ({
      ...workout,
      restSeconds: session.restSeconds,
      entries: workout.entries.map((entry) => ({ ...entry, restSeconds: getSessionRest(entry) })),
    }),
  };
}

function findRestSwitchChange(plan: Workout, { restOn }: Session): PlanChange | null {
  if (plan.restOn === restOn) return null;
  return {
    id: 'restOn',
    title: 'Rest timer',
    detail: restOn ? 'Off → on' : 'On → off',
    isSelectedByDefault: false,
    apply: (workout) => ({ ...workout, restOn }),
  };
}

function findTargetChange(plan: Workout, { targetMinutes }: Session): PlanChange | null {
  if (plan.targetMinutes === targetMinutes) return null;
  return {
    id: 'targetMinutes',
    title: 'Target length',
    detail: `${plan.targetMinutes} → ${targetMinutes} min`,
    isSelectedByDefault: false,
    apply: (workout) => ({ ...workout, targetMinutes }),
  };
}

/** Lists how `session` differed from `plan`, its workout at Start, in the order to apply them. */
export function getPlanChanges(plan: Workout, session: Session, unit: WeightUnit): PlanChange[] {
  return [
    ...plan.entries.flatMap((entry) => findEntryChanges(entry, session, unit)),
    ...session.entries.map(findAdditionChange),
    findOrderChange(plan, session),
    findRestLengthChange(plan, session),
    findRestSwitchChange(plan, session),
    findTargetChange(plan, session),
  ].filter((change) => change !== null);
}
