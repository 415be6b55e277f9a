import type { ReactElement } from 'react';

import { FormFrames, FormSteps, MuscleCard } from '@/components/exercises/form-guide';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { ScrollContent } from '@/components/layout/screen';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import type { SessionEntry } from '@/domain/session';
import { describeExercise } from '@/domain/text/exercise-text';
import { useExercise } from '@/store/selectors';

interface FormSheetProps {
  entry: SessionEntry;
  onClose: () => void;
}

export function FormSheet({ entry, onClose }: FormSheetProps): ReactElement {
  const exercise = useExercise(entry.exerciseId);
  return (
    <Sheet label="Form and note" onClose={onClose}>
      <SheetHeader
        title={entry.exercise.name}
        subtitle={exercise ? describeExercise(exercise) : 'No longer in your library'}
      />
      <ScrollContent>
        {entry.note !== '' && (
          <Card>
            <ListRow
              icon="create-outline"
              iconColor="accent"
              title="Your note"
              subtitle={entry.note}
              subtitleColor="text"
            />
          </Card>
        )}
        {exercise && (
          <>
            <FormFrames exercise={exercise} />
            <FormSteps exercise={exercise} />
            <MuscleCard exercise={exercise} />
          </>
        )}
      </ScrollContent>
    </Sheet>
  );
}
