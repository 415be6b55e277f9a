import type { BaseEntry } from '../entry';
import { REST_STEP_SECONDS } from '../logging/rest';
import { removeLoggedSet } from '../logging/set-editing';
import {
  getWorkingSets,
  hasPendingSet,
  isEntryBegun,
  isSetPending,
  type Schedule,
} from '../logging/steps';
import type { SessionEntry } from '../session';
import { updateEntry } from '../update-entry';

const OFFER_THRESHOLD_MINUTES = 3;
const MIN_FITTED_REST_SECONDS = 60;
const MIN_FITTED_SET_COUNT = 2;

/** The planned rests and the planned exercise order. */
interface FitPlan {
  restSeconds: number;
  entries: BaseEntry[];
}

export interface FitInput {
  schedule: Schedule;
  plan: FitPlan;
  /** Returns the length of a variant of `schedule`: an estimate or a projection. */
  getMinutes: (schedule: Schedule) => number;
}

export function shouldOfferFit(minutes: number, targetMinutes: number): boolean {
  return Math.round(minutes) - targetMinutes >= OFFER_THRESHOLD_MINUTES;
}

function shortenRest(seconds: number, plannedSeconds: number): number {
  const minSeconds = Math.max(MIN_FITTED_REST_SECONDS, Math.ceil((plannedSeconds * 2) / 3));
  return Math.min(seconds, Math.max(seconds - REST_STEP_SECONDS, minSeconds));
}

/** Shortens every rest by one step. Returns null if all are at their minimum. */
function shortenRests(schedule: Schedule, plan: FitPlan): Schedule | null {
  const restSeconds = shortenRest(schedule.restSeconds, plan.restSeconds);
  const entries = schedule.entries.map((entry) => {
    if (entry.restSeconds === null || !hasPendingSet(entry)) return entry;
    const plannedEntry = plan.entries.find(({ id }) => id === entry.plannedEntryId);
    const plannedSeconds = plannedEntry?.restSeconds ?? entry.restSeconds;
    return { ...entry, restSeconds: shortenRest(entry.restSeconds, plannedSeconds) };
  });
  const isShortened =
    restSeconds !== schedule.restSeconds ||
    entries.some((entry, index) => entry.restSeconds !== schedule.entries[index]?.restSeconds);
  return isShortened ? { restSeconds, entries } : null;
}

function findRemovableSetId(schedule: Schedule, entryId: string): string | undefined {
  const entry = schedule.entries.find(({ id }) => id === entryId);
  if (!entry || getWorkingSets(entry).length <= MIN_FITTED_SET_COUNT) return undefined;
  return getWorkingSets(entry).findLast((set) => isSetPending(entry, set))?.id;
}

/** Returns ever shorter variants of `initialSchedule`: itself, shorter rests, then fewer sets. */
function listVariants(initialSchedule: Schedule, plan: FitPlan, entryIds: string[]): Schedule[] {
  const variants = [initialSchedule];
  let schedule = initialSchedule;
  for (let next = shortenRests(schedule, plan); next; next = shortenRests(schedule, plan)) {
    schedule = next;
    variants.push(schedule);
  }
  while (entryIds.some((entryId) => findRemovableSetId(schedule, entryId))) {
    for (const entryId of entryIds) {
      const setId = findRemovableSetId(schedule, entryId);
      if (!setId) continue;
      schedule = updateEntry(schedule, entryId, (entry) => removeLoggedSet(entry, setId));
      variants.push(schedule);
    }
  }
  return variants;
}

/** An exercise that was added mid-session counts as following the plan's last one. */
function getPlanIndex(entry: SessionEntry, plan: FitPlan): number {
  const index = plan.entries.findIndex(({ id }) => id === entry.plannedEntryId);
  return index === -1 ? plan.entries.length : index;
}

/** Returns the first variant within `targetMinutes`, or the shortest one if none is. */
export function fitSchedule(input: FitInput, targetMinutes: number): Schedule {
  const { plan, getMinutes } = input;
  const entriesLastFirst = input.schedule.entries
    .filter(hasPendingSet)
    .sort((left, right) => getPlanIndex(left, plan) - getPlanIndex(right, plan))
    .reverse();
  const entryIds = entriesLastFirst.map((entry) => entry.id);
  const variants = listVariants(input.schedule, plan, entryIds);
  const shortestVariant = variants.at(-1) ?? input.schedule;
  const isWithinTarget = (variant: Schedule): boolean => getMinutes(variant) <= targetMinutes;
  if (isWithinTarget(shortestVariant)) return variants.find(isWithinTarget) ?? shortestVariant;

  const removableEntry = entriesLastFirst.find(
    (entry) => getPlanIndex(entry, plan) > 0 && !isEntryBegun(entry),
  );
  if (!removableEntry) return shortestVariant;
  const schedule = updateEntry(input.schedule, removableEntry.id, (entry) => ({
    ...entry,
    isSkipped: true,
  }));
  return fitSchedule({ ...input, schedule }, targetMinutes);
}
