import * as fc from 'fast-check';

import { getGroups, joinGroups } from '@/domain/groups';
import { clearFirstDropFlag } from '@/domain/planning/entry-editing';
import { createReplacement } from '@/domain/planning/prefill';

import { BARBELL, buildEntry, buildExercise, buildWorkout, KG_GYM } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

const EXERCISE_VARIANTS = [{}, BARBELL, { isTimed: true }, { usesAssistance: true }];

export function pickItem<Item>(items: readonly Item[], seed: number) {
  return items[seed % items.length] as Item;
}

export function pickReplacement(seed: number) {
  return createReplacement(
    buildExercise(`Z${seed}`, pickItem(EXERCISE_VARIANTS, seed)),
    [],
    KG_GYM,
  );
}

const entryOptionsArbitrary = fc.record({
  exercise: fc.constantFrom(...EXERCISE_VARIANTS),
  supersetWithNext: fc.boolean(),
  warmupSets: fc.integer({ min: 0, max: 3 }),
  restSeconds: fc.option(fc.integer({ min: 15, max: 600 })),
  sets: fc.array(
    fc.record({ isDrop: fc.boolean(), weight: fc.double({ min: 0, max: 1000, noNaN: true }) }),
    { minLength: 1, maxLength: 5 },
  ),
});

export const workoutArbitrary = fc
  .tuple(
    fc.array(entryOptionsArbitrary, { minLength: 1, maxLength: 6 }),
    fc.record({
      warmupOn: fc.boolean(),
      restOn: fc.boolean(),
      restSeconds: fc.integer({ min: 15, max: 600 }),
      targetMinutes: fc.integer({ min: 10, max: 240 }),
    }),
  )
  .map(([entryOptions, settings]) => {
    const entries = entryOptions
      .map((options, index) => buildEntry('ABCDEF'.charAt(index), options))
      .map((entry) => ({ ...entry, sets: clearFirstDropFlag(entry.sets) }));
    return buildWorkout(joinGroups(getGroups(entries)), settings);
  });

/** Picks from `actions`, each with two numbers from which it chooses its entry and its argument. */
export function createActionsArbitrary<Action>(actions: Record<string, Action>) {
  const seedArbitrary = fc.nat(1000);
  return fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(actions)), seedArbitrary, seedArbitrary),
    { maxLength: 25, size: 'max' },
  );
}
