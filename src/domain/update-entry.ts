import { updateById } from './lists';

/** Applies `update` to one entry of a workout, a session or a schedule. */
export function updateEntry<Parent extends { entries: { id: string }[] }>(
  parent: Parent,
  entryId: string,
  update: (entry: Parent['entries'][number]) => Parent['entries'][number],
): Parent {
  return { ...parent, entries: updateById(parent.entries, entryId, update) };
}
