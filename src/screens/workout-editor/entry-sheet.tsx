import type { ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { ExerciseThumbnail } from '@/components/exercises/exercise-thumbnail';
import { SetKeypad } from '@/components/keypad/set-keypad';
import { SetScrollView } from '@/components/keypad/set-scroll-view';
import { useSetEditor } from '@/components/keypad/use-set-editor';
import { Fill, Row } from '@/components/layout/row';
import { Footer, SCROLL_CONTENT_PROPS } from '@/components/layout/screen';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import { estimateEntryMinutes } from '@/domain/pacing/duration';
import { editPlannedSet } from '@/domain/planning/entry-editing';
import { removeWorkoutEntry } from '@/domain/planning/workout-editing';
import { getPlannedSetLabel } from '@/domain/text/set-labels';
import type { WorkoutEntry } from '@/domain/workout';
import { useBodyStats, useDurationMultiplier } from '@/store/selectors';

import { EntryOptions } from './entry-options';
import { PlannedSetTable } from './planned-set-table';
import type { WorkoutDraft } from './use-workout-form';

interface EntrySheetProps {
  draft: WorkoutDraft;
  entry: WorkoutEntry;
  onReplace: () => void;
  onEditNote: () => void;
  onClose: () => void;
}

export function EntrySheet({
  draft,
  entry,
  onReplace,
  onEditNote,
  onClose,
}: EntrySheetProps): ReactElement {
  const gym = useBodyStats();
  const minutes = estimateEntryMinutes(draft.workout, useDurationMultiplier()).get(entry.id);
  const editor = useSetEditor((change) =>
    draft.updateWorkoutEntry(entry.id, (current) => editPlannedSet(current, change, gym)),
  );
  const previewEntry = editor.change ? editPlannedSet(entry, editor.change, gym) : entry;

  function closeSheet(): void {
    editor.close();
    onClose();
  }

  function removeEntry(): void {
    onClose();
    draft.updateWithUndo(`${entry.exercise.name} removed`, (workout) =>
      removeWorkoutEntry(workout, entry.id),
    );
  }

  return (
    <Sheet label={entry.exercise.name} onClose={closeSheet}>
      <SheetHeader
        leading={<ExerciseThumbnail exerciseId={entry.exerciseId} />}
        title={entry.exercise.name}
        subtitle={`About ${minutes} min`}
        closeLabel="Done"
      />
      <SetScrollView
        rowIndex={entry.sets.findIndex(({ id }) => id === editor.edit?.setId)}
        {...SCROLL_CONTENT_PROPS}
      >
        <PlannedSetTable
          entry={previewEntry}
          editor={editor}
          onUpdate={(update) => {
            if (editor.commit()) draft.updateWorkoutEntry(entry.id, update);
          }}
        />
        {!editor.edit && <EntryOptions draft={draft} entry={entry} onEditNote={onEditNote} />}
      </SetScrollView>
      {editor.edit ? (
        <SetKeypad
          editor={editor}
          edit={editor.edit}
          entry={previewEntry}
          caption={getPlannedSetLabel(entry, editor.edit.setId).long}
        />
      ) : (
        <Footer>
          <Row>
            <Fill>
              <Button
                label="Replace"
                icon="swap-horizontal"
                variant="secondary"
                onPress={onReplace}
              />
            </Fill>
            <Fill>
              <Button label="Remove" icon="trash-outline" variant="danger" onPress={removeEntry} />
            </Fill>
          </Row>
        </Footer>
      )}
    </Sheet>
  );
}
