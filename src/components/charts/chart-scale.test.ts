import { getAxisRange } from './chart-scale';

it.each([
  ['a flat line', [80, 80], { min: 79, middle: 80, max: 81 }],
  ['decimals', [79.4, 82.6], { min: 79, middle: 81, max: 83 }],
  ['zero', [0], { min: 0, middle: 1, max: 2 }],
])('encloses %s', (_name, values, expectedRange) => {
  expect(getAxisRange(values)).toEqual(expectedRange);
});
