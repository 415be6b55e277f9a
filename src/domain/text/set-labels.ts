import { findGroup } from '../groups';
import { getEditedSets } from '../logging/set-editing';
import { getWorkingSets, type Step } from '../logging/steps';
import type { Session, SessionEntry, SetKind } from '../session';
import type { SetChange } from '../set-values';
import type { GymSetup } from '../weights/plates';
import type { WorkoutEntry } from '../workout';
import { formatList } from './quantities';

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

/** True if `entry` is linked with at least one entry that is not skipped. */
export function isInActiveSuperset(session: Session, entry: SessionEntry): boolean {
  return findGroup(session.entries, entry.id).some((other) => other !== entry && !other.isSkipped);
}

/** Returns "Set 2 of 3", "Round 2 of 3", "Warmup" or "Drop set". */
export function describeStepPosition(session: Session, { entry, set, round }: Step): string {
  if (set.kind === 'warmup') return 'Warmup';
  if (set.kind === 'drop') return 'Drop set';
  if (isInActiveSuperset(session, entry)) return `Round ${round.number} of ${round.count}`;
  return `${getLoggedSetLabel(entry, set.id).long} of ${getWorkingSets(entry).length}`;
}

const MAX_LISTED_SET_COUNT = 3;

/** Returns "Set 3", "Sets 2 and 3" or "5 sets". */
export function describeEditedSets(
  session: Session,
  edit: Pick<SetChange, 'setId' | 'field'>,
  gym: GymSetup,
): string {
  const labels = session.entries.flatMap((entry) =>
    getEditedSets(entry, edit, gym).map((set) => getLoggedSetLabel(entry, set.id)),
  );
  if (labels.length > MAX_LISTED_SET_COUNT) return `${labels.length} sets`;
  if (labels.length > 1) return `Sets ${formatList(labels.map((label) => label.short))}`;
  return labels[0]?.long ?? '';
}
