import type { PoseSet } from '../../illustration';

export const POSES: PoseSet = {
  'ring-biceps-curl': {
    rules: ['straightBody'],
    supports: [{ type: 'ring', anchor: [20, 215, 20], side: 'both' }],
    base: {
      anchor: 'ankles',
      position: [-7.5, 7.4],
      legs: { target: [0, 0, 10] },
      arms: { grip: 'supinated', jointDirection: [1, -0.6, 0] },
    },
    start: { torsoPitch: -42, arms: { target: [-52.4, 150.8, 20] } },
    end: { torsoPitch: -27, arms: { target: [-58, 158, 18] } },
  },
};
