import { parseISO } from 'date-fns/parseISO';

import type { BodyStats, BodyWeight } from '@/domain/body';
import {
  addLocalDays,
  formatTimestamp,
  getWeekday,
  type LocalDate,
  MS_PER_MINUTE,
} from '@/domain/dates';
import { createSession } from '@/domain/logging/session-start';
import { estimateWorkoutMinutes } from '@/domain/pacing/duration';
import type { Week } from '@/domain/planning/week';
import type { FinishedSession } from '@/domain/session';
import { scaleWeightKg } from '@/domain/weights/plates';
import { convertFromKg, convertToKg } from '@/domain/weights/units';
import type { Workout } from '@/domain/workout';
import { createId } from '@/services/create-id';

/** A session of `workout` with every set done, lighter the further back it lies. */
function createPastSession(
  workout: Workout,
  date: LocalDate,
  daysAgo: number,
  stats: BodyStats,
): FinishedSession {
  const startMs = parseISO(`${date}T07:00`).getTime();
  const minutes = estimateWorkoutMinutes(workout, 1) + 4 * Math.sin(daysAgo);
  const endedAt = formatTimestamp(startMs + minutes * MS_PER_MINUTE);
  const weightFactor = 0.5 + 0.48 * Math.exp(-daysAgo / 200);
  const { rest, ...session } = createSession(workout, stats, startMs, createId);
  const entries = session.entries.map((entry) => ({
    ...entry,
    sets: entry.sets.map((set) => ({
      ...set,
      weight: scaleWeightKg(set.weight, weightFactor, stats),
      completed: true,
      completedAt: endedAt,
    })),
  }));
  return { ...session, entries, endedAt, state: 'finished' };
}

/** Returns the last `sessionCount` training days of `week` before `today`, newest first. */
export function createSampleHistory(
  week: Week,
  sessionCount: number,
  today: LocalDate,
  stats: BodyStats,
): FinishedSession[] {
  const sessions: FinishedSession[] = [];
  for (let daysAgo = 1; sessions.length < sessionCount; daysAgo += 1) {
    const date = addLocalDays(today, -daysAgo);
    const workout = week[getWeekday(date)];
    if (workout) sessions.push(createPastSession(workout, date, daysAgo, stats));
  }
  return sessions;
}

export function createSampleBodyWeights(
  dayCount: number,
  today: LocalDate,
  { unit }: BodyStats,
): BodyWeight[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const weight = convertFromKg(80.2 + 6 * Math.sin(index / 130) + 0.25 * Math.sin(index), unit);
    return {
      date: addLocalDays(today, -index - 1),
      weightKg: convertToKg(Math.round(weight * 10) / 10, unit),
    };
  });
}
