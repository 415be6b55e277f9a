import { getWindowStart, type LocalDate } from '../dates';
import type { FinishedSession } from '../session';
import type { History } from './exercise-history';

export function getHistoryDayCount(isPremium: boolean): number {
  return isPremium ? 365 : 30;
}

/** Has no upper bound, so that a session dated tomorrow after flying west stays visible. */
export function getVisibleHistory(
  history: History,
  today: LocalDate,
  isPremium: boolean,
): FinishedSession[] {
  const startDate = getWindowStart(today, getHistoryDayCount(isPremium));
  return history.filter((session) => session.date >= startDate);
}
