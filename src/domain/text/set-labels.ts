import type { SessionEntry, SetKind } from '../session';
import type { WorkoutEntry } from '../workout';

export interface SetLabel {
  /** For the Set column: "2", "W" or "D". */
  short: string;
  /** "Set 2", "Warmup 1" or "Drop set 1". Unique within an entry. */
  long: string;
}

/** Labels the set at `index`, given the kind of each set of its entry. */
function getSetLabel(kinds: readonly SetKind[], index: number): SetLabel {
  const kind = kinds[index];
  const number = kinds.slice(0, index + 1).filter((other) => other === kind).length;
  if (kind === 'warmup') return { short: 'W', long: `Warmup ${number}` };
  if (kind === 'drop') return { short: 'D', long: `Drop set ${number}` };
  return { short: `${number}`, long: `Set ${number}` };
}

export function getLoggedSetLabel(entry: SessionEntry, setId: string): SetLabel {
  const kinds = entry.sets.map((set) => set.kind);
  return getSetLabel(
    kinds,
    entry.sets.findIndex((set) => set.id === setId),
  );
}

export function getPlannedSetLabel(entry: WorkoutEntry, setId: string): SetLabel {
  const kinds = entry.sets.map((set) => (set.isDrop ? 'drop' : 'working'));
  return getSetLabel(
    kinds,
    entry.sets.findIndex((set) => set.id === setId),
  );
}
