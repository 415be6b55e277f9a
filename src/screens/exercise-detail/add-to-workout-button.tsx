import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/button';
import { WorkoutChooser } from '@/components/workouts/workout-chooser';
import type { Exercise } from '@/domain/exercise';
import { createWorkoutEntry } from '@/domain/planning/prefill';
import { addWorkoutEntries } from '@/domain/planning/workout-editing';
import type { Workout } from '@/domain/workout';
import { createId } from '@/services/create-id';
import { useBodyStats, useHistory } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

export function AddToWorkoutButton({ exercise }: { exercise: Exercise }): ReactElement {
  const { workouts, messages } = useStores();
  const history = useHistory();
  const gym = useBodyStats();
  const [isChoosing, setIsChoosing] = useState(false);

  function addToWorkout(workout: Workout): void {
    messages.runWithinLimits(() => {
      const entry = createWorkoutEntry(exercise, history, gym, createId);
      workouts.save(workout.id, addWorkoutEntries(workout, [entry]));
      messages.showToast(`Added to ${workout.name}`, () => workouts.save(workout.id, workout));
    });
  }

  return (
    <>
      <Button label="Add to workout" onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <WorkoutChooser
          title="Add to"
          extraItem={{
            label: 'New workout',
            icon: 'add',
            onPress: () => router.navigate(`/workout/new?exerciseId=${exercise.id}`),
          }}
          onChoose={addToWorkout}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
