import type { ReactElement } from 'react';

import { PillButton } from '@/components/base/pill-button';
import { ListCard } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { SectionLabel } from '@/components/layout/section-label';
import { useStartWorkout } from '@/components/workouts/use-start-workout';
import { estimateWorkoutMinutes } from '@/domain/pacing/duration';
import { sortWorkouts } from '@/domain/planning/week';
import { formatWorkoutDays } from '@/domain/text/workout-text';
import { useDurationMultiplier, useWeek, useWorkouts } from '@/store/selectors';

/** Every workout that can be started, each with its own Start button. */
export function WorkoutList({ title }: { title: string }): ReactElement | null {
  const week = useWeek();
  const multiplier = useDurationMultiplier();
  const workouts = sortWorkouts(week, useWorkouts()).filter(({ entries }) => entries.length > 0);
  const { startWorkout, startPrompt } = useStartWorkout();
  if (workouts.length === 0) return null;
  return (
    <>
      <SectionLabel text={title} />
      <ListCard>
        {workouts.map((workout) => (
          <ListRow
            key={workout.id}
            title={workout.name}
            subtitle={`${formatWorkoutDays(week, workout.id)}, about ${estimateWorkoutMinutes(workout, multiplier)} min`}
            trailing={
              <PillButton
                label="Start"
                aria-label={`Start ${workout.name}`}
                onPress={() => startWorkout(workout)}
              />
            }
          />
        ))}
      </ListCard>
      {startPrompt}
    </>
  );
}
