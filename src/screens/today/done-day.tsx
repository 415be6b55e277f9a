import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AdBanner } from '@/components/ad-banner';
import { Card } from '@/components/layout/card';
import { DisplayPanel } from '@/components/layout/display-panel';
import { ListRow } from '@/components/layout/list-row';
import { ScrollContent } from '@/components/layout/screen';
import { DoneTitle } from '@/components/workouts/done-title';
import { SessionStats } from '@/components/workouts/session-stats';
import { getWeekday } from '@/domain/dates';
import type { FinishedSession } from '@/domain/session';

import { NextWorkoutLabel } from './next-workout-label';
import { WorkoutList } from './workout-list';

export function DoneDay({ session }: { session: FinishedSession }): ReactElement {
  return (
    <ScrollContent>
      <DisplayPanel>
        <DoneTitle workoutName={session.workoutName} />
        <NextWorkoutLabel weekday={getWeekday(session.date)} />
      </DisplayPanel>
      <SessionStats session={session} />
      <Card>
        <ListRow
          icon="list"
          title="See every set"
          hasChevron
          onPress={() => router.navigate(`/log/${session.id}`)}
        />
      </Card>
      <AdBanner />
      <WorkoutList title="Train again" />
    </ScrollContent>
  );
}
