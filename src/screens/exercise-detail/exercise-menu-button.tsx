import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/base/icon-button';
import { ExerciseForm } from '@/components/exercises/exercise-form';
import { navigateBack } from '@/components/layout/navigation';
import { MenuSheet } from '@/components/sheets/menu-sheet';
import type { Exercise } from '@/domain/exercise';
import { usesExercise } from '@/domain/planning/workout-editing';
import { useWorkouts } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

export function ExerciseMenuButton({ exercise }: { exercise: Exercise }): ReactElement {
  const { customExercises, messages } = useStores();
  const usingWorkouts = useWorkouts().filter((workout) => usesExercise(workout, exercise.id));
  const [sheet, setSheet] = useState<'menu' | 'create' | 'edit' | 'inUse' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { id, name, aliases, mediaKey, formSteps, isCustom, ...sharedTraits } = exercise;

  function deleteExercise(): void {
    if (usingWorkouts.length > 0) return setSheet('inUse');
    navigateBack();
    customExercises.remove(id);
    messages.showToast(`${name} deleted`, () => customExercises.save(id, exercise));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Exercise menu"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <MenuSheet
          title={name}
          items={[
            isCustom && { label: 'Edit exercise', icon: 'pencil', onPress: () => setSheet('edit') },
            {
              label: 'Create custom exercise',
              detail: 'With the same muscles and equipment',
              icon: 'add',
              onPress: () => setSheet('create'),
            },
            isCustom && {
              label: 'Delete exercise',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: deleteExercise,
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'edit' && <ExerciseForm initialValues={exercise} onClose={closeSheet} />}
      {sheet === 'create' && (
        <ExerciseForm
          initialValues={sharedTraits}
          onSave={(created) => router.replace(`/exercise/${created.id}`)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'inUse' && (
        <MenuSheet
          title="Still in use"
          subtitle={`Remove ${name} from ${usingWorkouts.length === 1 ? 'this workout' : 'these workouts'} first.`}
          items={usingWorkouts.map((workout) => ({
            label: workout.name,
            icon: 'pencil',
            onPress: () => router.navigate(`/workout/${workout.id}`),
          }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
