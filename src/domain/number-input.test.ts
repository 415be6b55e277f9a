import { KG_GYM } from '@test/builders';

import {
  appendCharacter,
  createWeightRange,
  getSetFieldRange,
  parseNumber,
  stepNumber,
} from './number-input';

const weightRange = getSetFieldRange('weight', KG_GYM);

it.each(['62.5', '62,5', ' 62.50 ', '062.5'])('reads %p as 62.5', (text) => {
  expect(parseNumber(text, weightRange).value).toBe(62.5);
});

it.each(['', '.', '-5', '1000.01', '1e2', 'ten'])('names the range for %p', (text) => {
  expect(parseNumber(text, weightRange).error).toBe('Enter 0 to 1000 kg.');
});

it('refuses the ambiguous "1,000"', () => {
  expect(parseNumber('1,000', weightRange).error).toBe('Use at most two decimals.');
});

it('refuses half a rep', () => {
  expect(parseNumber('7.5', getSetFieldRange('reps', KG_GYM)).error).toBe('Enter a whole number.');
});

it('rounds a limit in pounds inward', () => {
  expect(createWeightRange(20, 400, 1, 'lb')).toMatchObject({ min: 44.1, max: 881.84 });
});

it('does not step below the minimum', () => {
  expect(stepNumber(1, -1, weightRange)).toBe(0);
});

it.each([
  ['', '.', '0.'],
  ['0', '5', '5'],
  ['2.5', '.', '2.5'],
  ['1.25', '5', '1.25'],
])('appends to %p the key %p giving %p', (text, key, expectedText) => {
  expect(appendCharacter(text, key)).toBe(expectedText);
});
