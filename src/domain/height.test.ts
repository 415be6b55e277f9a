import { formatHeight } from './height';

it('carries twelve rounded inches into a foot', () => {
  expect(formatHeight(182, 'lb')).toBe('6 ft 0 in');
});
