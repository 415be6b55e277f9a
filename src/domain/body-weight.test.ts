import { createWeighInSchema } from './body-weight';
import { convertToKg } from './weights/units';

const TODAY = '2027-01-11';

it('stores a weigh-in in kilograms', () => {
  expect(createWeighInSchema('lb', TODAY).parse({ date: TODAY, weightText: '176,4' })).toEqual({
    date: TODAY,
    weightKg: convertToKg(176.4, 'lb'),
  });
});

it.each([
  ['2027-01-12', '80', 'Pick today or an earlier day.'],
  [TODAY, '19.9', 'Enter 20 to 400 kg.'],
])('refuses %s with %s kg', (date, weightText, expectedMessage) => {
  const { error } = createWeighInSchema('kg', TODAY).safeParse({ date, weightText });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
