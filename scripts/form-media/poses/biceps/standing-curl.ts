import { createNarrowCurl } from './barbell-curl';
import { compose, type PoseSet } from '../../illustration';
import { NEUTRAL_GRIP, poseArms } from '../../presets/arms';
import { BAND_UNDER_FEET } from '../../presets/bands';
import { STANDING_CURL } from '../../presets/curls';
import { DUMBBELLS } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import type { ArmPose } from '../../rig/pose';

const HANGING_ARM: ArmPose = {
  angles: [
    [3, 8],
    [8, 10],
  ],
  grip: 'neutral',
};

const ALTERNATING_CURL = compose(STANDING_CURL, DUMBBELLS, {
  base: { leftArm: HANGING_ARM },
  start: { arms: HANGING_ARM },
});

const BAND_CURL = compose(STANDING_CURL, { equipment: [BAND_UNDER_FEET] });

export const POSES: PoseSet = {
  'dumbbell-curl': compose(STANDING_CURL, DUMBBELLS, { view: 'side', framing: 'upperBody' }),
  'hammer-curl': compose(STANDING_CURL, DUMBBELLS, {
    view: 'side',
    framing: 'upperBody',
    base: { arms: { grip: 'neutral' } },
    end: poseArms([13, 6], [125, 6]),
  }),
  'alternating-dumbbell-curl': compose(ALTERNATING_CURL, {
    view: { yaw: 58, pitch: 8 },
    framing: 'upperBody',
  }),
  'cross-body-hammer-curl': compose(ALTERNATING_CURL, {
    view: { yaw: 62, pitch: 8 },
    framing: 'upperBody',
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
    view: { yaw: 22, pitch: 4 },
    framing: 'upperBody',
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
    framing: 'upperBody',
    equipment: [{ type: 'dumbbell', at: locateFromHand(1, -7), axis: [0, 1] }],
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
    framing: 'upperBody',
    equipment: [{ type: 'kettlebell', at: locateFromHand(0, 4), axis: [0.15, -1] }],
  }),
  'band-biceps-curl': compose(BAND_CURL, { supports: [{ type: 'handles', length: 14 }] }),
  'band-hammer-curl': compose(BAND_CURL, NEUTRAL_GRIP, {
    supports: [
      {
        type: 'band',
        points: ['hand', locateFromHand(4, 7, -4), { landmark: 'hand', offset: [6, 9], z: 0 }],
        side: 'both',
      },
    ],
  }),
};
