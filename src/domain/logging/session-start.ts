import { formatTimestamp, getLocalDate } from '../dates';
import type { SetValues } from '../entry';
import type { CreateId } from '../fields';
import type { CurrentSession, LoggedSet, SessionEntry, SetKind } from '../session';
import { pickSetValues } from '../set-values';
import { canHaveWarmup, getWarmupKg } from '../weights/derived-weights';
import type { GymSetup } from '../weights/plates';
import type { Workout, WorkoutEntry } from '../workout';
import { getWorkingSets, type Schedule } from './steps';

export function createPendingSet(id: string, kind: SetKind, values: SetValues): LoggedSet {
  return { id, kind, ...pickSetValues(values), completed: false, completedAt: null };
}

function createWarmupSets(entry: WorkoutEntry): LoggedSet[] {
  const [firstSet] = entry.sets;
  if (!firstSet || !canHaveWarmup(entry.exercise, firstSet.weight)) return [];
  return Array.from({ length: entry.warmupSets }, (_, index) =>
    createPendingSet(`${entry.id}-w${index}`, 'warmup', firstSet),
  );
}

/**
 * Copies `entry` with its entry and set ids, which is how Summary matches them to the plan.
 * Warmups have the working weight until `updateWarmupWeights` is applied.
 */
export function createSessionEntry(entry: WorkoutEntry, warmupOn: boolean): SessionEntry {
  const { warmupSets, sets, ...baseEntry } = entry;
  return {
    ...baseEntry,
    plannedEntryId: entry.id,
    isSkipped: false,
    sets: [
      ...(warmupOn ? createWarmupSets(entry) : []),
      ...sets.map((set) => createPendingSet(set.id, set.isDrop ? 'drop' : 'working', set)),
    ],
  };
}

/** Derives the weight of each uncompleted warmup from the first working set. */
export function updateWarmupWeights(entry: SessionEntry, gym: GymSetup): SessionEntry {
  const weight = getWarmupKg(entry.exercise, getWorkingSets(entry)[0]?.weight ?? 0, gym);
  const sets = entry.sets.map((set) =>
    set.kind === 'warmup' && !set.completed ? { ...set, weight } : set,
  );
  return { ...entry, sets };
}

export function createSchedule(workout: Workout): Schedule {
  return {
    restSeconds: workout.restSeconds,
    entries: workout.entries.map((entry) => createSessionEntry(entry, workout.warmupOn)),
  };
}

export function createSession(
  workout: Workout,
  gym: GymSetup,
  nowMs: number,
  createId: CreateId,
): CurrentSession {
  return {
    // The prefix makes ids, and so storage keys, sort by start time.
    id: `${String(nowMs).padStart(13, '0')}-${createId()}`,
    workoutId: workout.id,
    workoutName: workout.name,
    targetMinutes: workout.targetMinutes,
    restOn: workout.restOn,
    restSeconds: workout.restSeconds,
    date: getLocalDate(nowMs),
    startedAt: formatTimestamp(nowMs),
    endedAt: null,
    state: 'active',
    note: '',
    entries: createSchedule(workout).entries.map((entry) => updateWarmupWeights(entry, gym)),
    rest: null,
  };
}
