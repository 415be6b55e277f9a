import { MS_PER_MINUTE } from '../dates';
import { filterEntries } from '../groups';
import { sumBy } from '../lists';
import { createSchedule } from '../logging/session-start';
import {
  getLastActivityMs,
  getLastCompletedStep,
  getSteps,
  isEntryBegun,
  isRoundPending,
  isSetPending,
  type Schedule,
  type Step,
} from '../logging/steps';
import type { Week } from '../planning/week';
import type { Session } from '../session';
import type { Workout } from '../workout';

const OPENING_MINUTES = 5;
const MINUTES_PER_EXERCISE = 3;
const MINUTES_PER_SET = 1;

export interface StepEstimate {
  step: Step;
  /** The set itself plus what precedes it: a rest, setting up its exercise, the opening. */
  minutes: number;
}

function getMinutesBeforeFocus(steps: Step[]): number {
  const lastStep = getLastCompletedStep(steps);
  if (!lastStep) return OPENING_MINUTES;
  return isRoundPending(steps, lastStep.round) ? 0 : lastStep.round.restSeconds / 60;
}

function getRestMinutesBetween(previousStep: Step, step: Step): number {
  return previousStep.round === step.round ? 0 : previousStep.round.restSeconds / 60;
}

/** The one estimator. Rests count even if the timer is off. */
function estimatePendingSteps(schedule: Schedule, multiplier: number): StepEstimate[] {
  const steps = getSteps(schedule);
  const pendingSteps = steps.filter((step) => isSetPending(step.entry, step.set));
  const begunEntries = new Set(schedule.entries.filter(isEntryBegun));

  return pendingSteps.map((step, index) => {
    const previousStep = pendingSteps[index - 1];
    const waitMinutes = previousStep
      ? getRestMinutesBetween(previousStep, step)
      : getMinutesBeforeFocus(steps);
    const setupMinutes = begunEntries.has(step.entry) ? 0 : MINUTES_PER_EXERCISE;
    begunEntries.add(step.entry);
    return { step, minutes: (waitMinutes + setupMinutes + MINUTES_PER_SET) * multiplier };
  });
}

export function estimatePendingMinutes(schedule: Schedule, multiplier: number): number {
  return sumBy(estimatePendingSteps(schedule, multiplier), ({ minutes }) => minutes);
}

export function estimateWorkoutMinutes(workout: Workout, multiplier: number): number {
  return Math.round(estimatePendingMinutes(createSchedule(workout), multiplier));
}

export function estimateWeekMinutes(week: Week, multiplier: number): number {
  return sumBy(week, (workout) => (workout ? estimateWorkoutMinutes(workout, multiplier) : 0));
}

/** Returns how many minutes shorter `workout` would be without each entry, by entry id. */
export function estimateEntryMinutes(workout: Workout, multiplier: number): Map<string, number> {
  const schedule = createSchedule(workout);
  const totalMinutes = estimatePendingMinutes(schedule, multiplier);
  return new Map(
    schedule.entries.map((entry) => {
      const entries = filterEntries(schedule.entries, (other) => other !== entry);
      const otherMinutes = estimatePendingMinutes({ ...schedule, entries }, multiplier);
      return [entry.id, Math.round(totalMinutes - otherMinutes)];
    }),
  );
}

/** The clock-independent inputs of a projection, so that a timer tick recomputes no steps. */
export interface Pace {
  startMs: number;
  lastActivityMs: number;
  estimates: StepEstimate[];
}

export function getPace(session: Session, multiplier: number): Pace {
  return {
    startMs: Date.parse(session.startedAt),
    lastActivityMs: getLastActivityMs(session),
    estimates: estimatePendingSteps(session, multiplier),
  };
}

export function getElapsedMinutes(pace: Pace, nowMs: number): number {
  return (Math.max(nowMs, pace.lastActivityMs) - pace.startMs) / MS_PER_MINUTE;
}

/** Returns the elapsed minutes at which the last step of `pace.estimates` will be done. */
export function getProjectedMinutes(pace: Pace, nowMs: number): number {
  const [focusedEstimate, ...laterEstimates] = pace.estimates;
  const lastActivityMinutes = getElapsedMinutes(pace, pace.lastActivityMs);
  if (!focusedEstimate) return lastActivityMinutes;
  // The projection grows only once the focused step overruns its share.
  const focusEndMinutes = Math.max(
    lastActivityMinutes + focusedEstimate.minutes,
    getElapsedMinutes(pace, nowMs),
  );
  return focusEndMinutes + sumBy(laterEstimates, ({ minutes }) => minutes);
}

export function getRemainingMinutes(pace: Pace, nowMs: number): number {
  if (pace.estimates.length === 0) return 0;
  return Math.max(Math.round(getProjectedMinutes(pace, nowMs) - getElapsedMinutes(pace, nowMs)), 1);
}

/** Returns the minutes until `entryId` takes focus. */
export function getMinutesUntilEntry(pace: Pace, entryId: string, nowMs: number): number {
  const index = pace.estimates.findIndex(({ step }) => step.entry.id === entryId);
  const earlierEstimates = pace.estimates.slice(0, Math.max(index, 0));
  return getRemainingMinutes({ ...pace, estimates: earlierEstimates }, nowMs);
}
