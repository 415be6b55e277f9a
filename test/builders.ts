import { createExerciseSnapshot, type Exercise } from '@/domain/exercise';
import { finishSession } from '@/domain/logging/session-finish';
import { createSession } from '@/domain/logging/session-start';
import { editSessionSet } from '@/domain/logging/set-editing';
import { markSetCompleted } from '@/domain/logging/set-logging';
import { getFocusedStep, getPendingSteps } from '@/domain/logging/steps';
import { createEmptyWorkout } from '@/domain/planning/workout-editing';
import { type CurrentSession, finishedSessionSchema, type Session } from '@/domain/session';
import type { SetField } from '@/domain/set-values';
import { createDefaultBodyStats } from '@/domain/weights/gym-defaults';
import type { PlannedSet, Workout, WorkoutEntry } from '@/domain/workout';

/** Monday 11 January 2027, 18:00 local time. */
export const NOW = new Date(2027, 0, 11, 18).getTime();
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

export const KG_GYM = createDefaultBodyStats('kg');
export const LB_GYM = createDefaultBodyStats('lb');

export const BARBELL = { equipment: 'barbell', usesBar: true } as const;

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `id${idCount}`;
}

/** A machine exercise whose id and name are both `name`. */
export function buildExercise(name: string, overrides: Partial<Exercise> = {}): Exercise {
  return {
    id: name,
    name,
    aliases: [],
    primaryMuscles: ['chest'],
    secondaryMuscles: [],
    equipment: 'machine',
    mediaKey: null,
    formSteps: [],
    isCustom: true,
    usesBar: false,
    isTimed: false,
    usesAssistance: false,
    ...overrides,
  };
}

export interface EntryOptions extends Partial<Omit<WorkoutEntry, 'exercise' | 'sets'>> {
  exercise?: Partial<Exercise>;
  /** A count of equal sets, or each set's differences from the defaults. */
  sets?: number | Partial<PlannedSet>[];
  weight?: number;
}

/** Entry "A" has the exercise "A" and, by default, the sets A1 to A3 of 60 kg × 8. */
export function buildEntry(name: string, options: EntryOptions = {}): WorkoutEntry {
  const { exercise, sets = 3, weight = 60, ...overrides } = options;
  const quantity = exercise?.isTimed ? { holdSeconds: 30 } : { reps: 8 };
  const setOverrides = typeof sets === 'number' ? Array(sets).fill({}) : sets;
  return {
    id: name,
    exerciseId: exercise?.id ?? name,
    exercise: createExerciseSnapshot(buildExercise(name, exercise)),
    supersetWithNext: false,
    restSeconds: null,
    note: '',
    warmupSets: 0,
    sets: setOverrides.map((set, index) => ({
      id: `${name}${index + 1}`,
      weight,
      isDrop: false,
      ...quantity,
      ...set,
    })),
    ...overrides,
  };
}

export function buildWorkout(
  entries: WorkoutEntry[] = [buildEntry('A')],
  overrides: Partial<Workout> = {},
): Workout {
  return { ...createEmptyWorkout('push', 'Push'), warmupOn: true, entries, ...overrides };
}

export function buildSession(entries?: WorkoutEntry[], overrides?: Partial<Workout>, gym = KG_GYM) {
  return createSession(buildWorkout(entries, overrides), gym, NOW, createTestId);
}

/** Presses Done `count` times, or until no set is pending. */
export function pressDone(session: CurrentSession, count = Infinity, nowMs = NOW): CurrentSession {
  const step = getFocusedStep(session);
  if (!step || count === 0) return session;
  return pressDone(markSetCompleted(session, step.set.id, nowMs), count - 1, nowMs);
}

export function editSet(session: CurrentSession, setId: string, field: SetField, value: number) {
  return editSessionSet(session, { setId, field, value }, KG_GYM);
}

/** A session with every set completed. */
export function buildFinishedSession(entries?: WorkoutEntry[], { daysAgo = 1, minutes = 45 } = {}) {
  const startMs = NOW - daysAgo * DAY;
  const endMs = startMs + minutes * MINUTE;
  const session = createSession(buildWorkout(entries), KG_GYM, startMs, createTestId);
  return finishedSessionSchema.parse(
    finishSession(pressDone(session, Infinity, endMs - SECOND), endMs),
  );
}

export function getPendingSetIds(session: Session) {
  return getPendingSteps(session).map((step) => step.set.id);
}

export function getWeights(parent: Session | Workout, entryIndex = 0) {
  return parent.entries[entryIndex]?.sets.map((set) => set.weight);
}
