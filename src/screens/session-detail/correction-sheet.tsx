import type { ReactElement } from 'react';

import { EditableSetTable } from '@/components/keypad/editable-set-table';
import { SetKeypad } from '@/components/keypad/set-keypad';
import { SetScrollView } from '@/components/keypad/set-scroll-view';
import { useSetEditor } from '@/components/keypad/use-set-editor';
import { SCROLL_CONTENT_PROPS } from '@/components/layout/screen';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import { updateLoggedSet } from '@/domain/logging/set-logging';
import type { FinishedSession, SessionEntry } from '@/domain/session';
import { applySetChange } from '@/domain/set-values';
import { getLoggedSetLabel } from '@/domain/text/set-labels';
import { useStores } from '@/store/stores-context';

interface CorrectionSheetProps {
  session: FinishedSession;
  entry: SessionEntry;
  onClose: () => void;
}

export function CorrectionSheet({ session, entry, onClose }: CorrectionSheetProps): ReactElement {
  const { sessions } = useStores();
  const editor = useSetEditor((change) =>
    sessions.save(
      session.id,
      updateLoggedSet(session, change.setId, (set) => applySetChange(set, change)),
    ),
  );
  const sets = entry.sets
    .filter((set) => set.completed)
    .map((set) => (editor.change?.setId === set.id ? applySetChange(set, editor.change) : set));

  return (
    <Sheet
      label={`Correct ${entry.exercise.name}`}
      onClose={() => {
        editor.close();
        onClose();
      }}
    >
      <SheetHeader
        title={entry.exercise.name}
        subtitle="Tap a number to correct it"
        closeLabel="Done"
      />
      <SetScrollView
        rowIndex={sets.findIndex(({ id }) => id === editor.edit?.setId)}
        {...SCROLL_CONTENT_PROPS}
      >
        <EditableSetTable
          exercise={entry.exercise}
          rows={sets.map((set) => ({ set, label: getLoggedSetLabel(entry, set.id) }))}
          editor={editor}
        />
      </SetScrollView>
      {editor.edit && (
        <SetKeypad
          editor={editor}
          edit={editor.edit}
          entry={{ ...entry, sets }}
          caption={getLoggedSetLabel(entry, editor.edit.setId).long}
        />
      )}
    </Sheet>
  );
}
