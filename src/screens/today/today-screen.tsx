import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AdBanner } from '@/components/ad-banner';
import { Button } from '@/components/base/button';
import { Text } from '@/components/base/text';
import { EmptyState } from '@/components/layout/empty-state';
import { TabHeader } from '@/components/layout/header';
import { Footer, Screen, ScrollContent } from '@/components/layout/screen';
import {
  addLocalDays,
  formatLocalDate,
  formatWeekday,
  getWeekday,
  type LocalDate,
} from '@/domain/dates';
import { getWeekProgress } from '@/domain/planning/week';
import { useHasCurrentSession, useHistory, useWeek, useWorkouts } from '@/store/selectors';
import { useToday } from '@/store/use-clock';

import { DoneDay } from './done-day';
import { PlannedDay } from './planned-day';
import { RestDay } from './rest-day';
import { SessionInProgress } from './session-in-progress';
import { WeekStrip } from './week-strip';

function EmptyWeek(): ReactElement {
  return (
    <>
      <ScrollContent>
        <EmptyState title="Your week is empty" message="Plan it once, then just press Start." />
        <AdBanner />
      </ScrollContent>
      <Footer isTab>
        <Button label="Plan my week" onPress={() => router.navigate('/week')} />
      </Footer>
    </>
  );
}

function WeekOverview({ today }: { today: LocalDate }): ReactElement {
  const week = useWeek();
  const history = useHistory();
  const hasWorkouts = useWorkouts().length > 0;
  const hasCurrentSession = useHasCurrentSession();
  const todayWeekday = getWeekday(today);
  const [weekday, setWeekday] = useState(todayWeekday);
  const isToday = weekday === todayWeekday;
  const date = addLocalDays(today, weekday - todayWeekday);

  function renderDay(): ReactElement {
    if (isToday && hasCurrentSession) return <SessionInProgress />;
    const session = history.find((other) => other.date === date);
    if (session) return <DoneDay session={session} />;
    const workout = week[weekday];
    if (workout) return <PlannedDay workout={workout} isToday={isToday} />;
    return hasWorkouts ? <RestDay weekday={weekday} /> : <EmptyWeek />;
  }

  return (
    <Screen isTab>
      <TabHeader title={isToday ? 'Today' : formatWeekday(weekday, 'long')}>
        <Text color="textMuted">{formatLocalDate(date, isToday ? 'EEE d MMM' : 'd MMM')}</Text>
      </TabHeader>
      <WeekStrip
        week={week}
        doneWeekdays={getWeekProgress(week, history, today).doneWeekdays}
        todayWeekday={todayWeekday}
        selectedWeekday={weekday}
        onSelect={setWeekday}
      />
      {renderDay()}
    </Screen>
  );
}

export function TodayScreen(): ReactElement {
  const today = useToday();
  const hasCurrentSession = useHasCurrentSession();
  // The key selects today again at midnight, and when a session starts or ends.
  return <WeekOverview key={`${today} ${hasCurrentSession}`} today={today} />;
}
