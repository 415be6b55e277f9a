import { ENTRY_LIMIT_MESSAGE, MAX_SET_COUNT, SET_LIMIT_MESSAGE } from '../entry';
import { createExerciseSnapshot } from '../exercise';
import type { CreateId } from '../fields';
import { findGroup } from '../groups';
import { assertWithinLimit } from '../limit-error';
import { createPendingSet, updateWarmupWeights } from './session-start';
import { isEntryBegun, isSetPending } from './steps';
import { getCountedSets } from '../history/session-totals';
import { splitBefore } from '../lists';
import { convertSetValues, type Replacement } from '../planning/prefill';
import {
  type CurrentSession,
  type LoggedSet,
  MAX_SESSION_ENTRY_COUNT,
  type SessionEntry,
} from '../session';
import { canHaveWarmup } from '../weights/derived-weights';
import type { GymSetup } from '../weights/plates';
import type { Workout } from '../workout';

function convertSets(sets: LoggedSet[], replacement: Replacement, gym: GymSetup): LoggedSet[] {
  const keepsWarmups = canHaveWarmup(replacement.exercise, replacement.prefill.weight);
  const convertedSets: LoggedSet[] = [];
  for (const set of sets.filter(({ kind }) => keepsWarmups || kind !== 'warmup')) {
    const previousSet = convertedSets.at(-1);
    // A drop set whose working set stays with the old exercise has nothing to drop from.
    const kind = set.kind === 'drop' && !previousSet ? 'working' : set.kind;
    const dropsFrom = kind === 'drop' ? previousSet : undefined;
    const values = convertSetValues(set, replacement, dropsFrom, gym);
    convertedSets.push(createPendingSet(set.id, kind, values));
  }
  return convertedSets;
}

/** Joins the two parts of an entry that was swapped and then swapped back. */
function mergeSplitEntries(entries: SessionEntry[]): SessionEntry[] {
  const runs = splitBefore(entries, ({ plannedEntryId, exerciseId }, index) => {
    const previous = entries[index - 1];
    return (
      !plannedEntryId ||
      plannedEntryId !== previous?.plannedEntryId ||
      exerciseId !== previous.exerciseId
    );
  });
  return runs.map((run) =>
    run.reduce((merged, { sets, supersetWithNext, isSkipped }) => {
      const mergedEntry = {
        ...merged,
        supersetWithNext,
        isSkipped,
        sets: [...merged.sets, ...sets],
      };
      assertWithinLimit(getCountedSets(mergedEntry).length, MAX_SET_COUNT, SET_LIMIT_MESSAGE);
      return mergedEntry;
    }),
  );
}

/** Swapping back to the planned exercise restores its planned weight. */
export function preferPlannedValues(
  replacement: Replacement,
  entry: SessionEntry,
  plan: Workout | null,
): Replacement {
  const plannedEntry = plan?.entries.find(
    ({ id, exerciseId }) => id === entry.plannedEntryId && exerciseId === replacement.exercise.id,
  );
  return { ...replacement, prefill: plannedEntry?.sets[0] ?? replacement.prefill };
}

/** Replaces the exercise of the pending sets. Completed sets stay in an entry of their own. */
export function swapExercise(
  session: CurrentSession,
  entryId: string,
  replacement: Replacement,
  gym: GymSetup,
  createId: CreateId,
): CurrentSession {
  const isInSuperset = findGroup(session.entries, entryId).length > 1;
  const entries = session.entries.flatMap((entry) => {
    const pendingSets = entry.sets.filter((set) => isSetPending(entry, set));
    if (entry.id !== entryId || pendingSets.length === 0) return [entry];

    const swappedEntry = updateWarmupWeights(
      {
        ...entry,
        exerciseId: replacement.exercise.id,
        exercise: createExerciseSnapshot(replacement.exercise),
        note: '',
        sets: convertSets(pendingSets, replacement, gym),
      },
      gym,
    );
    if (!isEntryBegun(entry)) return [swappedEntry];
    const completedSets = entry.sets.filter((set) => set.completed);
    return [
      { ...entry, sets: completedSets, supersetWithNext: isInSuperset },
      { ...swappedEntry, id: createId() },
    ];
  });
  assertWithinLimit(entries.length, MAX_SESSION_ENTRY_COUNT, ENTRY_LIMIT_MESSAGE);
  return { ...session, entries: mergeSplitEntries(entries) };
}
