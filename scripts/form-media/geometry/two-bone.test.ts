import { solveTwoBone } from './two-bone';
import { getDistance, ORIGIN, X_AXIS } from './vector';

it('keeps both bone lengths when it reaches a target', () => {
  const { root, joint, end } = solveTwoBone(ORIGIN, [10, -40, 15], [30, 40], X_AXIS);

  expect(getDistance(root, joint)).toBeCloseTo(30);
  expect(getDistance(joint, end)).toBeCloseTo(40);
});

it('bends the joint toward the pole', () => {
  const { joint } = solveTwoBone(ORIGIN, [0, -50, 0], [30, 40], X_AXIS);

  expect(getDistance(joint, [24, -18, 0])).toBeCloseTo(0);
});

it('reports the remaining distance to an unreachable target', () => {
  const { reachError } = solveTwoBone(ORIGIN, [0, -75, 0], [30, 40], X_AXIS);

  expect(reachError).toBeCloseTo(5);
});
