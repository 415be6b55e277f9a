import { ENTRY_LIMIT_MESSAGE, MAX_ENTRY_COUNT } from '../entry';
import { filterEntries, findGroupIndex, getGroups, joinGroups, moveGroup } from '../groups';
import { assertWithinLimit } from '../limit-error';
import type { CurrentSession } from '../session';
import { updateEntry } from '../update-entry';
import type { WorkoutEntry } from '../workout';
import { createSessionEntry } from './session-start';
import { getFocusedStep } from './steps';

function findFocusedGroupIndex(session: CurrentSession): number | null {
  const focusedStep = getFocusedStep(session);
  return focusedStep && findGroupIndex(session.entries, focusedStep.entry.id);
}

export function moveGroupToIndex(
  session: CurrentSession,
  entryId: string,
  toIndex: number,
): CurrentSession {
  return { ...session, entries: moveGroup(session.entries, entryId, toIndex) };
}

/** "Do now": puts the group of `entryId` in front of the focused group. */
export function moveGroupToFocus(session: CurrentSession, entryId: string): CurrentSession {
  const focusedIndex = findFocusedGroupIndex(session);
  return focusedIndex === null ? session : moveGroupToIndex(session, entryId, focusedIndex);
}

/** "Do last". */
export function moveGroupToEnd(session: CurrentSession, entryId: string): CurrentSession {
  return moveGroupToIndex(session, entryId, getGroups(session.entries).length - 1);
}

/** Takes `entryId` out of its superset and puts it after the other members, which stay linked. */
export function unlinkEntry(session: CurrentSession, entryId: string): CurrentSession {
  const groups = getGroups(session.entries).flatMap((group) => [
    group.filter((entry) => entry.id !== entryId),
    group.filter((entry) => entry.id === entryId),
  ]);
  return { ...session, entries: joinGroups(groups) };
}

export function skipEntry(session: CurrentSession, entryId: string): CurrentSession {
  return updateEntry(session, entryId, (entry) => ({ ...entry, isSkipped: true }));
}

/** Makes a skipped entry pending again, as a group of its own after the focused group. */
export function restoreEntry(session: CurrentSession, entryId: string): CurrentSession {
  const entry = session.entries.find(({ id }) => id === entryId);
  if (!entry) return session;
  const otherEntries = filterEntries(session.entries, (other) => other !== entry);
  const groups = getGroups(otherEntries);
  const focusedIndex = findFocusedGroupIndex({ ...session, entries: otherEntries });
  groups.splice((focusedIndex ?? groups.length) + 1, 0, [{ ...entry, isSkipped: false }]);
  return { ...session, entries: joinGroups(groups) };
}

export function addSessionEntries(
  session: CurrentSession,
  entries: WorkoutEntry[],
): CurrentSession {
  assertWithinLimit(session.entries.length + entries.length, MAX_ENTRY_COUNT, ENTRY_LIMIT_MESSAGE);
  const addedEntries = entries.map((entry) => ({
    ...createSessionEntry(entry, false),
    plannedEntryId: null,
  }));
  return { ...session, entries: [...session.entries, ...addedEntries] };
}
