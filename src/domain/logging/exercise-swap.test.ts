import {
  buildEntry,
  buildExercise,
  buildFinishedSession,
  buildSession,
  buildWorkout,
  createTestId,
  getPendingSetIds,
  getWeights,
  KG_GYM,
  pressDone,
} from '@test/builders';

import { createReplacement } from '../planning/prefill';
import type { CurrentSession } from '../session';
import { preferPlannedValues, swapExercise } from './exercise-swap';

const history = [buildFinishedSession([buildEntry('Z', { weight: 40 })])];

function swapFirstEntry(session: CurrentSession, exercise = buildExercise('Z')) {
  return swapExercise(
    session,
    'A',
    createReplacement(exercise, history, KG_GYM),
    KG_GYM,
    createTestId,
  );
}

it('derives warmup, working and drop weights from the last session of the new exercise', () => {
  const session = buildSession([buildEntry('A', { sets: [{}, { isDrop: true }], warmupSets: 1 })]);

  expect(getWeights(swapFirstEntry(session))).toEqual([20, 40, 32.5]);
});

it('uses the default weight of an exercise without history', () => {
  expect(getWeights(swapFirstEntry(buildSession(), buildExercise('Y')))).toEqual([30, 30, 30]);
});

it('leaves logged sets with the exercise that they were done on', () => {
  expect(swapFirstEntry(pressDone(buildSession(), 1)).entries).toMatchObject([
    { exerciseId: 'A', sets: [{ id: 'A1', completed: true }] },
    { exerciseId: 'Z', sets: [{ id: 'A2' }, { id: 'A3' }] },
  ]);
});

it('continues a superset at the same round', () => {
  const session = pressDone(
    buildSession([buildEntry('A', { supersetWithNext: true }), buildEntry('B')]),
    2,
  );

  expect(getPendingSetIds(swapFirstEntry(session))).toEqual(['A2', 'B2', 'A3', 'B3']);
});

it('replaces reps with seconds for a timed exercise', () => {
  const [set] = swapFirstEntry(buildSession(), buildExercise('Y', { isTimed: true })).entries[0]!
    .sets;

  expect([set?.reps, set?.holdSeconds]).toEqual([undefined, 30]);
});

it('restores the entry when it is swapped back', () => {
  const session = pressDone(buildSession(), 1);
  const swapped = swapFirstEntry(session);
  const entry = swapped.entries[1]!;
  const replacement = preferPlannedValues(
    createReplacement(buildExercise('A'), [], KG_GYM),
    entry,
    buildWorkout(),
  );

  expect(swapExercise(swapped, entry.id, replacement, KG_GYM, createTestId)).toEqual(session);
});
