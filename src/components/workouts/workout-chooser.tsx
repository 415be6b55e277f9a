import type { ReactElement } from 'react';

import { sortWorkouts } from '@/domain/planning/week';
import { formatCount } from '@/domain/text/quantities';
import { formatWorkoutDays } from '@/domain/text/workout-text';
import type { Workout } from '@/domain/workout';
import { useWeek, useWorkouts } from '@/store/selectors';

import { type MenuItem, MenuSheet } from '../sheets/menu-sheet';

interface WorkoutChooserProps {
  title: string;
  extraItem?: MenuItem;
  onChoose: (workout: Workout) => void;
  onClose: () => void;
}

/** A sheet that lists the user's workouts. */
export function WorkoutChooser({
  title,
  extraItem,
  onChoose,
  onClose,
}: WorkoutChooserProps): ReactElement {
  const week = useWeek();
  const items = sortWorkouts(week, useWorkouts()).map((workout) => ({
    label: workout.name,
    detail: `${formatWorkoutDays(week, workout.id)}, ${formatCount(workout.entries.length, 'exercise')}`,
    onPress: () => onChoose(workout),
  }));
  return <MenuSheet title={title} items={[...items, extraItem ?? false]} onClose={onClose} />;
}
