import { buildExercise } from '@test/builders';

import { EMPTY_FILTER, filterExercises, sortForBrowsing } from './exercise-filter';

const exercises = [
  buildExercise('A', { isCustom: false, equipment: 'cable' }),
  buildExercise('B', { isCustom: false }),
  buildExercise('C', { isCustom: false, primaryMuscles: ['lats'] }),
  buildExercise('D'),
];

it.each([
  [{ equipment: 'cable' }, 'A'],
  [{ scope: 'recent' }, 'B'],
  [{ muscle: 'lats' }, 'C'],
  [{ scope: 'mine' }, 'D'],
] as const)('filters by %o', (filter, id) => {
  expect(filterExercises(exercises, { ...EMPTY_FILTER, ...filter }, ['B'])).toMatchObject([{ id }]);
});

it('lists the preferred muscle first, then recent and custom exercises', () => {
  expect(sortForBrowsing(exercises, ['B'], 'lats').map(({ id }) => id)).toEqual([
    'C',
    'B',
    'D',
    'A',
  ]);
});
