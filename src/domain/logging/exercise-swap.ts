import { ENTRY_LIMIT_MESSAGE } from '../entry';
import { createExerciseSnapshot } from '../exercise';
import type { CreateId } from '../fields';
import { findGroup } from '../groups';
import { assertWithinLimit } from '../limit-error';
import { createPendingSet, updateWarmupWeights } from './session-start';
import { isEntryBegun, isSetPending } from './steps';
import { convertSetValues, type Replacement } from '../planning/prefill';
import { type CurrentSession, type LoggedSet, MAX_SESSION_ENTRY_COUNT } from '../session';
import { canHaveWarmup } from '../weights/derived-weights';
import type { GymSetup } from '../weights/plates';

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
  return { ...session, entries };
}
