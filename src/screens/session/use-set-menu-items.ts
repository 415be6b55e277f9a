import type { MenuItem } from '@/components/sheets/menu-sheet';
import { addDropSet, canRemoveSet, removeLoggedSet } from '@/domain/logging/set-editing';
import { reopenSet } from '@/domain/logging/set-logging';
import type { LoggedSet, SessionEntry } from '@/domain/session';
import { getLoggedSetLabel } from '@/domain/text/set-labels';
import { createId } from '@/services/create-id';
import { useBodyStats } from '@/store/selectors';

import type { OpenSheet } from './session-sheet';
import { useSessionActions } from './use-session-actions';

type GetSetMenuItems = (entry: SessionEntry, set: LoggedSet) => (MenuItem | false)[];

export function useSetMenuItems(onOpenSheet: OpenSheet): GetSetMenuItems {
  const gym = useBodyStats();
  const { updateSession, updateSessionEntry } = useSessionActions();

  return (entry, set) => {
    const setLabel = getLoggedSetLabel(entry, set.id).long.toLowerCase();
    return [
      entry.exercise.equipment === 'barbell' && {
        label: 'Plate calculator',
        icon: 'calculator-outline',
        onPress: () => onOpenSheet({ name: 'plates', entryId: entry.id, setId: set.id }),
      },
      set.kind !== 'warmup' && {
        label: `Add a drop after ${setLabel}`,
        icon: 'trending-down',
        onPress: () =>
          updateSessionEntry(entry.id, (current) => addDropSet(current, set.id, gym, createId)),
      },
      set.completed && {
        label: 'Mark as not done',
        icon: 'arrow-undo-outline',
        onPress: () => updateSession((session) => reopenSet(session, set.id)),
      },
      canRemoveSet(entry, set) && {
        label: `Remove ${setLabel}`,
        icon: 'remove-circle-outline',
        onPress: () => updateSessionEntry(entry.id, (current) => removeLoggedSet(current, set.id)),
      },
    ];
  };
}
