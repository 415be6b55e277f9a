import {
  buildEntry,
  buildExercise,
  buildFinishedSession,
  createTestId,
  KG_GYM,
} from '@test/builders';

import type { WorkoutEntry } from '../workout';
import {
  addPlannedSet,
  editPlannedSet,
  removePlannedSet,
  replaceExercise,
  toggleDropSet,
} from './entry-editing';
import { createReplacement, createWorkoutEntry } from './prefill';

function describeSets({ sets }: WorkoutEntry) {
  return sets
    .map(({ weight, reps, isDrop }) => `${isDrop ? 'drop ' : ''}${weight}×${reps}`)
    .join(', ');
}

it('carries an edit to the identical sets after it', () => {
  const entry = buildEntry('A', { sets: [{}, {}, { reps: 5 }, {}] });

  expect(
    describeSets(editPlannedSet(entry, { setId: 'A2', field: 'weight', value: 70 }, KG_GYM)),
  ).toBe('60×8, 70×8, 60×5, 70×8');
});

it('prefills a new drop set 20% lighter', () => {
  expect(describeSets(toggleDropSet(buildEntry('A', { sets: 2 }), 'A2', KG_GYM))).toBe(
    '60×8, drop 47.5×8',
  );
});

it('does not make the first set a drop set', () => {
  expect(describeSets(toggleDropSet(buildEntry('A', { sets: 1 }), 'A1', KG_GYM))).toBe('60×8');
});

it('turns a drop set that becomes the first set into a working set', () => {
  const entry = buildEntry('A', { sets: [{}, { weight: 40, isDrop: true }] });

  expect(describeSets(removePlannedSet(entry, 'A1'))).toBe('40×8');
});

it('refuses a 31st set', () => {
  expect(() => addPlannedSet(buildEntry('A', { sets: 30 }), createTestId)).toThrow(
    'An exercise holds up to 30 sets.',
  );
});

it('keeps the sets when the exercise is replaced', () => {
  const entry = buildEntry('A', {
    sets: [{ reps: 12 }, { weight: 70 }, { weight: 50, isDrop: true }],
  });

  expect(
    replaceExercise(entry, createReplacement(buildExercise('Z'), [], KG_GYM), KG_GYM),
  ).toMatchObject({ exerciseId: 'Z', sets: entry.sets });
});

it('scales the weights when the replacement uses other equipment', () => {
  const replacement = createReplacement(buildExercise('Z', { equipment: 'dumbbell' }), [], KG_GYM);

  expect(
    describeSets(
      replaceExercise(
        buildEntry('A', { sets: [{ reps: 12 }, { weight: 90 }] }),
        replacement,
        KG_GYM,
      ),
    ),
  ).toBe('10×12, 15×8');
});

it('prefills a new entry from its last session', () => {
  const history = [
    buildFinishedSession([
      buildEntry('A', { warmupSets: 1, sets: [{ weight: 80 }, { isDrop: true }] }),
    ]),
    buildFinishedSession([buildEntry('A')], { daysAgo: 8 }),
  ];

  expect(describeSets(createWorkoutEntry(buildExercise('A'), history, KG_GYM, createTestId))).toBe(
    '80×8, drop 60×8',
  );
});

it('prefills a new barbell entry with the empty bar', () => {
  const exercise = buildExercise('A', { usesBar: true });

  expect(describeSets(createWorkoutEntry(exercise, [], KG_GYM, createTestId))).toBe(
    '20×8, 20×8, 20×8',
  );
});
