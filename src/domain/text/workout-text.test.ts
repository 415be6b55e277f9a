import { buildEntry, buildSession, pressDone } from '@test/builders';

import { formatStepCount } from './workout-text';
import { getCompletedSteps } from '../logging/steps';

it.each([
  [0, '0 sets'],
  [1, '1 warmup'],
  [3, '2 sets and 1 warmup'],
])('describes %d completed steps as %p', (stepCount, expectedText) => {
  const session = pressDone(buildSession([buildEntry('A', { warmupSets: 1 })]), stepCount);

  expect(formatStepCount(getCompletedSteps(session))).toBe(expectedText);
});
