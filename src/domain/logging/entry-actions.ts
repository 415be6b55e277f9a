import { findGroup } from '../groups';
import type { Session, SessionEntry } from '../session';
import { getPendingSteps, hasPendingSet } from './steps';

export type EntryAction = 'doNow' | 'unlink' | 'doLast' | 'swap' | 'skip' | 'restore';

/** Returns the actions that would change something for `entry`, the most useful one first. */
export function getEntryActions(session: Session, entry: SessionEntry): EntryAction[] {
  if (entry.isSkipped) return ['restore'];
  if (!hasPendingSet(entry)) return [];

  const group = findGroup(session.entries, entry.id);
  const isInGroup = getPendingSteps(session).map((step) => group.includes(step.entry));
  const actions: (EntryAction | false)[] = [
    !isInGroup[0] && 'doNow',
    group.filter(hasPendingSet).length > 1 && 'unlink',
    !isInGroup.at(-1) && 'doLast',
    'swap',
    'skip',
  ];
  return actions.filter((action) => action !== false);
}
