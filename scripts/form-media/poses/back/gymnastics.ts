import { getHangHeight } from './pull-up';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANGING, PULL_UP_BAR_HEIGHT } from '../../presets/calisthenics';
import { TUCKED_LEGS } from '../../presets/legs';
import { createBeam } from '../../presets/parts';

const RING_HEIGHT = 196;
const LOW_RING_HEIGHT = 140;
const GRIP_HALF_WIDTH = 26;

function createRingHang(ringHeight: number, strapLength: number): Illustration {
  const anchorHeight = ringHeight + strapLength;
  return compose(HANGING, {
    view: 'back-quarter',
    supports: [
      { type: 'ring', anchor: [0, anchorHeight, GRIP_HALF_WIDTH + 4], side: 'both' },
      createBeam([0, anchorHeight, -44], [0, anchorHeight, 44]),
    ],
    base: {
      position: [0, getHangHeight(GRIP_HALF_WIDTH, 3, ringHeight)],
      arms: { target: [0, ringHeight, GRIP_HALF_WIDTH] },
      legs: { angles: [4, -75] },
    },
  });
}

const BAR_HANG = compose(HANGING, {
  view: { yaw: -14 },
  base: {
    position: [0, getHangHeight(GRIP_HALF_WIDTH)],
    arms: { target: [0, PULL_UP_BAR_HEIGHT, GRIP_HALF_WIDTH] },
  },
});

const FRONT_LEVER = compose(BAR_HANG, {
  view: { yaw: 12 },
  rules: ['straightArms'],
  end: {
    position: [-40, PULL_UP_BAR_HEIGHT - 48.5],
    torsoPitch: -90,
    arms: { shrug: 0 },
    legs: { angles: [90], plantarFlexion: 60 },
  },
});

export const POSES: PoseSet = {
  'ring-pull-up': compose(createRingHang(RING_HEIGHT, 52), {
    end: {
      position: [-17, RING_HEIGHT - 1],
      torsoPitch: -10,
      arms: { grip: 'neutral', shrug: -1, distalAngle: 170 },
    },
  }),
  'muscle-up': compose(BAR_HANG, {
    view: 'back-quarter',
    start: { legs: { angles: [16] } },
    end: {
      position: [8, PULL_UP_BAR_HEIGHT + 62],
      torsoPitch: 26,
      arms: { shrug: 0 },
      legs: { angles: [8] },
    },
  }),
  'ring-muscle-up': compose(createRingHang(RING_HEIGHT, 100), {
    base: { arms: { grip: 'neutral' } },
    start: { arms: { wristFlexion: 35 } },
    end: {
      position: [5, RING_HEIGHT + 63],
      torsoPitch: 8,
      arms: { shrug: 0 },
      legs: { angles: [6] },
    },
  }),
  'front-lever': FRONT_LEVER,
  'tuck-front-lever': compose(FRONT_LEVER, {
    end: {
      position: [-27, PULL_UP_BAR_HEIGHT - 56.6],
      torsoPitch: -98,
      spineFlexion: 14,
      legs: TUCKED_LEGS,
    },
  }),
  'back-lever': compose(createRingHang(LOW_RING_HEIGHT, 66), {
    view: { yaw: 14, pitch: 12 },
    rules: ['straightArms'],
    base: { arms: { grip: 'neutral', shrug: 0 } },
    start: {
      position: [-4, LOW_RING_HEIGHT - 63.2],
      torsoPitch: -168,
      spineFlexion: 20,
      legs: TUCKED_LEGS,
    },
    end: {
      position: [42, LOW_RING_HEIGHT - 48.8],
      torsoPitch: 90,
      legs: { angles: [-90], plantarFlexion: 60 },
    },
  }),
};
