import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

/** `YYYY-MM-DD` in the phone's time zone. Local dates compare correctly as strings. */
export type LocalDate = string;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;

/** Monday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const REFERENCE_MONDAY: LocalDate = '2024-01-01';

/** With a time but no offset, `Date` parses local time. A bare date would be parsed as UTC. */
function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function getLocalDate(timeMs: number): LocalDate {
  return formatISO(timeMs, { representation: 'date' });
}

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseLocalDate(date), dayCount).getTime());
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function getWeekday(date: LocalDate): number {
  return getISODay(parseLocalDate(date)) - 1;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, -getWeekday(date));
}

/** Returns the first of the `dayCount` dates that end with `today`. */
export function getWindowStart(today: LocalDate, dayCount: number): LocalDate {
  return addLocalDays(today, 1 - dayCount);
}

/** Formats `date` with a date-fns `pattern`. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseLocalDate(date), pattern);
}

/** Returns "Today" or "Mon 11 Jan", with the year if it is not that of `today`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(date, isSameYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatWeekday(weekday: number, width: 'long' | 'short' | 'narrow'): string {
  const pattern = { long: 'EEEE', short: 'EEE', narrow: 'EEEEE' }[width];
  return formatLocalDate(addLocalDays(REFERENCE_MONDAY, weekday), pattern);
}
