import { moveItem, splitBefore } from './lists';

interface LinkableEntry {
  id: string;
  supersetWithNext: boolean;
}

/** A group is one entry, or a chain of entries linked by `supersetWithNext`. */
export function getGroups<Entry extends LinkableEntry>(entries: readonly Entry[]): Entry[][] {
  return splitBefore(entries, (_entry, index) => !entries[index - 1]?.supersetWithNext);
}

/** The inverse of `getGroups`: links each group's members, and nothing across groups. */
export function joinGroups<Entry extends LinkableEntry>(groups: readonly Entry[][]): Entry[] {
  return groups.flatMap((group) =>
    group.map((entry, index) => ({ ...entry, supersetWithNext: index < group.length - 1 })),
  );
}

export function findGroupIndex(entries: readonly LinkableEntry[], entryId: string): number {
  return getGroups(entries).findIndex((group) => group.some((entry) => entry.id === entryId));
}

export function findGroup<Entry extends LinkableEntry>(
  entries: readonly Entry[],
  entryId: string,
): Entry[] {
  return getGroups(entries)[findGroupIndex(entries, entryId)] ?? [];
}

/** Moves the whole group of `entryId` to the group index `toIndex`. */
export function moveGroup<Entry extends LinkableEntry>(
  entries: readonly Entry[],
  entryId: string,
  toIndex: number,
): Entry[] {
  return joinGroups(moveItem(getGroups(entries), findGroupIndex(entries, entryId), toIndex));
}

/** Filters `entries` without linking two that were in different groups. */
export function filterEntries<Entry extends LinkableEntry>(
  entries: readonly Entry[],
  shouldKeep: (entry: Entry) => boolean,
): Entry[] {
  return joinGroups(getGroups(entries).map((group) => group.filter(shouldKeep)));
}
