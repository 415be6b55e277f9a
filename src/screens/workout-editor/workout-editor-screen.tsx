import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { MessageScreen } from '@/components/layout/message-screen';
import { formatWeekday, WEEKDAYS } from '@/domain/dates';
import { createWorkoutEntry } from '@/domain/planning/prefill';
import { getWorkoutWeekdays } from '@/domain/planning/week';
import { createEmptyWorkout } from '@/domain/planning/workout-editing';
import { createId } from '@/services/create-id';
import { useBodyStats, useExercise, useHistory, useWeek, useWorkouts } from '@/store/selectors';

import type { WorkoutFormValues } from './use-workout-form';
import { WorkoutEditor } from './workout-editor';

/** `id` is a workout's, or "new". A new workout can start on a `weekday` or with an `exerciseId`. */
type EditorParams = { id: string; weekday?: string; exerciseId?: string };

export function WorkoutEditorScreen(): ReactElement {
  const params = useLocalSearchParams<EditorParams>();
  const week = useWeek();
  const history = useHistory();
  const gym = useBodyStats();
  const workout = useWorkouts().find(({ id }) => id === params.id);
  const exercise = useExercise(params.exerciseId ?? '');
  const isNew = params.id === 'new';

  function createInitialValues(): WorkoutFormValues | undefined {
    if (!isNew) return workout && { workout, weekdays: getWorkoutWeekdays(week, workout.id) };
    const weekdays = WEEKDAYS.filter((weekday) => String(weekday) === params.weekday);
    const name = `${weekdays[0] === undefined ? 'My' : formatWeekday(weekdays[0], 'long')} workout`;
    const entries = exercise ? [createWorkoutEntry(exercise, history, gym, createId)] : [];
    return { workout: { ...createEmptyWorkout(createId(), name), entries }, weekdays };
  }

  const [initialValues] = useState(createInitialValues);
  if (!initialValues) {
    return (
      <MessageScreen
        icon="barbell-outline"
        title="Workout not found"
        message="It may have been deleted."
      />
    );
  }
  return <WorkoutEditor initialValues={initialValues} isNew={isNew} />;
}
