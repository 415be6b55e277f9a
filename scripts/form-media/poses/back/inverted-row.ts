import { createGripBar } from './machine-parts';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import type { Pose } from '../../rig/pose';

/** Returns a straight, face-up body on its heels, `lean` degrees back from vertical. */
export function createBackwardLean(lean: number): Pose {
  return {
    anchor: 'ankles',
    position: [0, 8],
    torsoPitch: -lean,
    legs: { angles: [lean], plantarFlexion: 12 },
  };
}

export const RING_ROW: Illustration = {
  view: { yaw: -36, pitch: 2 },
  thumbnail: 'start',
  supports: [{ type: 'ring', anchor: [-32, 190, 27], side: 'both' }],
  start: { ...createBackwardLean(60), arms: { target: [-80, 127, 24], protraction: 2 } },
  end: {
    ...createBackwardLean(39),
    arms: { onTorso: [15, 38, 26], space: 'torso', jointDirection: [-1, -0.5, 0.3] },
  },
};

export const POSES: PoseSet = {
  'ring-row': RING_ROW,
  'inverted-row': compose(RING_ROW, {
    view: { yaw: -24 },
    supports: [
      createGripBar([-91, 95, -52], [-91, 95, 44]),
      { type: 'rack', x: -96, hookHeight: 95 },
    ],
    start: { ...createBackwardLean(74.4), arms: { target: [-91, 95, 30] } },
    end: { ...createBackwardLean(54), arms: { target: [-91, 95, 30] } },
  }),
};
