import { compose, type PoseSet } from '../../illustration';
import { DUMBBELLS } from '../../presets/implements';
import { SPLIT_STANCE, SUPINE_ON_BENCH } from '../../presets/positions';

export const POSES: PoseSet = {
  'cable-fly': compose(SPLIT_STANCE, {
    view: 'front',
    thumbnail: 'start',
    equipment: [{ type: 'cable', pulley: [-30, 160, 92], side: 'both' }],
    base: { torsoPitch: 12 },
    start: {
      arms: {
        angles: [
          [0, 78],
          [80, 55],
        ],
        thumbDirection: [0, 1, 0],
      },
    },
    end: {
      arms: {
        angles: [
          [52, 8],
          [68, -32],
        ],
      },
    },
  }),
  'dumbbell-fly': compose(SUPINE_ON_BENCH, DUMBBELLS, {
    view: { yaw: 72, pitch: 48 },
    base: { arms: { thumbDirection: [-1, 0, 0] } },
    start: {
      arms: {
        angles: [
          [180, 4],
          [180, -18],
        ],
      },
    },
    end: {
      arms: {
        angles: [
          [180, 92],
          [180, 62],
        ],
      },
    },
  }),
};
