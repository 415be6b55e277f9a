import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ReplaceExercisePicker } from '@/components/exercises/exercise-picker';
import { PlateSheet } from '@/components/plates/plate-sheet';
import { MenuSheet } from '@/components/sheets/menu-sheet';
import { preferPlannedValues, swapExercise } from '@/domain/logging/exercise-swap';
import { editSessionSet } from '@/domain/logging/set-editing';
import type { CurrentSession } from '@/domain/session';
import { getLoggedSetLabel } from '@/domain/text/set-labels';
import { createId } from '@/services/create-id';
import { useBodyStats } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

import { ExerciseMenu } from './exercise-menu';
import { FormSheet } from './form-sheet';
import type { OpenSheet, SessionSheet } from './session-sheet';
import { useSessionActions } from './use-session-actions';
import { useSetMenuItems } from './use-set-menu-items';

interface EntrySheetsProps {
  session: CurrentSession;
  sheet: Extract<SessionSheet, { entryId: string }>;
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

/** The sheets that concern one entry or one of its sets. */
export function EntrySheets({
  session,
  sheet,
  onOpenSheet,
  onClose,
}: EntrySheetsProps): ReactElement | undefined {
  const gym = useBodyStats();
  const plan = useStore(useStores().currentSession, (state) => state.plan);
  const { updateSession } = useSessionActions();
  const getSetMenuItems = useSetMenuItems(onOpenSheet);
  const entry = session.entries.find(({ id }) => id === sheet.entryId);
  if (!entry) return undefined;
  const set = entry.sets.find(({ id }) => 'setId' in sheet && id === sheet.setId);

  switch (sheet.name) {
    case 'menu':
      return (
        <ExerciseMenu session={session} entry={entry} onOpenSheet={onOpenSheet} onClose={onClose} />
      );
    case 'form':
      return <FormSheet entry={entry} onClose={onClose} />;
    case 'swap':
      return (
        <ReplaceExercisePicker
          title="Swap for today"
          exerciseId={entry.exerciseId}
          onReplace={(pickedReplacement) => {
            const replacement = preferPlannedValues(pickedReplacement, entry, plan);
            updateSession((current) => swapExercise(current, entry.id, replacement, gym, createId));
            onClose();
          }}
          onClose={onClose}
        />
      );
    case 'set':
      return (
        set && (
          <MenuSheet
            title={getLoggedSetLabel(entry, set.id).long}
            subtitle={entry.exercise.name}
            items={getSetMenuItems(entry, set)}
            onClose={onClose}
          />
        )
      );
    case 'plates':
      return (
        set && (
          <PlateSheet
            initialKg={set.weight}
            onApply={(value) => {
              updateSession((current) =>
                editSessionSet(current, { setId: set.id, field: 'weight', value }, gym),
              );
              onClose();
            }}
            onClose={onClose}
          />
        )
      );
  }
}
