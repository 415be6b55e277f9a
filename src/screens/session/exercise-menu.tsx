import type { ReactElement } from 'react';

import { ListCard } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { SwitchRow } from '@/components/layout/switch-row';
import { MenuSheet } from '@/components/sheets/menu-sheet';
import { setRestOn } from '@/domain/logging/rest';
import { getFocusedStep } from '@/domain/logging/steps';
import type { CurrentSession, SessionEntry } from '@/domain/session';

import type { OpenSheet } from './session-sheet';
import { useEntryMenuItems } from './use-entry-menu-items';
import { useSessionActions } from './use-session-actions';
import { useSetMenuItems } from './use-set-menu-items';

interface ExerciseMenuProps {
  session: CurrentSession;
  entry: SessionEntry;
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

export function ExerciseMenu({
  session,
  entry,
  onOpenSheet,
  onClose,
}: ExerciseMenuProps): ReactElement {
  const { updateSession } = useSessionActions();
  const entryItems = useEntryMenuItems(session, entry, onOpenSheet);
  const getSetMenuItems = useSetMenuItems(onOpenSheet);
  const focusedStep = getFocusedStep(session);
  return (
    <MenuSheet
      title={entry.exercise.name}
      items={[
        {
          label: 'Form and note',
          icon: 'body-outline',
          onPress: () => onOpenSheet({ name: 'form', entryId: entry.id }),
        },
        ...entryItems,
        ...(focusedStep?.entry === entry ? getSetMenuItems(entry, focusedStep.set) : []),
      ]}
      onClose={onClose}
    >
      <ListCard>
        <SwitchRow
          title="Rest timer"
          value={session.restOn}
          onChange={(restOn) => updateSession((current) => setRestOn(current, restOn))}
        />
        <ListRow
          title="Discard workout"
          titleColor="danger"
          onPress={() => onOpenSheet({ name: 'discard' })}
        />
      </ListCard>
    </MenuSheet>
  );
}
