import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/sheets/menu-sheet';
import { formatWeekday } from '@/domain/dates';
import { duplicateWorkout } from '@/domain/planning/workout-editing';
import { formatWorkoutDays } from '@/domain/text/workout-text';
import type { Workout } from '@/domain/workout';
import { createId } from '@/services/create-id';
import { assignDay, changePlanWithUndo, deleteWorkout, swapDays } from '@/store/plan-actions';
import { useWeek } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

interface MoveSheetProps {
  workout: Workout;
  /** The day whose row was tapped; null for a workout that is on no day. */
  weekday: number | null;
  onClose: () => void;
}

export function MoveSheet({ workout, weekday, onClose }: MoveSheetProps): ReactElement {
  const stores = useStores();
  const week = useWeek();

  function moveWorkout(targetWeekday: number): void {
    changePlanWithUndo(
      stores,
      `${workout.name} is now on ${formatWeekday(targetWeekday, 'long')}`,
      () =>
        weekday === null
          ? assignDay(stores, targetWeekday, workout.id)
          : swapDays(stores, weekday, targetWeekday),
    );
  }

  function describeTarget(occupant: Workout | null): string {
    if (!occupant) return 'Rest day';
    return weekday === null
      ? `Replaces ${occupant.name}, which you keep`
      : `Swaps with ${occupant.name}`;
  }

  const items = week.map(
    (occupant, targetWeekday) =>
      occupant?.id !== workout.id && {
        label: formatWeekday(targetWeekday, 'long'),
        detail: describeTarget(occupant),
        onPress: () => moveWorkout(targetWeekday),
      },
  );
  return <MenuSheet title={`Move ${workout.name} to`} items={items} onClose={onClose} />;
}

interface WorkoutMenuProps extends MoveSheetProps {
  onStart: () => void;
  onMove: () => void;
}

export function WorkoutMenu({
  workout,
  weekday,
  onStart,
  onMove,
  onClose,
}: WorkoutMenuProps): ReactElement {
  const stores = useStores();
  const week = useWeek();

  function saveDuplicate(): void {
    const copy = duplicateWorkout(workout, createId);
    stores.workouts.save(copy.id, copy);
    stores.messages.showToast(`${copy.name} added below your week`, () =>
      stores.workouts.remove(copy.id),
    );
  }

  return (
    <MenuSheet
      title={workout.name}
      subtitle={formatWorkoutDays(week, workout.id)}
      items={[
        { label: 'Start now', icon: 'play-outline', onPress: onStart },
        {
          label: weekday === null ? 'Put on a day' : 'Move or swap day',
          icon: 'swap-vertical',
          onPress: onMove,
        },
        weekday !== null && {
          label: `Make ${formatWeekday(weekday, 'long')} a rest day`,
          icon: 'moon-outline',
          onPress: () =>
            changePlanWithUndo(stores, `${formatWeekday(weekday, 'long')} is a rest day`, () =>
              assignDay(stores, weekday, null),
            ),
        },
        { label: 'Duplicate', icon: 'copy-outline', onPress: saveDuplicate },
        {
          label: 'Delete workout',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            changePlanWithUndo(stores, `${workout.name} deleted`, () =>
              deleteWorkout(stores, workout.id),
            ),
        },
      ]}
      onClose={onClose}
    />
  );
}
