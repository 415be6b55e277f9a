import { getBounds, getVertices } from './geometry/mesh';
import { compose } from './illustration';
import { poseArms } from './presets/arms';
import { PREACHER_CURL } from './presets/curls';
import { SMITH_MACHINE } from './presets/implements';
import { STANDING } from './presets/standing';
import { getFloorCorners } from './render/floor';
import { buildScenePair } from './scene';

// Jest does not transform d3-shape's .mjs build, and these tests need no smoothed profiles.
jest.mock('./geometry/spline', () => ({ sampleSpline: (values: number[]): number[] => values }));

it('keeps the Smith machine taller than the figure when the bar is at the hips', () => {
  const { body, solids } = buildScenePair(compose(STANDING, SMITH_MACHINE)).start;

  expect(getBounds(getVertices(solids)).maximum[1]).toBeGreaterThan(
    getBounds(getVertices(body)).maximum[1] + 10,
  );
});

it('does not tilt the preacher pad when a forearm turns inward', () => {
  const turnedCurl = compose(PREACHER_CURL, { start: { rightArm: poseArms(50, [120, -40]).arms } });

  expect(getVertices(buildScenePair(turnedCurl).start.solids)).toEqual(
    getVertices(buildScenePair(PREACHER_CURL).start.solids),
  );
});

it('extends the floor under a raised leg', () => {
  const pair = buildScenePair(compose(STANDING, { end: { rightLeg: { angles: [90] } } }));

  expect(getBounds(getFloorCorners(pair)).maximum[0]).toBeGreaterThan(
    getBounds(getVertices(pair.end.body)).maximum[0],
  );
});
