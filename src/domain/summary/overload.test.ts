import {
  BARBELL,
  buildEntry,
  buildSession,
  buildWorkout,
  editSet,
  type EntryOptions,
  getWeights,
  pressDone,
} from '@test/builders';

import type { WeightUnit } from '../body';
import { removeLoggedSet } from '../logging/set-editing';
import { updateEntry } from '../update-entry';
import { applyOverload, getOverloadSuggestions } from './overload';
import { convertFromKg, convertToKg } from '../weights/units';

function getSuggestions(options: EntryOptions, unit: WeightUnit = 'kg') {
  const workout = buildWorkout([buildEntry('A', options)]);
  return getOverloadSuggestions(workout, workout, pressDone(buildSession(workout.entries)), unit);
}

it.each([
  [BARBELL, 'kg', 62.5],
  [{}, 'kg', 61],
  [BARBELL, 'lb', 65],
  [{}, 'lb', 62],
  [{ usesAssistance: true }, 'kg', 59],
] as const)('raises %o from 60 %s to %d', (exercise, unit, expectedWeight) => {
  const [suggestion] = getSuggestions({ exercise, weight: convertToKg(60, unit) }, unit);

  expect(convertFromKg(suggestion!.raisedKg, unit)).toBe(expectedWeight);
});

it.each([
  ['not done', pressDone(buildSession(), 2)],
  ['short of its reps', pressDone(editSet(buildSession(), 'A3', 'reps', 7))],
  ['lighter than planned', pressDone(editSet(buildSession(), 'A3', 'weight', 57.5))],
  ['removed', pressDone(updateEntry(buildSession(), 'A', (entry) => removeLoggedSet(entry, 'A3')))],
])('suggests nothing when a working set was %s', (_name, session) => {
  expect(getOverloadSuggestions(buildWorkout(), buildWorkout(), session, 'kg')).toEqual([]);
});

it('suggests nothing for a timed exercise', () => {
  expect(getSuggestions({ exercise: { isTimed: true } })).toEqual([]);
});

it('raises from the updated plan', () => {
  const updatedPlan = buildWorkout([buildEntry('A', { weight: 65 })]);

  expect(
    getOverloadSuggestions(buildWorkout(), updatedPlan, pressDone(buildSession()), 'kg'),
  ).toMatchObject([{ raisedKg: 66 }]);
});

it('raises each working set and no drop set', () => {
  const [suggestion] = getSuggestions({ sets: [{}, { weight: 70 }, { weight: 50, isDrop: true }] });

  expect(getWeights(applyOverload(buildWorkout([suggestion!.entry]), suggestion!, 'kg'))).toEqual([
    61, 71, 50,
  ]);
});

it('raises once when applied twice', () => {
  const [suggestion] = getSuggestions({});

  expect(
    getWeights(applyOverload(applyOverload(buildWorkout(), suggestion!, 'kg'), suggestion!, 'kg')),
  ).toEqual([61, 61, 61]);
});
