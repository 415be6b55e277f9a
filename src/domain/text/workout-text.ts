import type { WeightUnit } from '../body';
import { formatWeekday } from '../dates';
import { getCompletedWorkingSets } from '../history/exercise-history';
import { getSessionTotals } from '../history/session-totals';
import { getWorkingSets, type Step } from '../logging/steps';
import { estimateWorkoutMinutes } from '../pacing/duration';
import { getWorkoutWeekdays, type Week } from '../planning/week';
import type { Session, SessionEntry } from '../session';
import type { Workout } from '../workout';
import { formatCount, formatList, formatVolume, joinClauses } from './quantities';

/** Returns "Mon and Thu" or "No day". */
export function formatWorkoutDays(week: Week, workoutId: string): string {
  const days = getWorkoutWeekdays(week, workoutId).map((day) => formatWeekday(day, 'short'));
  return formatList(days) || 'No day';
}

/** Returns "5 exercises, about 54 min". */
export function describeWorkout(workout: Workout, multiplier: number): string {
  if (workout.entries.length === 0) return 'No exercises yet';
  const minutes = estimateWorkoutMinutes(workout, multiplier);
  return `${formatCount(workout.entries.length, 'exercise')}, about ${minutes}\u00A0min`;
}

/** Returns "57 min, 5,490 kg, 15 sets". */
export function describeSession(session: Session, unit: WeightUnit): string {
  const { durationMinutes, volumeKg, completedSetCount } = getSessionTotals(session);
  return joinClauses(
    `${durationMinutes} min`,
    volumeKg > 0 && `${formatVolume(volumeKg, unit)} ${unit}`,
    formatCount(completedSetCount, 'set'),
  );
}

/** Returns "2 of 3 sets done". */
export function describeEntryProgress(entry: SessionEntry): string {
  if (getWorkingSets(entry).length === 0) return 'Warmup only';
  const setCount = formatCount(getWorkingSets(entry).length, 'set');
  return `${getCompletedWorkingSets(entry).length} of ${setCount} done`;
}

/** Returns "2 sets" or "2 sets and 1 warmup". As in a session's totals, a warmup is not a set. */
export function formatStepCount(steps: readonly Step[]): string {
  const warmupCount = steps.filter(({ set }) => set.kind === 'warmup').length;
  const sets = formatCount(steps.length - warmupCount, 'set');
  if (warmupCount === 0) return sets;
  const warmups = formatCount(warmupCount, 'warmup');
  return warmupCount === steps.length ? warmups : `${sets} and ${warmups}`;
}
