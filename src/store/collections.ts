import { type BodyStats, bodyStatsSchema, type BodyWeight, bodyWeightSchema } from '@/domain/body';
import { type Exercise, exerciseSchema } from '@/domain/exercise';
import { resolveWeek, type Week } from '@/domain/planning/week';
import { type FinishedSession, finishedSessionSchema } from '@/domain/session';
import { createDefaultBodyStats } from '@/domain/weights/gym-defaults';
import { type WeekPlanDay, weekPlanDaySchema, type Workout, workoutSchema } from '@/domain/workout';

import { type Collection, createCollection } from './collection';
import type { Storage } from './storage';

export const BODY_STATS_ID = 'bodyStats';

const DEFAULT_BODY_STATS = createDefaultBodyStats('kg');

/** The user's log: everything that syncs. */
export interface Collections {
  workouts: Collection<Workout>;
  /** The id is the weekday. */
  weekPlanDays: Collection<WeekPlanDay>;
  sessions: Collection<FinishedSession>;
  customExercises: Collection<Exercise>;
  /** The id is the date. */
  bodyWeights: Collection<BodyWeight>;
  /** Holds one record, `BODY_STATS_ID`. */
  bodyStats: Collection<BodyStats>;
}

export function createCollections(storage: Storage): Collections {
  return {
    workouts: createCollection(storage, 'workout', workoutSchema),
    weekPlanDays: createCollection(storage, 'weekPlanDay', weekPlanDaySchema),
    sessions: createCollection(storage, 'session', finishedSessionSchema),
    customExercises: createCollection(storage, 'customExercise', exerciseSchema),
    bodyWeights: createCollection(storage, 'bodyWeight', bodyWeightSchema),
    bodyStats: createCollection(storage, 'bodyStats', bodyStatsSchema),
  };
}

export function mapCollections<Result>(
  collections: Collections,
  transform: <Data>(collection: Collection<Data>) => Result,
): Result[] {
  return [
    transform(collections.workouts),
    transform(collections.weekPlanDays),
    transform(collections.sessions),
    transform(collections.customExercises),
    transform(collections.bodyWeights),
    transform(collections.bodyStats),
  ];
}

export function getBodyStats({ bodyStats }: Collections): BodyStats {
  return bodyStats.find(BODY_STATS_ID) ?? DEFAULT_BODY_STATS;
}

export function saveBodyStats({ bodyStats }: Collections, stats: BodyStats): void {
  bodyStats.save(BODY_STATS_ID, stats);
}

export function getWeek({ weekPlanDays, workouts }: Collections): Week {
  return resolveWeek(weekPlanDays.getState().items, workouts.getState().items);
}
