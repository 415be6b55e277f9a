import { FULL_SQUAT } from './clean';
import { SQUAT_STANCE } from './dumbbell-lifts';
import { compose, type PoseSet } from '../../illustration';
import { BEAR_POSITION, createPlank } from '../../presets/floor';
import { TRIPLE_EXTENSION } from '../../presets/hinges';
import { locateFromHand } from '../../presets/locations';
import { createBar } from '../../presets/parts';

export const POSES: PoseSet = {
  'wall-ball': compose(SQUAT_STANCE, {
    view: 'side',
    thumbnail: 'start',
    supports: [
      { type: 'wall', x: 78, height: 262 },
      { type: 'roller', at: [76, 244], axis: [1, 0], radius: 15, width: 4 },
    ],
    equipment: [
      {
        type: 'medicineBall',
        radius: 16,
        at: locateFromHand(3, 5),
        onlyIn: 'start',
      },
      { type: 'medicineBall', radius: 16, at: [54, 232], onlyIn: 'end' },
    ],
    base: { arms: { hand: 'open' } },
    start: { ...FULL_SQUAT, arms: { onTorso: [27, 49, 17], jointDirection: [0, -1, 0] } },
    end: { arms: { reach: { angle: 142, halfWidth: 16 }, shrug: 2 }, neckFlexion: -24 },
  }),
  'medicine-ball-slam': compose(SQUAT_STANCE, {
    view: { yaw: 42, pitch: 6 },
    thumbnail: 'start',
    equipment: [
      { type: 'medicineBall', at: locateFromHand(0, 4), onlyIn: 'start' },
      { type: 'medicineBall', at: [36, 13], onlyIn: 'end' },
    ],
    base: { arms: { hand: 'open' } },
    start: {
      ...TRIPLE_EXTENSION,
      position: [-1, 99],
      arms: { reach: { angle: 186, halfWidth: 15, fraction: 0.96 }, shrug: 3 },
    },
    end: {
      position: [-32, 72],
      torsoPitch: 50,
      spineFlexion: 22,
      neckFlexion: -10,
      arms: { reach: { angle: 18, halfWidth: 14 } },
    },
  }),
  burpee: {
    view: { yaw: 32, pitch: 6 },
    start: { ...createPlank(88.5), neckFlexion: -14, arms: { target: [126, 0, 29], hand: 'flat' } },
    end: {
      position: [84, 118],
      arms: { angles: [[178, 16]], hand: 'open', shrug: 2 },
      legs: {
        angles: [
          [4, 3],
          [-8, 3],
        ],
        plantarFlexion: 48,
      },
    },
  },
  'broad-jump': {
    base: { neckFlexion: -26, arms: { hand: 'open' } },
    supports: [createBar([18, 0.5, -30], [18, 0.5, 30])],
    start: {
      position: [-26, 76],
      torsoPitch: 56,
      arms: { angles: [[-96, 6]] },
      legs: { target: [0, 0] },
    },
    end: {
      position: [88, 62],
      torsoPitch: 38,
      arms: { angles: [[86, 4]] },
      legs: { target: [120, 0] },
    },
  },
  'bear-crawl': compose(BEAR_POSITION, {
    base: { torsoPitch: 91, neckFlexion: -22 },
    start: {
      rightArm: { target: [64, 0, 21] },
      leftArm: { target: [38, 0, -21] },
      rightLeg: { target: [-66, 0, 12] },
      leftLeg: { target: [-32, 0, -12] },
    },
    end: {
      position: [28, 58],
      rightArm: { target: [64, 0, 21] },
      leftArm: { target: [92, 0, -21] },
      rightLeg: { target: [-2, 0, 12] },
      leftLeg: { target: [-32, 0, -12] },
    },
  }),
};
