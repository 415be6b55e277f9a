import { buildExercise, KG_GYM } from '@test/builders';

import { formatLoad, formatLoadHint, formatPlates } from './set-text';

it.each([
  [0, { equipment: 'bodyweight' }, 'Bodyweight'],
  [10, { equipment: 'bodyweight' }, '+10 kg'],
  [25, { usesAssistance: true }, '25 kg assist'],
  [74.99999, {}, '75 kg'],
] as const)('formats %d kg on %o', (weight, traits, expectedText) => {
  expect(formatLoad([{ weight }], buildExercise('A', traits), 'kg')).toBe(expectedText);
});

it('says that a dumbbell weight is per dumbbell', () => {
  expect(formatLoadHint(20, buildExercise('A', { equipment: 'dumbbell' }), KG_GYM)).toBe(
    'Per dumbbell',
  );
});

it('groups three or more equal plates', () => {
  expect(formatPlates([45, 45, 45, 10, 10])).toBe('3 × 45 + 10 + 10');
});
