import { RUSSIAN_TWIST } from './rotation';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { SEATED } from '../../presets/positions';

const WIDE_STANCE: Illustration = { base: { position: [-8, 90], legs: { target: [0, 0, 24] } } };

const PALLOF_PRESS: Illustration = compose(WIDE_STANCE, {
  view: { yaw: 46, pitch: 16 },
  start: { arms: { onTorso: [20, 39, 4], jointDirection: [-0.3, -0.7, 1] } },
  end: { arms: { reach: { angle: 85, halfWidth: 4 } } },
});

const CHEST_PAD = { segment: 'torso', face: 'front', distance: 43 } as const;

const MACHINE_ROTATION: Illustration = compose(SEATED, {
  view: { yaw: 84, pitch: 8 },
  supports: [
    { type: 'seat', backLength: 24 },
    { type: 'roller', at: [36, 56], axis: [0, 1], radius: 9, width: 18 },
    { type: 'post', top: [36, 48] },
    { type: 'weightStack', x: 0, z: -74, height: 150 },
    {
      type: 'beam',
      points: [
        [0, 150, -60],
        [0, 150],
      ],
    },
    { type: 'roller', at: [0, 146], axis: [0, 1], radius: 14, width: 5 },
  ],
  equipment: [
    { type: 'bodyPad', at: CHEST_PAD, length: 13, width: 44 },
    {
      type: 'beam',
      points: [
        [0, 143],
        { landmark: 'hand', offset: [0, 42] },
        { landmark: 'hand', offset: [0, -8] },
      ],
      width: 3.6,
      tone: 'light',
      side: 'both',
    },
  ],
  base: { arms: { onTorso: [22, 45, 23], space: 'torso', jointDirection: [0, -1, 0.8] } },
  start: { spineTwist: 42 },
  end: { spineTwist: -42 },
});

export const POSES: PoseSet = {
  'weighted-russian-twist': compose(RUSSIAN_TWIST, {
    equipment: [{ type: 'medicineBall', radius: 12 }],
    view: { yaw: 50, pitch: 20 },
    base: { arms: { onTorso: [38, 36, 14], hand: 'open' }, legs: { angles: [124, 68] } },
  }),
  'cable-twist': compose(WIDE_STANCE, {
    view: { yaw: 90, pitch: 12 },
    equipment: [{ type: 'cable', pulley: [44, 132, 100] }],
    base: { arms: { reach: { angle: 84, halfWidth: 4 }, space: 'torso' } },
    start: { torsoYaw: 8, spineTwist: 40 },
    end: { torsoYaw: -12, spineTwist: -42 },
  }),
  'pallof-press': compose(PALLOF_PRESS, { equipment: [{ type: 'cable', pulley: [24, 130, 100] }] }),
  'band-pallof-press': compose(PALLOF_PRESS, {
    supports: [{ type: 'post', top: [24, 160, 104] }],
    equipment: [{ type: 'band', points: [[24, 133, 100], 'hand', [24, 127, 100]] }],
  }),
  'machine-torso-rotation': MACHINE_ROTATION,
};
