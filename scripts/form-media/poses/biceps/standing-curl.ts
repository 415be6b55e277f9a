import { createNarrowCurl, STANDING_CURL } from './barbell-curl';
import { compose, type PoseSet } from '../../illustration';
import { DUMBBELLS } from '../../presets/implements';
import type { ArmPose } from '../../rig/pose';
import { NEUTRAL_GRIP } from '../chest/arm-poses';

const HANGING_ARM: ArmPose = {
  angles: [
    [3, 8],
    [8, 10],
  ],
  grip: 'neutral',
};

const ALTERNATING_CURL = compose(STANDING_CURL, DUMBBELLS, {
  thumbnail: 'end',
  base: { leftArm: HANGING_ARM },
  start: { arms: HANGING_ARM },
});

const BAND_CURL = compose(STANDING_CURL, {
  equipment: [{ type: 'band', points: [[2, 1], [2, 1, 21], 'hand'], side: 'both' }],
});

export const POSES: PoseSet = {
  'alternating-dumbbell-curl': compose(ALTERNATING_CURL, { view: { yaw: 58, pitch: 8 } }),
  'cross-body-hammer-curl': compose(ALTERNATING_CURL, {
    view: { yaw: 62, pitch: 8 },
    rules: [],
    end: {
      arms: {
        angles: [
          [24, -4],
          [150, -48],
        ],
        thumbDirection: [-0.2, 1, 0.8],
      },
    },
  }),
  'zottman-curl': compose(STANDING_CURL, DUMBBELLS, {
    end: {
      arms: {
        angles: [
          [13, 6],
          [124, 6],
        ],
        grip: 'pronated',
        wristFlexion: 15,
      },
    },
  }),
  'waiter-curl': compose(STANDING_CURL, {
    view: { yaw: 36, pitch: 6 },
    equipment: [{ type: 'dumbbell', at: { landmark: 'hand', offset: [1, -7] }, axis: [0, 1] }],
    base: { arms: { hand: 'open' } },
    start: {
      arms: {
        angles: [
          [8, -3],
          [62, -22],
        ],
        wristFlexion: 25,
      },
    },
    end: {
      arms: {
        angles: [
          [16, -3],
          [138, -22],
        ],
        wristFlexion: -45,
      },
    },
  }),
  'kettlebell-curl': compose(createNarrowCurl(16), NEUTRAL_GRIP, {
    equipment: [{ type: 'kettlebell', at: { landmark: 'hand', offset: [0, 4] }, axis: [0.15, -1] }],
  }),
  'band-biceps-curl': compose(BAND_CURL, { supports: [{ type: 'handles', length: 14 }] }),
  'band-hammer-curl': compose(BAND_CURL, NEUTRAL_GRIP, {
    supports: [
      {
        type: 'band',
        points: [
          'hand',
          { landmark: 'hand', offset: [4, 7, -4] },
          { landmark: 'hand', offset: [6, 9], z: 0 },
        ],
        side: 'both',
      },
    ],
  }),
};
