import * as fc from 'fast-check';

import {
  createActionsArbitrary,
  pickItem,
  pickReplacement,
  PROPERTY_OPTIONS,
  workoutArbitrary,
} from '@test/arbitraries';
import { buildEntry, buildWorkout, createTestId, KG_GYM } from '@test/builders';

import { getGroups, moveGroup } from '../groups';
import { estimateWorkoutMinutes } from '../pacing/duration';
import { fitSchedule } from '../pacing/fit';
import { createWorkoutFitInput } from '../pacing/fit-inputs';
import { updateEntry } from '../update-entry';
import { type Workout, type WorkoutEntry, workoutSchema } from '../workout';
import { addPlannedSet, removePlannedSet, replaceExercise, toggleDropSet } from './entry-editing';
import {
  addWorkoutEntries,
  applyFittedSchedule,
  duplicateWorkout,
  removeWorkoutEntry,
  setSupersetLink,
  setWarmupSetCount,
} from './workout-editing';

const supersetWorkout = buildWorkout([
  buildEntry('A', { supersetWithNext: true }),
  buildEntry('B'),
  buildEntry('C'),
]);

function describeGroups(entries: WorkoutEntry[]) {
  return getGroups(entries).map((group) => group.map(({ id }) => id).join('+'));
}

function fitWorkout(workout: Workout, targetMinutes: number) {
  return applyFittedSchedule(
    workout,
    fitSchedule(createWorkoutFitInput(workout, 1), targetMinutes),
  );
}

it('does not link across groups when a superset member is removed', () => {
  expect(describeGroups(removeWorkoutEntry(supersetWorkout, 'B').entries)).toEqual(['A', 'C']);
});

it('moves a superset as one', () => {
  expect(describeGroups(moveGroup(supersetWorkout.entries, 'B', 1))).toEqual(['C', 'A+B']);
});

it('switches the warmup on when a warmup set is added', () => {
  expect(setWarmupSetCount(buildWorkout(undefined, { warmupOn: false }), 'A', 1).warmupOn).toBe(
    true,
  );
});

it('refuses a 31st entry', () => {
  expect(() => addWorkoutEntries(buildWorkout(), Array(30).fill(buildEntry('B')))).toThrow(
    'A workout holds up to 30 exercises.',
  );
});

it('keeps the name of a duplicate within 40 characters', () => {
  const copy = duplicateWorkout(buildWorkout([], { name: '💪'.repeat(20) }), createTestId);

  expect(copy.name).toBe(`${'💪'.repeat(17)} copy`);
});

it('leaves valid superset links and drop flags after any sequence of actions', () => {
  const actions: Record<string, (workout: Workout, entry: WorkoutEntry, seed: number) => Workout> =
    {
      add: (workout) => addWorkoutEntries(workout, [buildEntry(`${createTestId()}-`)]),
      remove: (workout, { id }) =>
        workout.entries.length > 1 ? removeWorkoutEntry(workout, id) : workout,
      link: (workout, { id }, seed) => setSupersetLink(workout, id, seed % 3 > 0),
      move: (workout, { id }, seed) => ({
        ...workout,
        entries: moveGroup(workout.entries, id, seed % 6),
      }),
      fit: (workout, _entry, seed) => fitWorkout(workout, 10 + (seed % 60)),
      addSet: (workout, entry) =>
        updateEntry(workout, entry.id, () => addPlannedSet(entry, createTestId)),
      removeSet: (workout, entry, seed) =>
        updateEntry(workout, entry.id, () =>
          removePlannedSet(entry, pickItem(entry.sets, seed).id),
        ),
      toggleDrop: (workout, entry, seed) =>
        updateEntry(workout, entry.id, () =>
          toggleDropSet(entry, pickItem(entry.sets, seed).id, KG_GYM),
        ),
      replace: (workout, entry, seed) =>
        updateEntry(workout, entry.id, () => replaceExercise(entry, pickReplacement(seed), KG_GYM)),
    };
  const property = fc.property(
    workoutArbitrary,
    createActionsArbitrary(actions),
    (initialWorkout, picks) => {
      let workout = initialWorkout;
      for (const [name, entrySeed, seed] of picks) {
        workout = actions[name]!(workout, pickItem(workout.entries, entrySeed), seed);
        expect(workoutSchema.safeParse(workout).error).toBeUndefined();
      }
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('never lengthens a workout by fitting it', () => {
  const property = fc.property(
    workoutArbitrary,
    fc.integer({ min: 10, max: 120 }),
    (workout, targetMinutes) => {
      expect(estimateWorkoutMinutes(fitWorkout(workout, targetMinutes), 1)).toBeLessThanOrEqual(
        estimateWorkoutMinutes(workout, 1),
      );
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
