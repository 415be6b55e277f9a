import { ARM_OVERHEAD_ON_FLOOR, SUPINE, SUPINE_VIEW } from './lying-leg-raise';
import { compose, type PoseSet } from '../../illustration';
import { PARALLETTE_HEIGHT, PARALLETTES } from '../../presets/accessories';
import { LEG_HOVERING, LEG_ON_FLOOR } from '../../presets/legs';
import type { Pose } from '../../rig/pose';

const FROM_OUTSTRETCHED = compose(SUPINE, {
  view: { yaw: 8, pitch: 20 },
  start: { arms: ARM_OVERHEAD_ON_FLOOR, legs: LEG_ON_FLOOR },
});

const HOLLOW_BODY: Pose = {
  torsoPitch: -94,
  spineFlexion: 32,
  neckFlexion: 26,
  arms: { angles: [[188, 8]], space: 'torso', hand: 'open' },
  legs: { angles: [14], space: 'torso', plantarFlexion: 50 },
};

export const POSES: PoseSet = {
  'v-up': compose(FROM_OUTSTRETCHED, {
    end: {
      torsoPitch: -56,
      spineFlexion: 30,
      neckFlexion: 0,
      arms: { reach: { angle: 112, halfWidth: 15 }, hand: 'open', protraction: 3 },
      legs: { angles: [146], plantarFlexion: 35 },
    },
  }),
  'hollow-body-hold': compose(FROM_OUTSTRETCHED, { end: HOLLOW_BODY }),
  'hollow-rock': compose(SUPINE, {
    base: HOLLOW_BODY,
    start: { position: [0, 18.5], torsoPitch: -109 },
    end: { position: [4, 11], torsoPitch: -80 },
  }),
  'v-sit-hold': compose(SUPINE, {
    base: { torsoPitch: -40, neckFlexion: 20, arms: { angles: [[94, 2]], hand: 'open' } },
    start: { legs: { angles: [132, 58] } },
    end: { legs: { angles: [136], plantarFlexion: 40 } },
  }),
  'seated-knee-tuck': {
    view: SUPINE_VIEW,
    base: {
      position: [0, 11.5],
      spineFlexion: 14,
      neckFlexion: 14,
      arms: { target: [-36, 0, 26], hand: 'flat', jointDirection: [-1, 0, 0.2] },
    },
    start: { torsoPitch: -56, legs: LEG_HOVERING },
    end: { torsoPitch: -36, legs: { angles: [158, 62], plantarFlexion: 35 } },
  },
  'l-sit': {
    view: { yaw: 34, pitch: 10 },
    supports: PARALLETTES,
    base: {
      anchor: 'shoulders',
      position: [1, PARALLETTE_HEIGHT + 65],
      arms: { target: [0, PARALLETTE_HEIGHT, 27], shrug: -2 },
    },
    start: { torsoPitch: 4, legs: { target: [52, 0, 10] } },
    end: {
      torsoPitch: 4,
      spineFlexion: 14,
      neckFlexion: -12,
      legs: { angles: [91], plantarFlexion: 45 },
    },
  },
};
