import type { MenuItem } from '@/components/sheets/menu-sheet';
import { type EntryAction, getEntryActions } from '@/domain/logging/entry-actions';
import {
  moveGroupToEnd,
  moveGroupToFocus,
  restoreEntry,
  skipEntry,
  unlinkEntry,
} from '@/domain/logging/queue-editing';
import type { CurrentSession, SessionEntry } from '@/domain/session';

import type { OpenSheet } from './session-sheet';
import { useSessionActions } from './use-session-actions';

/** Returns the actions on `entry` that the queue and the exercise menu both offer. */
export function useEntryMenuItems(
  session: CurrentSession,
  entry: SessionEntry,
  onOpenSheet: OpenSheet,
): (MenuItem & { action: EntryAction })[] {
  const { updateSession } = useSessionActions();

  function createHandler(transition: typeof skipEntry): () => void {
    return () => updateSession((current) => transition(current, entry.id));
  }

  const items: Record<EntryAction, MenuItem> = {
    doNow: { label: 'Do now', icon: 'arrow-up', onPress: createHandler(moveGroupToFocus) },
    doLast: { label: 'Do last', icon: 'arrow-down', onPress: createHandler(moveGroupToEnd) },
    unlink: { label: 'Unlink', icon: 'unlink', onPress: createHandler(unlinkEntry) },
    skip: { label: 'Skip', icon: 'play-skip-forward-outline', onPress: createHandler(skipEntry) },
    restore: { label: 'Restore', icon: 'refresh', onPress: createHandler(restoreEntry) },
    swap: {
      label: 'Swap',
      icon: 'swap-horizontal',
      onPress: () => onOpenSheet({ name: 'swap', entryId: entry.id }),
    },
  };
  return getEntryActions(session, entry).map((action) => ({ ...items[action], action }));
}
