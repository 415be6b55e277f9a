import { compose, type Illustration } from '../illustration';
import type { Pose } from '../rig/pose';

export const REAR_FOOT_X = -96;

export const SQUAT: Illustration = {
  base: { legs: { target: [0, 0, 20], toeOut: 20, jointDirection: [1, 0.4, 0.45] } },
  start: { position: [-1, 93.6], torsoPitch: 10, neckFlexion: -8 },
  end: { position: [-23, 39], torsoPitch: 35, neckFlexion: -18 },
};

export const UPRIGHT_SQUAT = compose(SQUAT, {
  start: { position: [-6, 93.8], torsoPitch: 0, neckFlexion: -6 },
  end: { position: [-23, 39], torsoPitch: 19, neckFlexion: -14 },
});

/** The right foot is forward, at x = 0. */
export const LUNGE_BOTTOM: Pose = {
  position: [-43, 53],
  torsoPitch: 7,
  rightLeg: { target: [0, 0], toeOut: 0 },
  leftLeg: { target: [REAR_FOOT_X, 0], heelRaise: 65 },
};
