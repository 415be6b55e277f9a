import { ARMS_CROSSED_HIGH, PLATE_ON_CHEST } from './crunch';
import { ARM_OVERHEAD_ON_FLOOR, SUPINE } from './lying-leg-raise';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { SUPINE_ON_DECLINE } from '../../presets/benches';
import { createGluteHamDeveloper } from '../../presets/leg-machines';
import { createBeam } from '../../presets/parts';

const SIT_UP: Illustration = {
  base: { arms: ARMS_CROSSED_HIGH },
  end: { torsoPitch: -30, spineFlexion: 30, neckFlexion: 4 },
};

const GHD_SIT_UP: Illustration = {
  view: { yaw: 10, pitch: 12 },
  thumbnail: 'start',
  supports: createGluteHamDeveloper([19, 78], [77, 99]),
  base: { arms: { hand: 'open' }, legs: { target: [83, 98, 10], plantarFlexion: 0 } },
  start: { position: [-1, 102], torsoPitch: -84, spineFlexion: -10, arms: { angles: [[188, 4]] } },
  end: {
    position: [-3.6, 102],
    torsoPitch: 8,
    spineFlexion: 34,
    neckFlexion: -14,
    arms: { reach: { angle: 68, halfWidth: 14 }, grip: 'pronated' },
  },
};

export const POSES: PoseSet = {
  'sit-up': compose(SUPINE, SIT_UP),
  'weighted-sit-up': compose(SUPINE, SIT_UP, PLATE_ON_CHEST, {
    view: { yaw: 20, pitch: 18 },
    supports: [
      { type: 'roller', at: [62, 13] },
      createBeam([62, 13, -24], [62, 2.5, -24], [84, 2.5, -24]),
    ],
  }),
  'decline-sit-up': compose(SUPINE_ON_DECLINE, SIT_UP, { view: { yaw: 14, pitch: 14 } }),
  'butterfly-sit-up': compose(SUPINE, {
    view: { yaw: 42, pitch: 30 },
    base: {
      legs: { target: [42, 7, 6], plantarFlexion: 30, toeOut: -40, jointDirection: [0, 0.35, 1] },
    },
    start: { arms: ARM_OVERHEAD_ON_FLOOR },
    end: {
      torsoPitch: 8,
      spineFlexion: 34,
      arms: { reach: { angle: 46, halfWidth: 10 }, hand: 'open', grip: 'pronated', protraction: 3 },
    },
  }),
  'ghd-sit-up': GHD_SIT_UP,
};
