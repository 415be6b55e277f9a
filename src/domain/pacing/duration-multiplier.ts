import type { History } from '../history/exercise-history';
import { getDurationMinutes } from '../history/session-totals';
import { sumBy } from '../lists';
import type { Session } from '../session';
import { estimatePendingMinutes } from './duration';

const SAMPLE_SIZE = 10;
const MIN_SAMPLE_MINUTES = 15;
const MAX_SAMPLE_MINUTES = 180;
const MIN_MULTIPLIER = 0.5;
const MAX_MULTIPLIER = 2;

function estimateCompletedMinutes(session: Session): number {
  const entries = session.entries.map((entry) => ({
    ...entry,
    isSkipped: false,
    sets: entry.sets.filter((set) => set.completed).map((set) => ({ ...set, completed: false })),
  }));
  return estimatePendingMinutes({ ...session, entries }, 1);
}

function getMedian(values: number[]): number {
  const middleValues = [...values]
    .sort((left, right) => left - right)
    .slice(Math.floor((values.length - 1) / 2), Math.floor(values.length / 2) + 1);
  return sumBy(middleValues, (value) => value) / middleValues.length;
}

/** Returns the user's typical ratio of actual to estimated duration. */
export function getDurationMultiplier(history: History): number {
  const ratios: number[] = [];
  for (const session of history) {
    const minutes = getDurationMinutes(session);
    if (minutes >= MIN_SAMPLE_MINUTES && minutes <= MAX_SAMPLE_MINUTES) {
      ratios.push(minutes / estimateCompletedMinutes(session));
    }
    if (ratios.length === SAMPLE_SIZE) break;
  }
  if (ratios.length === 0) return 1;
  return Math.min(Math.max(getMedian(ratios), MIN_MULTIPLIER), MAX_MULTIPLIER);
}
