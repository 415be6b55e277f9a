import { buildExercise } from '@test/builders';

import { createExerciseDraft, createExerciseDraftSchema } from './custom-exercise';

const schema = createExerciseDraftSchema([buildExercise('A', { name: 'Pull-Up' })]);
const draft = createExerciseDraft('custom', { name: 'Rope Row', primaryMuscles: ['lats'] });

it.each([
  ['  ', 'Enter a name of 1 to 60 characters.'],
  [' pull  úp ', 'An exercise with this name already exists.'],
])('refuses the name %p', (name, expectedMessage) => {
  expect(schema.safeParse({ ...draft, name }).error?.issues[0]?.message).toBe(expectedMessage);
});

it('reads one form step per line', () => {
  expect(schema.parse({ ...draft, formSteps: ' Sit.\r\n\nPull. ' }).formSteps).toEqual([
    'Sit.',
    'Pull.',
  ]);
});

it('removes the characters that the server cannot store', () => {
  expect(schema.parse({ ...draft, name: 'Row\0 💪\uD83D' }).name).toBe('Row 💪');
});
