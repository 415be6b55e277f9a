import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BARBELL } from '../../presets/implements';
import { SUPINE_ON_FLOOR } from '../../presets/positions';
import type { Pose } from '../../rig/pose';
import { HANDS_AT_CHEST } from '../quads/lower-body-presets';

/** Returns a supine torso that rises `incline` degrees from the shoulders, with the head on the floor. */
export function createBridge(incline: number): Pose {
  return {
    anchor: 'shoulders',
    position: [-50, 12],
    torsoPitch: -90 - incline,
    neckFlexion: incline * 1.5 - 13,
  };
}

const GLUTE_BRIDGE: Illustration = compose(SUPINE_ON_FLOOR, {
  base: { legs: { target: [47, 0] } },
  end: createBridge(26),
});

export const POSES: PoseSet = {
  'glute-bridge': GLUTE_BRIDGE,
  'barbell-glute-bridge': compose(GLUTE_BRIDGE, BARBELL, {
    base: { arms: { grip: 'pronated', jointDirection: [0, -0.3, 1] } },
    start: { arms: { onTorso: [11, 6, 36] } },
    end: { arms: { onTorso: [11.6, 1, 36] } },
  }),
  'single-leg-glute-bridge': compose(GLUTE_BRIDGE, {
    highlightedSide: 'right',
    start: { leftLeg: { angles: [128] } },
    end: { leftLeg: { angles: [118] } },
  }),
  'frog-pump': compose(GLUTE_BRIDGE, {
    view: { yaw: 16, pitch: 30 },
    base: {
      ...HANDS_AT_CHEST.base,
      legs: { target: [44, 8, 8], plantarFlexion: 5, jointDirection: [0, 0.7, 1] },
    },
  }),
};
