import { KG_GYM } from '@test/builders';

import { getPlates, switchUnit, togglePlate } from './gym-defaults';
import { convertFromKg } from './units';

it('switches the default bar with the unit', () => {
  expect(convertFromKg(switchUnit(KG_GYM, 'lb').barKg, 'lb')).toBe(45);
});

it('switches the default plates with the unit', () => {
  expect(getPlates(switchUnit(KG_GYM, 'lb'))).toEqual([45, 35, 25, 10, 5, 2.5]);
});

it('leaves a customized bar and plate set alone', () => {
  const stats = { ...togglePlate(KG_GYM, 0.5), barKg: 15 };

  expect(switchUnit(stats, 'lb')).toEqual({ ...stats, unit: 'lb' });
});

it('changes nothing when switching to pounds and back', () => {
  expect(switchUnit(switchUnit(KG_GYM, 'lb'), 'kg')).toEqual(KG_GYM);
});
