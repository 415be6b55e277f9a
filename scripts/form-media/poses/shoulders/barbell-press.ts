import type { Equipment } from '../../equipment/build-equipment';
import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { SEATED_WITH_BACKREST } from '../../presets/benches';
import { SEATED_ON_FLOOR } from '../../presets/floor';
import { BAR_ON_BACK, LIGHT_BARBELL, SMITH_MACHINE } from '../../presets/implements';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';
import { createStance, STANDING } from '../../presets/standing';

const PIN_HEIGHT = 158;

const BARBELL_PRESS = compose(LIGHT_BARBELL, {
  view: 'front-quarter',
  base: { arms: { grip: 'pronated', distalAngle: 180 } },
  start: { arms: { onTorso: [12, 52, 30] } },
  end: { arms: { reach: { angle: 179, halfWidth: 30 }, shrug: 2.5 } },
});

export const KNEE_DIP: Illustration = {
  start: createStance({ hipX: -10, kneeFlexion: 60, torsoPitch: 2 }),
};

const PRESS = compose(STANDING, BARBELL_PRESS, { view: { yaw: 58, pitch: 8 } });

const LOG: Equipment[] = [
  { type: 'roller', at: 'hand', radius: 11, width: 128 },
  { type: 'roller', at: 'hand', radius: 2.5, width: 172 },
];

export const POSES: PoseSet = {
  'overhead-press': compose(STANDING, BARBELL_PRESS, { view: 'front', framing: 'upperBody' }),
  'seated-barbell-overhead-press': compose(reverseFrames(PRESS), SEATED_WITH_BACKREST, {
    thumbnail: 'start',
  }),
  'push-press': compose(PRESS, KNEE_DIP, { view: 'front-quarter' }),
  'behind-the-neck-press': compose(PRESS, {
    view: { yaw: -60, pitch: 8 },
    framing: 'upperBody',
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
    framing: 'upperBody',
    start: { arms: { onTorso: [12, 52, 38] } },
    end: { neckFlexion: 6, arms: { onTorso: [-11, 62, 38], shrug: 0 } },
  }),
  'overhead-pin-press': compose(PRESS, {
    view: { yaw: 66, pitch: 8 },
    supports: [
      { type: 'post', top: [-26, 216, 50], side: 'both' },
      createBeam([-26, 216, -50], [-26, 216, 50]),
      mirrorItem(createBar([-26, PIN_HEIGHT, 50], [30, PIN_HEIGHT, 50])),
      mirrorItem(createBeam([-26, PIN_HEIGHT - 26, 50], [18, PIN_HEIGHT - 3, 50])),
    ],
    start: { arms: { target: [11, PIN_HEIGHT + 3.3, 30] } },
  }),
  'log-press': compose(PRESS, KNEE_DIP, {
    equipment: LOG,
    base: { arms: { grip: 'neutral' } },
    start: { torsoPitch: -6, neckFlexion: -24, arms: { onTorso: [24, 50, 27], distalAngle: 210 } },
    end: { arms: { reach: { angle: 179, halfWidth: 27 } } },
  }),
  'smith-machine-shoulder-press': compose(PRESS, SEATED_WITH_BACKREST, SMITH_MACHINE, {
    view: { yaw: 64, pitch: 8 },
    thumbnail: 'start',
    start: { arms: { target: [7, 166, 31], shrug: 2.5 } },
    end: { arms: { target: [7, 112, 31], shrug: 0 } },
  }),
};
