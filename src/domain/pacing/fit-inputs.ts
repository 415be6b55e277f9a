import { createSchedule } from '../logging/session-start';
import type { Session } from '../session';
import type { Workout } from '../workout';
import { estimatePendingMinutes, getPace, getProjectedMinutes } from './duration';
import type { FitInput } from './fit';

export function createWorkoutFitInput(workout: Workout, multiplier: number): FitInput {
  return {
    schedule: createSchedule(workout),
    plan: workout,
    getMinutes: (schedule) => estimatePendingMinutes(schedule, multiplier),
  };
}

/** `plan` is null if its stored copy was unreadable. The session then stands in for it. */
export function createSessionFitInput(
  session: Session,
  plan: Workout | null,
  multiplier: number,
  nowMs: number,
): FitInput {
  return {
    schedule: session,
    plan: plan ?? session,
    getMinutes: (schedule) =>
      getProjectedMinutes(getPace({ ...session, ...schedule }, multiplier), nowMs),
  };
}
