import { type ReactElement, type ReactNode, useState } from 'react';

import type { Exercise } from '@/domain/exercise';
import { toggleItem } from '@/domain/lists';
import { createReplacement, createWorkoutEntry, type Replacement } from '@/domain/planning/prefill';
import { formatCount } from '@/domain/text/quantities';
import type { WorkoutEntry } from '@/domain/workout';
import { createId } from '@/services/create-id';
import { playHaptic } from '@/services/haptics';
import { useBodyStats, useExercise, useHistory } from '@/store/selectors';

import { ExerciseForm } from './exercise-form';
import { ExerciseList } from './exercise-list';
import { Button } from '../base/button';
import { Icon } from '../base/icon';
import { IconButton } from '../base/icon-button';
import { RadioMark } from '../base/radio-mark';
import { CloseButton, Header } from '../layout/header';
import type { ListRowProps } from '../layout/list-row';
import { Footer, Screen } from '../layout/screen';
import { Overlay } from '../sheets/overlay';

interface PickerProps {
  title: string;
  onClose: () => void;
}

interface PickerLayoutProps extends PickerProps {
  replacedExercise?: Exercise;
  getRowProps: (exercise: Exercise) => Partial<ListRowProps>;
  /** Called for a tapped exercise, and for one that the user has just created. */
  onPick: (exercise: Exercise) => void;
  footer?: ReactNode;
}

function PickerLayout({
  title,
  replacedExercise,
  getRowProps,
  onPick,
  onClose,
  footer,
}: PickerLayoutProps): ReactElement {
  const [newExerciseName, setNewExerciseName] = useState<string | null>(null);
  return (
    <>
      <Overlay label={title} onClose={onClose}>
        <Screen avoidsKeyboard>
          <Header
            title={title}
            leading={<CloseButton onPress={onClose} />}
            trailing={
              <IconButton icon="add" label="New exercise" onPress={() => setNewExerciseName('')} />
            }
          />
          <ExerciseList
            replacedExercise={replacedExercise}
            getRowProps={(exercise) => ({
              ...getRowProps(exercise),
              onPress: () => onPick(exercise),
            })}
            onCreate={setNewExerciseName}
          />
          {footer}
        </Screen>
      </Overlay>
      {newExerciseName !== null && (
        <ExerciseForm
          initialValues={{ name: newExerciseName }}
          onSave={onPick}
          onClose={() => setNewExerciseName(null)}
        />
      )}
    </>
  );
}

interface AddExercisesPickerProps extends PickerProps {
  /** Receives prefilled entries, in the order tapped. */
  onAdd: (entries: WorkoutEntry[]) => void;
}

export function AddExercisesPicker({ onAdd, ...props }: AddExercisesPickerProps): ReactElement {
  const history = useHistory();
  const gym = useBodyStats();
  const [selection, setSelection] = useState<Exercise[]>([]);
  const findSelected = (exercise: Exercise): Exercise | undefined =>
    selection.find(({ id }) => id === exercise.id);

  return (
    <PickerLayout
      {...props}
      getRowProps={(exercise) => {
        const number = selection.findIndex(({ id }) => id === exercise.id) + 1;
        return {
          role: 'checkbox',
          'aria-checked': number > 0,
          trailing: <RadioMark isSelected={number > 0} number={number} />,
        };
      }}
      onPick={(exercise) => {
        playHaptic('selection');
        setSelection(toggleItem(selection, findSelected(exercise) ?? exercise));
      }}
      footer={
        <Footer>
          <Button
            label={
              selection.length > 0
                ? `Add ${formatCount(selection.length, 'exercise')}`
                : 'Pick exercises'
            }
            disabled={selection.length === 0}
            onPress={() =>
              onAdd(
                selection.map((exercise) => createWorkoutEntry(exercise, history, gym, createId)),
              )
            }
          />
        </Footer>
      }
    />
  );
}

interface ReplaceExercisePickerProps extends PickerProps {
  exerciseId: string;
  onReplace: (replacement: Replacement) => void;
}

export function ReplaceExercisePicker({
  exerciseId,
  onReplace,
  ...props
}: ReplaceExercisePickerProps): ReactElement {
  const history = useHistory();
  const gym = useBodyStats();
  const replacedExercise = useExercise(exerciseId);
  return (
    <PickerLayout
      {...props}
      replacedExercise={replacedExercise}
      getRowProps={() => ({ trailing: <Icon name="swap-horizontal" /> })}
      onPick={(exercise) => onReplace(createReplacement(exercise, history, gym))}
    />
  );
}
