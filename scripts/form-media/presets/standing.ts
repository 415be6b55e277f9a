import { toRadians } from '../geometry/vector';
import { compose, type Illustration } from '../illustration';
import { DIMENSIONS } from '../rig/dimensions';
import type { Pose } from '../rig/pose';

/** Returns a stance with the mid-foot at x = 0, and the hip as high as `kneeFlexion` allows. */
export function createStance({
  hipX,
  kneeFlexion,
  torsoPitch,
}: Record<'hipX' | 'kneeFlexion' | 'torsoPitch', number>): Pose {
  const legLength = (DIMENSIONS.thigh + DIMENSIONS.shin) * Math.cos(toRadians(kneeFlexion / 2));
  const hipHeight =
    DIMENSIONS.ankleHeight +
    Math.sqrt(Math.max(0, legLength ** 2 - (hipX + DIMENSIONS.ankleToMidFoot) ** 2));
  return {
    anchor: 'hip',
    position: [hipX, hipHeight],
    torsoPitch,
    neckFlexion: -torsoPitch / 5,
    legs: { target: [0, 0] },
  };
}

export const STANDING: Illustration = { base: { position: [-4, 94.2], legs: { target: [0, 0] } } };

export const HINGED: Illustration = {
  base: createStance({ hipX: -35, kneeFlexion: 38, torsoPitch: 65 }),
};

/** Right foot forward. */
export const SPLIT_STANCE: Illustration = {
  base: {
    position: [-2, 90],
    rightLeg: { target: [28, 0] },
    leftLeg: { target: [-34, 0], heelRaise: 25 },
  },
};

/** Left foot forward, so that the legs do not overlap in a front-quarter view. */
export const LEFT_SPLIT_STANCE = compose(SPLIT_STANCE, {
  base: {
    rightLeg: SPLIT_STANCE.base?.leftLeg,
    leftLeg: { ...SPLIT_STANCE.base?.rightLeg, heelRaise: 0 },
  },
});

/** Left foot forward. */
const STRIDE: Pose = {
  position: [-4, 90.5],
  torsoPitch: 2,
  leftLeg: { target: [27, 0, -10], toeOut: 4 },
  rightLeg: { target: [-34, 0, 10], heelRaise: 34 },
};

export const CARRY = compose(STANDING, { view: { yaw: 40, pitch: 8 }, end: STRIDE });
