import { compose, type Illustration, type PoseSet } from '../../illustration';
import { SEATED } from '../../presets/benches';
import { locateFromHand } from '../../presets/locations';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';

const RUSSIAN_TWIST: Illustration = {
  view: { yaw: 50, pitch: 20 },
  base: {
    position: [0, 12],
    torsoPitch: -42,
    spineFlexion: 14,
    arms: { onTorso: [42, 34, 4] },
    legs: { target: [76, 0, 10] },
  },
  start: { spineTwist: 58 },
  end: { spineTwist: -58 },
};

const WIDE_STANCE: Illustration = { base: { position: [-8, 90], legs: { target: [0, 0, 24] } } };

const PALLOF_PRESS = compose(WIDE_STANCE, {
  view: { yaw: 46, pitch: 16 },
  start: { arms: { onTorso: [20, 39, 4], jointDirection: [-0.3, -0.7, 1] } },
  end: { arms: { reach: { angle: 85, halfWidth: 4 } } },
});

const CHEST_PAD = { segment: 'torso', face: 'front', distance: 43 } as const;

const MACHINE_ROTATION = compose(SEATED, {
  view: { yaw: 84, pitch: 8 },
  supports: [
    { type: 'seat', backLength: 24 },
    { type: 'roller', at: [36, 56], axis: [0, 1], radius: 9, width: 18 },
    { type: 'post', top: [36, 48] },
    { type: 'weightStack', x: 0, z: -74, height: 150 },
    createBeam([0, 150, -60], [0, 150]),
    { type: 'roller', at: [0, 146], axis: [0, 1], radius: 14, width: 5 },
  ],
  equipment: [
    { type: 'bodyPad', at: CHEST_PAD, length: 13, width: 44 },
    mirrorItem(createBar([0, 143], locateFromHand(0, 42), locateFromHand(0, -8))),
  ],
  base: { arms: { onTorso: [22, 45, 23], space: 'torso', jointDirection: [0, -1, 0.8] } },
  start: { spineTwist: 42 },
  end: { spineTwist: -42 },
});

export const POSES: PoseSet = {
  'russian-twist': RUSSIAN_TWIST,
  'weighted-russian-twist': compose(RUSSIAN_TWIST, {
    equipment: [{ type: 'medicineBall', radius: 12 }],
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
