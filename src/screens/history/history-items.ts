import { addLocalDays, formatLocalDate, getWeekStart, type LocalDate } from '@/domain/dates';
import type { History } from '@/domain/history/exercise-history';
import type { FinishedSession } from '@/domain/session';
import { formatCount } from '@/domain/text/quantities';

export type HistoryItem =
  | { type: 'week'; key: string; title: string; detail: string }
  | { type: 'session'; key: string; session: FinishedSession; isFirst: boolean; isLast: boolean }
  | { type: 'ad'; key: string };

function formatWeekTitle(weekStart: LocalDate, currentWeekStart: LocalDate): string {
  if (weekStart === currentWeekStart) return 'This week';
  if (weekStart === addLocalDays(currentWeekStart, -7)) return 'Last week';
  return `Week of ${formatLocalDate(weekStart, 'd MMM')}`;
}

/** Groups `sessions` by week, with the ad slot after the first week. */
export function createHistoryItems(sessions: History, today: LocalDate): HistoryItem[] {
  const sessionsByWeek = new Map<LocalDate, FinishedSession[]>();
  for (const session of sessions) {
    const weekStart = getWeekStart(session.date);
    sessionsByWeek.set(weekStart, [...(sessionsByWeek.get(weekStart) ?? []), session]);
  }

  const currentWeekStart = getWeekStart(today);
  return [...sessionsByWeek].flatMap(([weekStart, weekSessions], weekIndex): HistoryItem[] => [
    {
      type: 'week',
      key: weekStart,
      title: formatWeekTitle(weekStart, currentWeekStart),
      detail: formatCount(weekSessions.length, 'workout'),
    },
    ...weekSessions.map((session, index): HistoryItem => ({
      type: 'session',
      key: session.id,
      session,
      isFirst: index === 0,
      isLast: index === weekSessions.length - 1,
    })),
    ...(weekIndex === 0 ? [{ type: 'ad', key: 'ad' } as const] : []),
  ]);
}
