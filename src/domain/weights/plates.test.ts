import { KG_GYM, LB_GYM } from '@test/builders';

import { calculateBarLoad, findNextLoadableKg } from './plates';
import { convertToKg } from './units';

it('loads 100 kg as 25 + 15 per side', () => {
  expect(calculateBarLoad(100, KG_GYM)).toMatchObject({ status: 'exact', platesPerSide: [25, 15] });
});

it('loads 230 lb exactly with the pound plates', () => {
  expect(calculateBarLoad(convertToKg(230, 'lb'), LB_GYM)).toMatchObject({
    status: 'exact',
    platesPerSide: [45, 45, 2.5],
  });
});

it.each([15, 20])('loads only the bar for %d kg', (weight) => {
  expect(calculateBarLoad(weight, KG_GYM).status).toBe('barOnly');
});

it('falls short of 101 kg at 100 kg', () => {
  expect(calculateBarLoad(101, KG_GYM)).toMatchObject({ status: 'inexact', loadedKg: 100 });
});

it('finds 102.5 kg as the next loadable weight above 101 kg', () => {
  expect(findNextLoadableKg(101, KG_GYM)).toBe(102.5);
});
