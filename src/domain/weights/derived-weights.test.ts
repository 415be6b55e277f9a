import { BARBELL, buildExercise, KG_GYM, LB_GYM } from '@test/builders';

import { addToWeightKg, getDropKg, getWarmupKg } from './derived-weights';
import { convertFromKg, convertToKg } from './units';

const barbell = buildExercise('A', BARBELL);

it('makes 220 lb + 5 equal to a typed 225', () => {
  expect(addToWeightKg(convertToKg(220, 'lb'), 5, 'lb')).toBe(convertToKg(225, 'lb'));
});

it.each([
  ['kg', 61.23],
  ['lb', 135],
] as const)('shows 135 lb in %s as %d', (unit, expectedWeight) => {
  expect(convertFromKg(convertToKg(135, 'lb'), unit)).toBe(expectedWeight);
});

it('rounds a warmup half up in pounds', () => {
  expect(getWarmupKg(barbell, convertToKg(185, 'lb'), LB_GYM)).toBe(convertToKg(95, 'lb'));
});

it('keeps a warmup at or above the bar', () => {
  expect(getWarmupKg(barbell, 30, KG_GYM)).toBe(20);
});

it.each([
  [26, 20],
  [5, 2.5],
  [0, 0],
])('drops from %d kg to %d kg', (weight, expectedWeight) => {
  expect(getDropKg(buildExercise('A'), weight, KG_GYM)).toBe(expectedWeight);
});

it('adds assistance for the drop set of an assisted exercise', () => {
  expect(getDropKg(buildExercise('A', { usesAssistance: true }), 25, KG_GYM)).toBe(30);
});

it('keeps a drop set at or above the bar', () => {
  expect(getDropKg(barbell, 22.5, KG_GYM)).toBe(20);
});

it('does not round a very light warmup down to nothing', () => {
  expect(getWarmupKg(buildExercise('A'), 2, KG_GYM)).toBe(1);
});
