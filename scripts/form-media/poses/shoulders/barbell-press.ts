import { BARBELL_PRESS } from './overhead-press';
import type { Equipment } from '../../equipment/build-equipment';
import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { BAR_ON_BACK } from '../../presets/implements';
import { createStance, SEATED_WITH_BACKREST, STANDING } from '../../presets/positions';
import { SEATED_ON_FLOOR } from '../back/cable-row';
import { createBeam, createGripBar } from '../back/machine-parts';

export const KNEE_DIP: Illustration = {
  start: createStance({ hipX: -10, kneeFlexion: 60, torsoPitch: 2 }),
};

const PRESS = compose(STANDING, BARBELL_PRESS, { view: { yaw: 58, pitch: 8 } });
const PIN_HEIGHT = 158;

const LOG: Equipment[] = [
  { type: 'handles', length: 20 },
  { type: 'roller', at: 'hand', radius: 12, width: 34 },
  { type: 'roller', at: { landmark: 'hand', z: 52 }, radius: 12, width: 30, side: 'both' },
  { type: 'roller', at: { landmark: 'hand', z: 76 }, radius: 2.5, width: 22, side: 'both' },
  ...[-10, 10].map((x): Equipment => ({
    type: 'roller',
    at: { landmark: 'hand', offset: [x, 0] },
    radius: 2,
    width: 80,
  })),
];

export const POSES: PoseSet = {
  'seated-barbell-overhead-press': compose(reverseFrames(PRESS), SEATED_WITH_BACKREST, {
    thumbnail: 'start',
  }),
  'push-press': compose(PRESS, KNEE_DIP, { view: 'front-quarter' }),
  'behind-the-neck-press': compose(PRESS, {
    view: { yaw: -60, pitch: 8 },
    start: BAR_ON_BACK.base,
    end: { arms: { reach: { angle: 183, halfWidth: 42 } } },
  }),
  'z-press': compose(BARBELL_PRESS, SEATED_ON_FLOOR, {
    base: {
      legs: {
        angles: [
          [88, 12],
          [87, 12],
        ],
      },
    },
  }),
  'bradford-press': compose(PRESS, {
    view: { yaw: -52, pitch: 12 },
    start: { arms: { onTorso: [12, 52, 38] } },
    end: { neckFlexion: 6, arms: { onTorso: [-11, 62, 38], shrug: 0 } },
  }),
  'overhead-pin-press': compose(PRESS, {
    view: { yaw: 66, pitch: 8 },
    supports: [
      { type: 'post', top: [-26, 216, 50], side: 'both' },
      createBeam([-26, 216, -50], [-26, 216, 50]),
      { ...createGripBar([-26, PIN_HEIGHT, 50], [30, PIN_HEIGHT, 50]), side: 'both' },
      { ...createBeam([-26, PIN_HEIGHT - 26, 50], [18, PIN_HEIGHT - 3, 50]), side: 'both' },
    ],
    start: { arms: { target: [11, PIN_HEIGHT + 3.3, 30] } },
  }),
  'log-press': compose(PRESS, KNEE_DIP, {
    equipment: LOG,
    base: { arms: { grip: 'neutral' } },
    start: {
      torsoPitch: -6,
      neckFlexion: -24,
      arms: { onTorso: [24, 50, 27], distalAngle: 210 },
    },
    end: { arms: { reach: { angle: 179, halfWidth: 27 } } },
  }),
  'smith-machine-shoulder-press': compose(PRESS, SEATED_WITH_BACKREST, {
    view: { yaw: 64, pitch: 8 },
    thumbnail: 'start',
    equipment: [{ type: 'smithBar', plateRadius: 16 }],
    rules: ['verticalBarPath'],
    start: { arms: { target: [7, 166, 31], shrug: 2.5 } },
    end: { arms: { target: [7, 112, 31], shrug: 0 } },
  }),
};
