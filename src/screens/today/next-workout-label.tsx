import type { ReactElement } from 'react';

import { Text } from '@/components/base/text';
import { formatWeekday, getWeekday } from '@/domain/dates';
import { findNextTrainingDay } from '@/domain/planning/week';
import { useWeek } from '@/store/selectors';
import { useToday } from '@/store/use-clock';

/** Names the first workout after `weekday`: "Push tomorrow" or "Push on Monday". */
export function NextWorkoutLabel({ weekday }: { weekday: number }): ReactElement | null {
  const week = useWeek();
  const isToday = getWeekday(useToday()) === weekday;
  const nextWeekday = findNextTrainingDay(week, weekday);
  if (nextWeekday === undefined) return null;
  const isTomorrow = isToday && nextWeekday === (weekday + 1) % 7;
  const day = isTomorrow ? 'tomorrow' : `on ${formatWeekday(nextWeekday, 'long')}`;
  return (
    <Text variant="displayMedium" color="accentMuted">{`${week[nextWeekday]?.name} ${day}`}</Text>
  );
}
