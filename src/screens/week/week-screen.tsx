import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/base/icon-button';
import { SegmentedProgress } from '@/components/base/segmented-progress';
import { ListCard } from '@/components/layout/card';
import { DisplayHeader, DisplayPanel } from '@/components/layout/display-panel';
import { TabHeader } from '@/components/layout/header';
import { Screen, ScrollContent } from '@/components/layout/screen';
import { SectionLabel } from '@/components/layout/section-label';
import { MenuSheet } from '@/components/sheets/menu-sheet';
import { useStartWorkout } from '@/components/workouts/use-start-workout';
import { getWeekday } from '@/domain/dates';
import { estimateWeekMinutes } from '@/domain/pacing/duration';
import { getUnscheduledWorkouts, getWeekProgress } from '@/domain/planning/week';
import { formatHoursAndMinutes } from '@/domain/text/quantities';
import type { Workout } from '@/domain/workout';
import { useDurationMultiplier, useHistory, useWeek, useWorkouts } from '@/store/selectors';
import { useToday } from '@/store/use-clock';

import { DayRow } from './day-row';
import { SplitOffer, SplitSheet } from './split-choosers';
import { MoveSheet, WorkoutMenu } from './workout-menu';

type WeekSheet =
  | { name: 'weekMenu' | 'split' }
  | { name: 'workoutMenu' | 'move'; workout: Workout; weekday: number | null };

export function WeekScreen(): ReactElement {
  const week = useWeek();
  const today = useToday();
  const multiplier = useDurationMultiplier();
  const unscheduledWorkouts = getUnscheduledWorkouts(week, useWorkouts());
  const { doneWeekdays, sessionsByWeekday, totalCount } = getWeekProgress(
    week,
    useHistory(),
    today,
  );
  const { startWorkout, startPrompt } = useStartWorkout();
  const [sheet, setSheet] = useState<WeekSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const plannedMinutes = estimateWeekMinutes(week, multiplier);

  return (
    <Screen isTab>
      <TabHeader title="Week">
        <IconButton
          icon="ellipsis-horizontal"
          label="Week menu"
          onPress={() => setSheet({ name: 'weekMenu' })}
        />
      </TabHeader>
      <ScrollContent>
        {week.some(Boolean) ? (
          <DisplayPanel>
            <DisplayHeader
              text={`${doneWeekdays.length} of ${totalCount} done`}
              detail={formatHoursAndMinutes(plannedMinutes)}
            />
            <SegmentedProgress
              count={totalCount}
              filledCount={doneWeekdays.length}
              color="success"
              marksCurrent
            />
          </DisplayPanel>
        ) : (
          <SplitOffer />
        )}
        <ListCard>
          {week.map((workout, weekday) => (
            <DayRow
              key={weekday}
              weekday={weekday}
              workout={workout}
              isToday={weekday === getWeekday(today)}
              sessions={sessionsByWeekday[weekday]}
              onOpenMenu={() => workout && setSheet({ name: 'workoutMenu', workout, weekday })}
            />
          ))}
        </ListCard>
        {unscheduledWorkouts.length > 0 && (
          <>
            <SectionLabel text="Not on a day" />
            <ListCard>
              {unscheduledWorkouts.map((workout) => (
                <DayRow
                  key={workout.id}
                  weekday={null}
                  workout={workout}
                  onOpenMenu={() => setSheet({ name: 'workoutMenu', workout, weekday: null })}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScrollContent>

      {sheet?.name === 'weekMenu' && (
        <MenuSheet
          title="Your week"
          items={[
            { label: 'New workout', icon: 'add', onPress: () => router.navigate('/workout/new') },
            {
              label: 'Switch split',
              icon: 'swap-horizontal',
              onPress: () => setSheet({ name: 'split' }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'split' && <SplitSheet onClose={closeSheet} />}
      {sheet?.name === 'workoutMenu' && (
        <WorkoutMenu
          workout={sheet.workout}
          weekday={sheet.weekday}
          onStart={() => startWorkout(sheet.workout)}
          onMove={() => setSheet({ ...sheet, name: 'move' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'move' && (
        <MoveSheet workout={sheet.workout} weekday={sheet.weekday} onClose={closeSheet} />
      )}
      {startPrompt}
    </Screen>
  );
}
