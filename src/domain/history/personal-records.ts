import type { WeightUnit } from '../body';
import type { SetValues } from '../entry';
import type { ExerciseSnapshot } from '../exercise';
import type { LoggedSet, Session, SessionEntry } from '../session';
import { getQuantity } from '../set-values';
import { getCompletedWorkingSets, type History } from './exercise-history';
import { getResistance } from '../weights/derived-weights';
import { roundToHundredths } from '../weights/units';

const METRICS = ['resistance', 'estimatedMax', 'quantity'] as const;

type Metric = (typeof METRICS)[number];
type ExerciseBests = Partial<Record<Metric, { score: number; set: LoggedSet }>>;

/** The best set on each metric, by exercise id. */
export type Bests = Map<string, ExerciseBests>;

export interface PersonalRecord {
  entry: SessionEntry;
  set: LoggedSet;
  previousBest: LoggedSet;
}

/** Epley's formula. A single rep is its own maximum. */
export function estimateOneRepMax(weight: number, reps: number): number {
  return roundToHundredths(reps === 1 ? weight : weight * (1 + reps / 30));
}

/** Returns null if `metric` does not apply to the set. */
function getScore(
  metric: Metric,
  set: SetValues,
  exercise: ExerciseSnapshot,
  unit: WeightUnit,
): number | null {
  const resistance = getResistance(set.weight, exercise, unit);
  switch (metric) {
    case 'resistance':
      return resistance;
    case 'estimatedMax':
      return resistance > 0 && set.reps ? estimateOneRepMax(resistance, set.reps) : null;
    case 'quantity':
      return resistance >= 0 ? getQuantity(set) : null;
  }
}

function updateBests(bests: Bests, session: Session, unit: WeightUnit): void {
  for (const entry of session.entries) {
    const exerciseBests = bests.get(entry.exerciseId) ?? {};
    bests.set(entry.exerciseId, exerciseBests);
    for (const set of getCompletedWorkingSets(entry)) {
      for (const metric of METRICS) {
        const score = getScore(metric, set, entry.exercise, unit);
        if (score !== null && score > (exerciseBests[metric]?.score ?? -Infinity)) {
          exerciseBests[metric] = { score, set };
        }
      }
    }
  }
}

export function getBests(history: History, unit: WeightUnit): Bests {
  const bests: Bests = new Map();
  history.forEach((session) => updateBests(bests, session, unit));
  return bests;
}

/** Returns the completed working sets of `session` that beat `bests`. */
export function findPersonalRecords(
  session: Session,
  bests: Bests,
  unit: WeightUnit,
): PersonalRecord[] {
  return session.entries.flatMap((entry) =>
    getCompletedWorkingSets(entry).flatMap((set) => {
      const metrics: Metric[] = ['resistance', set.weight === 0 ? 'quantity' : 'estimatedMax'];
      for (const metric of metrics) {
        const best = bests.get(entry.exerciseId)?.[metric];
        const score = getScore(metric, set, entry.exercise, unit);
        if (best && score !== null && score > best.score) {
          return [{ entry, set, previousBest: best.set }];
        }
      }
      return [];
    }),
  );
}

/** Returns each session's personal records against the sessions before it, by session id. */
export function getPersonalRecordsBySession(
  history: History,
  unit: WeightUnit,
): Map<string, PersonalRecord[]> {
  const bests: Bests = new Map();
  const recordsBySession = new Map<string, PersonalRecord[]>();
  for (const session of [...history].reverse()) {
    recordsBySession.set(session.id, findPersonalRecords(session, bests, unit));
    updateBests(bests, session, unit);
  }
  return recordsBySession;
}

/** Orders sets hardest first: by resistance, then by reps or seconds. */
export function compareSets(left: SetValues, right: SetValues, exercise: ExerciseSnapshot): number {
  const resistanceDifference =
    getResistance(right.weight, exercise, 'kg') - getResistance(left.weight, exercise, 'kg');
  return resistanceDifference || getQuantity(right) - getQuantity(left);
}

/** Keeps the hardest record of each exercise. */
export function getTopRecords(records: PersonalRecord[]): PersonalRecord[] {
  const topRecords = new Map<string, PersonalRecord>();
  for (const record of records) {
    const topRecord = topRecords.get(record.entry.exerciseId);
    if (!topRecord || compareSets(record.set, topRecord.set, record.entry.exercise) < 0) {
      topRecords.set(record.entry.exerciseId, record);
    }
  }
  return [...topRecords.values()];
}
