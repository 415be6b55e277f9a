import {
  buildEntry,
  buildExercise,
  buildSession,
  buildWorkout,
  createTestId,
  editSet,
  getWeights,
  KG_GYM,
  pressDone,
} from '@test/builders';

import { applyPlanChanges } from './plan-change';
import { getPlanChanges } from './plan-changes';
import { swapExercise } from '../logging/exercise-swap';
import {
  addSessionEntries,
  moveGroupToEnd,
  skipEntry,
  unlinkEntry,
} from '../logging/queue-editing';
import { addWorkingSet } from '../logging/set-editing';
import { createReplacement } from '../planning/prefill';
import type { Session } from '../session';
import { updateEntry } from '../update-entry';
import { convertToKg } from '../weights/units';

const plan = buildWorkout([
  buildEntry('A'),
  buildEntry('B', { supersetWithNext: true }),
  buildEntry('C'),
]);
const session = buildSession(plan.entries);
const replacement = createReplacement(buildExercise('Z'), [], KG_GYM);

function applyAllChanges(performed: Session, workout = plan) {
  return applyPlanChanges(workout, getPlanChanges(workout, performed, 'kg'));
}

it('lists nothing for a session that was finished early', () => {
  expect(getPlanChanges(plan, pressDone(session, 2), 'kg')).toEqual([]);
});

it.each([
  ['60 kg → 65 kg', true, editSet(session, 'A1', 'weight', 65)],
  ['60 kg → 55 kg', false, editSet(session, 'A1', 'weight', 55)],
  ['3 × 8 → 8, 8, 6 reps', false, editSet(session, 'A3', 'reps', 6)],
  [
    '3 × 8 → 4 × 8',
    false,
    updateEntry(session, 'A', (entry) => addWorkingSet(entry, createTestId)),
  ],
  ['Instead of A', false, swapExercise(session, 'A', replacement, KG_GYM, createTestId)],
  ['Skipped, remove it from the plan', false, skipEntry(session, 'A')],
  ['Added, 3 × 8', false, addSessionEntries(session, [buildEntry('D')])],
  ['B + C, A', false, moveGroupToEnd(session, 'A')],
  ['A, B, C', false, unlinkEntry(session, 'C')],
  ['90 s to 60 s', false, { ...session, restSeconds: 60 }],
  ['On → off', false, { ...session, restOn: false }],
  ['60 → 40 min', false, { ...session, targetMinutes: 40 }],
])('lists "%s", selected by default: %p', (detail, isSelectedByDefault, changedSession) => {
  expect(getPlanChanges(plan, pressDone(changedSession), 'kg')).toMatchObject([
    { detail, isSelectedByDefault },
  ]);
});

it('does not select a heavier weight that missed the planned reps', () => {
  const performed = pressDone(editSet(editSet(session, 'A3', 'weight', 70), 'A3', 'reps', 3));

  expect(getPlanChanges(plan, performed, 'kg').map((change) => change.isSelectedByDefault)).toEqual(
    [false, false],
  );
});

it('proposes 3 × 155 lb after lifting 95, 135 and 155 instead of 3 × 45', () => {
  const lightPlan = buildWorkout([buildEntry('A', { weight: convertToKg(45, 'lb') })]);
  const sets = [95, 135, 155].map((weight) => ({ weight: convertToKg(weight, 'lb') }));

  const updatedPlan = applyAllChanges(
    pressDone(buildSession([buildEntry('A', { sets })])),
    lightPlan,
  );

  expect(getWeights(updatedPlan)).toEqual(Array(3).fill(convertToKg(155, 'lb')));
});

it('updates a pyramid set by set', () => {
  const pyramid = buildWorkout([buildEntry('A', { sets: [{}, { weight: 70 }] })]);
  const performed = pressDone(editSet(buildSession(pyramid.entries), 'A2', 'weight', 75));

  expect(getWeights(applyAllChanges(performed, pyramid))).toEqual([60, 75]);
});

it('plans every set of an exercise that was swapped in midway', () => {
  const performed = pressDone(
    swapExercise(pressDone(session, 1), 'A', replacement, KG_GYM, createTestId),
  );

  expect(applyAllChanges(performed).entries[0]).toMatchObject({
    exerciseId: 'Z',
    sets: Array(3).fill({ weight: 30 }),
  });
});

it('leaves an entry alone that was replaced in the editor during the session', () => {
  const editedPlan = buildWorkout([buildEntry('A', { exercise: { id: 'Z' } })]);
  const changes = getPlanChanges(plan, pressDone(editSet(session, 'A1', 'weight', 65)), 'kg');

  expect(applyPlanChanges(editedPlan, changes)).toEqual(editedPlan);
});

it('leaves sets alone that were changed in the editor during the session', () => {
  const editedPlan = buildWorkout([buildEntry('A', { weight: 80 })]);
  const performed = pressDone(editSet(editSet(session, 'A1', 'weight', 65), 'A3', 'reps', 6));

  expect(applyPlanChanges(editedPlan, getPlanChanges(plan, performed, 'kg'))).toEqual(editedPlan);
});

it('keeps an added back-off set light when the plan gets heavier', () => {
  const performed = pressDone(
    buildSession([buildEntry('A', { weight: 65, sets: [{}, {}, {}, { weight: 40 }] })]),
  );

  expect(getWeights(applyAllChanges(performed, buildWorkout()))).toEqual([65, 65, 65, 40]);
});

it('plans a swapped-in exercise at one weight if the planned one had one', () => {
  const swapped = swapExercise(session, 'A', replacement, KG_GYM, createTestId);

  expect(getWeights(applyAllChanges(pressDone(editSet(swapped, 'A3', 'weight', 70))))).toEqual([
    70, 70, 70,
  ]);
});

it('selects a heavier working weight whatever happened in the drop set', () => {
  const dropPlan = buildWorkout([buildEntry('A', { sets: [{}, { weight: 40, isDrop: true }] })]);
  const sets = [{ weight: 65 }, { weight: 45, reps: 5, isDrop: true }];

  const changes = getPlanChanges(
    dropPlan,
    pressDone(buildSession([buildEntry('A', { sets })])),
    'kg',
  );

  expect(changes.filter((change) => change.isSelectedByDefault)).toMatchObject([
    { id: 'weight/A' },
  ]);
});
