import { addLocalDays, getWeekStart, type LocalDate, WEEKDAYS } from '../dates';
import type { Session } from '../session';
import type { WeekPlanDay, Workout } from '../workout';

/** The workout of each weekday, or null for a rest day. */
export type Week = (Workout | null)[];

export interface WeekProgress {
  /** The weekdays of this week on which a session was finished. */
  doneWeekdays: number[];
  /** Each weekday's sessions this week, newest first. */
  sessionsByWeekday: Session[][];
  /** The planned days, or the days trained if there are more of those. */
  totalCount: number;
}

/** A day whose workout no longer exists is a rest day. */
export function resolveWeek(days: readonly WeekPlanDay[], workouts: readonly Workout[]): Week {
  return WEEKDAYS.map((weekday) => {
    const workoutId = days.find((day) => day.weekday === weekday)?.workoutId;
    return workouts.find((workout) => workout.id === workoutId) ?? null;
  });
}

export function getWorkoutWeekdays(week: Week, workoutId: string): number[] {
  return WEEKDAYS.filter((weekday) => week[weekday]?.id === workoutId);
}

export function getUnscheduledWorkouts(week: Week, workouts: readonly Workout[]): Workout[] {
  return workouts
    .filter((workout) => !week.includes(workout))
    .sort((left, right) => left.name.localeCompare(right.name));
}

/** Returns each workout once: in weekday order, then the unscheduled ones. */
export function sortWorkouts(week: Week, workouts: readonly Workout[]): Workout[] {
  const scheduledWorkouts = new Set(week.filter((workout) => workout !== null));
  return [...scheduledWorkouts, ...getUnscheduledWorkouts(week, workouts)];
}

/** Returns the first weekday after `weekday` that has a workout, wrapping into next week. */
export function findNextTrainingDay(week: Week, weekday: number): number | undefined {
  return WEEKDAYS.map((offset) => (weekday + 1 + offset) % 7).find((day) => week[day]);
}

export function getWeekProgress(
  week: Week,
  sessions: readonly Session[],
  today: LocalDate,
): WeekProgress {
  const weekStart = getWeekStart(today);
  const weekSessions = sessions.filter(({ date }) => date >= weekStart);
  const sessionsByWeekday = WEEKDAYS.map((day) =>
    weekSessions.filter(({ date }) => date === addLocalDays(weekStart, day)),
  );
  const doneWeekdays = WEEKDAYS.filter((day) => sessionsByWeekday[day]?.length);
  const plannedCount = week.filter((workout) => workout !== null).length;
  return {
    doneWeekdays,
    sessionsByWeekday,
    totalCount: Math.max(plannedCount, doneWeekdays.length),
  };
}
