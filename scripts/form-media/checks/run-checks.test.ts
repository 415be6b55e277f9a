import { compose, type Illustration } from '../illustration';
import { SUPINE_ON_BENCH } from '../presets/benches';
import { BARBELL } from '../presets/implements';
import { STANDING } from '../presets/standing';
import { buildScenePair } from '../scene';
import { formatFailure } from './measurement';
import { checkPoses } from './run-checks';

// Jest does not transform d3-shape's .mjs build, and the checks need no smoothed profiles.
jest.mock('../geometry/spline', () => ({ sampleSpline: (values: number[]): number[] => values }));

const ARM_RAISE: Illustration = {
  start: { arms: { angles: [100] } },
  end: { arms: { angles: [170] } },
};

function getFailureText(...layers: Illustration[]): string {
  const illustration = compose(ARM_RAISE, ...layers);
  return checkPoses(illustration, buildScenePair(illustration)).map(formatFailure).join('\n');
}

it('accepts a valid pair', () => {
  expect(getFailureText(STANDING, BARBELL)).toBe('');
});

it('names the frame, check and measured value of an unreachable target', () => {
  const text = getFailureText(STANDING, { end: { rightArm: { fromRoot: [70, 0] } } });

  expect(text).toBe('[end] reach: right arm distance to target is 6.0 cm, expected at most 1');
});

it('rejects a bar inside the torso', () => {
  const text = getFailureText(STANDING, BARBELL, { end: { arms: { onTorso: [2, 18] } } });

  expect(text).toContain('[end] barClearance');
});

it('rejects a body above its bench', () => {
  expect(getFailureText(SUPINE_ON_BENCH, { base: { position: [0, 62] } })).toContain('padContact');
});

it('rejects a planted foot with nothing under it', () => {
  expect(getFailureText(STANDING, { end: { rightLeg: { target: [30, 40] } } })).toContain(
    '[end] support',
  );
});

it('rejects a pair without motion', () => {
  expect(getFailureText(STANDING, { end: ARM_RAISE.start })).toContain('[both] motion');
});
