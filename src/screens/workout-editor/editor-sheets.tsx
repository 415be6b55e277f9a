import type { ReactElement } from 'react';

import { NoteField } from '@/components/base/note-field';
import { AddExercisesPicker, ReplaceExercisePicker } from '@/components/exercises/exercise-picker';
import { ScrollContent } from '@/components/layout/screen';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import { FitSheet } from '@/components/workouts/fit-sheet';
import { createWorkoutFitInput } from '@/domain/pacing/fit-inputs';
import { replaceExercise } from '@/domain/planning/entry-editing';
import { addWorkoutEntries, applyFittedSchedule } from '@/domain/planning/workout-editing';
import { useBodyStats, useDurationMultiplier } from '@/store/selectors';

import { EntrySheet } from './entry-sheet';
import type { WorkoutDraft } from './use-workout-form';

export type EditorSheet =
  { name: 'add' } | { name: 'fit' } | { name: 'entry' | 'replace' | 'note'; entryId: string };

interface EditorSheetsProps {
  draft: WorkoutDraft;
  sheet: EditorSheet;
  onChangeSheet: (sheet: EditorSheet | null) => void;
}

export function EditorSheets({
  draft,
  sheet,
  onChangeSheet,
}: EditorSheetsProps): ReactElement | null {
  const { workout, updateWorkout, updateWorkoutEntry, updateWithUndo } = draft;
  const gym = useBodyStats();
  const multiplier = useDurationMultiplier();
  const closeSheet = (): void => onChangeSheet(null);

  if (sheet.name === 'add') {
    return (
      <AddExercisesPicker
        title={`Add to ${workout.name.trim() || 'workout'}`}
        onAdd={(entries) => {
          if (updateWorkout((current) => addWorkoutEntries(current, entries))) closeSheet();
        }}
        onClose={closeSheet}
      />
    );
  }
  if (sheet.name === 'fit') {
    return (
      <FitSheet
        input={createWorkoutFitInput(workout, multiplier)}
        initialTargetMinutes={workout.targetMinutes}
        targetCaption="target"
        applyLabel="Apply"
        onApply={(fitted, targetMinutes) => {
          updateWithUndo(`Fitted to ${targetMinutes} min`, (current) => ({
            ...applyFittedSchedule(current, fitted),
            targetMinutes,
          }));
          closeSheet();
        }}
        onClose={closeSheet}
      />
    );
  }

  const entry = workout.entries.find(({ id }) => id === sheet.entryId);
  if (!entry) return null;
  const openSheet = (name: typeof sheet.name): void => onChangeSheet({ name, entryId: entry.id });

  switch (sheet.name) {
    case 'entry':
      return (
        <EntrySheet
          draft={draft}
          entry={entry}
          onReplace={() => openSheet('replace')}
          onEditNote={() => openSheet('note')}
          onClose={closeSheet}
        />
      );
    case 'replace':
      return (
        <ReplaceExercisePicker
          title="Replace exercise"
          exerciseId={entry.exerciseId}
          onReplace={(replacement) => {
            updateWorkoutEntry(entry.id, (current) => replaceExercise(current, replacement, gym));
            openSheet('entry');
          }}
          onClose={() => openSheet('entry')}
        />
      );
    case 'note':
      return (
        <Sheet label="Exercise note" onClose={() => openSheet('entry')}>
          <SheetHeader title="Note" subtitle={entry.exercise.name} closeLabel="Done" />
          <ScrollContent>
            <NoteField
              hidesLabel
              autoFocus
              initialNote={entry.note}
              placeholder="Seat height, grip, a cue"
              onChange={(note) => updateWorkoutEntry(entry.id, (current) => ({ ...current, note }))}
            />
          </ScrollContent>
        </Sheet>
      );
  }
}
