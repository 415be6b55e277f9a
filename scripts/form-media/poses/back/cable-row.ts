import { compose, type Illustration, type PoseSet } from '../../illustration';
import { SEATED } from '../../presets/benches';
import { SEATED_ON_FLOOR } from '../../presets/floor';
import { createStance } from '../../presets/standing';

const SEATED_ROW: Illustration = {
  view: { yaw: -34, pitch: 8 },
  thumbnail: 'start',
  supports: [
    { type: 'bench', fromX: -36, toX: 30, height: 32 },
    { type: 'footPlate', length: 34 },
    { type: 'post', top: [84, 24] },
  ],
  base: { position: [0, 42.5], legs: { target: [82, 30], footPitch: -62 } },
  start: { torsoPitch: 12, arms: { reach: { angle: 70, halfWidth: 8 }, protraction: 3 } },
  end: {
    torsoPitch: -6,
    arms: { onTorso: [18, 24, 10], jointDirection: [-1, -0.3, 0.5], protraction: -2 },
  },
};

const ROW_CABLE = { type: 'cable', pulley: [108, 62] } as const;

/** The seated row's view and arm movement, without its position and supports. */
export const HORIZONTAL_ROW: Illustration = {
  view: SEATED_ROW.view,
  thumbnail: 'start',
  start: { arms: SEATED_ROW.start?.arms },
  end: { arms: SEATED_ROW.end?.arms },
};

export const POSES: PoseSet = {
  'seated-cable-row': compose(SEATED_ROW, { equipment: [{ type: 'cable', pulley: [108, 62] }] }),
  'wide-grip-seated-cable-row': compose(SEATED_ROW, {
    view: { yaw: -60, pitch: 26 },
    equipment: [{ ...ROW_CABLE, attachment: 'latBar' }],
    base: { arms: { grip: 'pronated' } },
    start: { arms: { reach: { angle: 74, halfWidth: 38 } } },
    end: { arms: { onTorso: [17, 35, 38], jointDirection: [-1, -0.3, 0.8] } },
  }),
  'underhand-seated-cable-row': compose(SEATED_ROW, {
    view: { yaw: -24, pitch: 26 },
    equipment: [{ ...ROW_CABLE, attachment: 'bar' }],
    base: { arms: { grip: 'supinated' } },
    start: { torsoPitch: 4, arms: { reach: { angle: 74, halfWidth: 21 } } },
    end: { arms: { onTorso: [15, 20, 21], jointDirection: [-1, -0.3, 0.15] } },
  }),
  'single-arm-cable-row': compose(SEATED_ROW, {
    equipment: [{ ...ROW_CABLE, side: 'right' }],
    base: { leftArm: { target: [28, 63, -16], hand: 'open', protraction: 0 } },
    start: { spineTwist: -14 },
    end: { rightArm: { onTorso: [10, 22, 22] } },
  }),
  'standing-cable-row': compose(HORIZONTAL_ROW, {
    equipment: [{ type: 'cable', pulley: [98, 100] }],
    base: createStance({ hipX: -22, kneeFlexion: 54, torsoPitch: 14 }),
  }),
  'high-cable-row': compose(SEATED, HORIZONTAL_ROW, {
    equipment: [{ type: 'cable', pulley: [116, 180] }],
    start: { torsoPitch: 4, arms: { reach: { angle: 124, halfWidth: 8 } } },
    end: { torsoPitch: -12, arms: { onTorso: [21, 35, 9], jointDirection: [-0.6, -1, 0.7] } },
  }),
  'bent-over-cable-row': {
    view: { yaw: -18, pitch: 8 },
    thumbnail: 'start',
    equipment: [{ type: 'cable', pulley: [88, 14], attachment: 'bar' }],
    base: {
      ...createStance({ hipX: -33, kneeFlexion: 40, torsoPitch: 55 }),
      arms: { grip: 'pronated' },
    },
    start: { arms: { reach: { angle: 36, halfWidth: 23 }, protraction: 3 } },
    end: { arms: { onTorso: [16, 19, 23], protraction: -2 } },
  },
  'seated-band-row': compose(SEATED_ON_FLOOR, HORIZONTAL_ROW, {
    equipment: [
      {
        type: 'band',
        points: [
          { landmark: 'sole', offset: [1, 0], z: 0 },
          { landmark: 'sole', offset: [1, 0, 7] },
          'hand',
        ],
        side: 'both',
      },
    ],
    start: { torsoPitch: 4, arms: { reach: { angle: 64, halfWidth: 19 } } },
    end: { torsoPitch: -4, arms: { onTorso: [12, 21, 21] } },
  }),
};
