import type { PoseSet } from '../../illustration';
import { createStance } from '../../presets/standing';
import type { Pose } from '../../rig/pose';

const COUNTERMOVEMENT: Pose = {
  ...createStance({ hipX: -26, kneeFlexion: 88, torsoPitch: 44 }),
  arms: {
    angles: [
      [-62, 8],
      [-52, 6],
    ],
  },
};

export const POSES: PoseSet = {
  'jump-squat': {
    start: COUNTERMOVEMENT,
    end: {
      position: [-4, 128],
      arms: { angles: [[55, 8], 130] },
      legs: {
        angles: [
          [3, 3],
          [-5, 3],
        ],
        plantarFlexion: 45,
      },
    },
  },
  'box-jump': {
    supports: [{ type: 'box', fromX: 50, toX: 104, height: 50 }],
    start: COUNTERMOVEMENT,
    end: {
      position: [52, 114],
      torsoPitch: 34,
      neckFlexion: -14,
      arms: { angles: [62, 100] },
      legs: { target: [76, 50, 15] },
    },
  },
};
