import { SUPINE, SUPINE_VIEW } from './lying-leg-raise';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { ARMS_CROSSED, HANDS_BEHIND_HEAD } from '../../presets/arms';
import { SUPINE_ON_DECLINE } from '../../presets/benches';
import { createKneel, SUPINE_ON_FLOOR } from '../../presets/floor';
import { LEG_ON_FLOOR } from '../../presets/legs';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';
import { createStance } from '../../presets/standing';
import type { ArmPose } from '../../rig/pose';

export const CRUNCH = compose(SUPINE_ON_FLOOR, {
  view: { yaw: 40, pitch: 24 },
  base: { arms: HANDS_BEHIND_HEAD, neckFlexion: 4 },
  end: { torsoPitch: -94, spineFlexion: 46 },
});

/** The raised elbows leave the abdomen visible. */
export const ARMS_CROSSED_HIGH: ArmPose = { ...ARMS_CROSSED, jointDirection: [1, -0.6, 0.2] };

export const PLATE_ON_CHEST: Illustration = {
  equipment: [
    { type: 'plate', at: { segment: 'torso', face: 'front', distance: 42, gap: 3 }, radius: 15 },
  ],
  base: { arms: { onTorso: [19, 37, 15], space: 'torso', jointDirection: [-0.6, -1, 0.7] } },
};

const UPPER_BACK = { segment: 'torso', face: 'back', distance: 47 } as const;
const CARRIAGE = { ...UPPER_BACK, gap: 8 } as const;

const MACHINE_CRUNCH: Illustration = {
  view: { yaw: 48, pitch: 4 },
  thumbnail: 'start',
  supports: [
    { type: 'seat', backLength: 26, seatLength: 44 },
    { type: 'roller', at: [48, 26] },
    createBeam([10, 26], [48, 26]),
    { type: 'post', top: [-4, 86, -28] },
  ],
  equipment: [
    { type: 'bodyPad', at: UPPER_BACK, length: 26, width: 36 },
    { type: 'lever', pivot: [-4, 86, -28], to: CARRIAGE },
    mirrorItem(
      createBar({ ...CARRIAGE, z: 14 }, { ...CARRIAGE, distance: 60, gap: 13, z: 24 }, 'hand'),
    ),
    { type: 'handles' },
    { type: 'weightStack', x: -86, z: -6, height: 150 },
  ],
  base: {
    position: [0, 64],
    arms: {
      angles: [
        [48, 46],
        [174, -4],
      ],
      space: 'torso',
    },
    legs: { angles: [[88, 6], -8] },
  },
  start: { torsoPitch: -6 },
  end: { torsoPitch: -3, spineFlexion: 48 },
};

export const POSES: PoseSet = {
  crunch: compose(CRUNCH, { view: { yaw: 16, pitch: 18 } }),
  'cable-crunch': {
    view: { yaw: 22 },
    thumbnail: 'start',
    equipment: [{ type: 'cable', pulley: [62, 168], attachment: 'rope' }],
    base: {
      ...createKneel(14),
      arms: { onTorso: [12, 68, 12], space: 'torso', jointDirection: [1, -0.6] },
    },
    start: { torsoPitch: 22 },
    end: { torsoPitch: 46, spineFlexion: 62, neckFlexion: 10 },
  },
  'weighted-crunch': compose(CRUNCH, PLATE_ON_CHEST, { view: { yaw: 22, pitch: 26 } }),
  'decline-crunch': compose(SUPINE_ON_DECLINE, {
    view: { yaw: 8, pitch: 16 },
    base: { arms: ARMS_CROSSED_HIGH, neckFlexion: 4 },
    end: { torsoPitch: -110, spineFlexion: 50 },
  }),
  'stability-ball-crunch': {
    view: SUPINE_VIEW,
    supports: [{ type: 'stabilityBall', at: [-16, 30] }],
    base: {
      position: [7, 62],
      torsoPitch: -64,
      arms: ARMS_CROSSED_HIGH,
      legs: { target: [60, 0, 24] },
    },
    start: { spineFlexion: -34 },
    end: { spineFlexion: 28, neckFlexion: 6 },
  },
  'machine-crunch': MACHINE_CRUNCH,
  'standing-cable-crunch': {
    view: { yaw: 12 },
    thumbnail: 'start',
    equipment: [{ type: 'cable', pulley: [-52, 190], attachment: 'rope' }],
    base: {
      ...createStance({ hipX: -14, kneeFlexion: 22, torsoPitch: 4 }),
      arms: { onTorso: [12, 58, 14], space: 'torso', jointDirection: [1, -0.6, 0.1] },
    },
    end: { torsoPitch: 8, spineFlexion: 52, neckFlexion: 8 },
  },
  'toe-touch-crunch': compose(SUPINE, {
    view: { yaw: 4, pitch: 16 },
    base: { arms: { hand: 'open', grip: 'pronated' }, legs: { angles: [182] } },
    start: { arms: { reach: { angle: 172, halfWidth: 17 } } },
    end: {
      torsoPitch: -90,
      spineFlexion: 58,
      neckFlexion: 0,
      arms: { reach: { angle: 152, halfWidth: 14 }, protraction: 4 },
    },
  }),
  'mcgill-curl-up': compose(SUPINE, {
    base: {
      arms: { onTorso: [-7, 19, 6], space: 'torso', jointDirection: [-0.1, 0, 1] },
      rightLeg: LEG_ON_FLOOR,
    },
    end: { spineFlexion: 17, neckFlexion: -4 },
  }),
};
