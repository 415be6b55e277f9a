import { MAX_SET_COUNT, SET_LIMIT_MESSAGE } from '../entry';
import type { CreateId } from '../fields';
import { assertWithinLimit } from '../limit-error';
import type { CurrentSession, LoggedSet, SessionEntry } from '../session';
import { applySetChange, type SetChange } from '../set-values';
import { createPendingSet, updateWarmupWeights } from './session-start';
import { getSetChains, getWorkingSets } from './steps';
import { getDropKg } from '../weights/derived-weights';
import type { GymSetup } from '../weights/plates';
import { isSameWeight } from '../weights/units';

/** Returns the sets that an edit changes: a working weight carries to later sets at that weight. */
export function getEditedSets(
  entry: SessionEntry,
  { setId, field }: Pick<SetChange, 'setId' | 'field'>,
  gym: GymSetup,
): LoggedSet[] {
  const index = entry.sets.findIndex((set) => set.id === setId);
  const editedSet = entry.sets[index];
  if (!editedSet) return [];
  if (field !== 'weight' || editedSet.kind !== 'working') return [editedSet];
  const laterSets = entry.sets
    .slice(index + 1)
    .filter((set) => set.kind === 'working' && !set.completed)
    .filter((set) => isSameWeight(set.weight, editedSet.weight, gym.unit));
  return [editedSet, ...laterSets];
}

function editLoggedSet(entry: SessionEntry, change: SetChange, gym: GymSetup): SessionEntry {
  const editedSets = getEditedSets(entry, change, gym);
  const sets = entry.sets.map((set) =>
    editedSets.includes(set) ? applySetChange(set, change) : set,
  );
  const affectsWarmups = change.field === 'weight' && getWorkingSets(entry)[0]?.id === change.setId;
  return affectsWarmups ? updateWarmupWeights({ ...entry, sets }, gym) : { ...entry, sets };
}

export function editSessionSet(
  session: CurrentSession,
  change: SetChange,
  gym: GymSetup,
): CurrentSession {
  const entries = session.entries.map((entry) =>
    entry.sets.some((set) => set.id === change.setId) ? editLoggedSet(entry, change, gym) : entry,
  );
  return { ...session, entries };
}

function insertSet(entry: SessionEntry, index: number, set: LoggedSet): SessionEntry {
  assertWithinLimit(getSetChains(entry).flat().length + 1, MAX_SET_COUNT, SET_LIMIT_MESSAGE);
  return { ...entry, sets: [...entry.sets.slice(0, index), set, ...entry.sets.slice(index)] };
}

/** Appends a copy of the last working set. */
export function addWorkingSet(entry: SessionEntry, createId: CreateId): SessionEntry {
  const lastSet = getWorkingSets(entry).at(-1) ?? entry.sets.at(-1);
  if (!lastSet) return entry;
  return insertSet(entry, entry.sets.length, createPendingSet(createId(), 'working', lastSet));
}

function findSetChain(entry: SessionEntry, setId: string): LoggedSet[] {
  return getSetChains(entry).find((chain) => chain.some((set) => set.id === setId)) ?? [];
}

/** Adds a drop set after `setId` and after any drop sets that already follow it. */
export function addDropSet(
  entry: SessionEntry,
  setId: string,
  gym: GymSetup,
  createId: CreateId,
): SessionEntry {
  const previousSet = findSetChain(entry, setId).at(-1);
  if (!previousSet) return entry;
  const weight = getDropKg(entry.exercise, previousSet.weight, gym);
  const dropSet = createPendingSet(createId(), 'drop', { ...previousSet, weight });
  return insertSet(entry, entry.sets.indexOf(previousSet) + 1, dropSet);
}

/** A completed set has to be reopened first, and an entry keeps at least one working set. */
export function canRemoveSet(entry: SessionEntry, set: LoggedSet): boolean {
  return !set.completed && getWorkingSets(entry).some((other) => other !== set);
}

/** Removes `setId` and, if it is a working set, its uncompleted drop sets. */
export function removeLoggedSet(entry: SessionEntry, setId: string): SessionEntry {
  const set = entry.sets.find(({ id }) => id === setId);
  if (!set || !canRemoveSet(entry, set)) return entry;
  const removedSets = set.kind === 'working' ? findSetChain(entry, setId) : [set];
  const sets = entry.sets.filter((other) => other.completed || !removedSets.includes(other));
  return { ...entry, sets };
}
