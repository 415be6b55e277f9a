// `npm test` runs every Jest test at UTC−8 and at UTC+13.
import {
  addLocalDays,
  formatLocalDate,
  formatRelativeDate,
  getLocalDate,
  getWeekday,
  getWeekStart,
} from './dates';

it.each([0, 23])('dates %d:30 on 12 June as 12 June', (hour) => {
  expect(getLocalDate(new Date(2027, 5, 12, hour, 30).getTime())).toBe('2027-06-12');
});

it('displays 12 June as 12 June', () => {
  expect(formatLocalDate('2027-06-12', 'd MMMM')).toBe('12 June');
});

it('numbers Monday 0', () => {
  expect(getWeekday('2027-01-11')).toBe(0);
});

it('puts Sunday at the end of its week', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

it('adds days across a leap day', () => {
  expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('adds the year to a date in another year', () => {
  expect(formatRelativeDate('2026-12-31', '2027-01-11')).toBe('Thu 31 Dec 2026');
});
