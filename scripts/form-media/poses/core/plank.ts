import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { createSliders } from '../../presets/accessories';
import { HANDS_ON_HIPS } from '../../presets/arms';
import { createKneel, createPlank } from '../../presets/floor';
import { alternateLegs } from '../../presets/legs';
import { locateFromToes } from '../../presets/locations';
import type { ArmPose, LegPose } from '../../rig/pose';

const FOREARM_PLANK: Illustration = {
  base: { ...createPlank(83), arms: { angles: [0, [90, -12]] } },
  start: { anchor: 'shoulders', position: [135, 34.5], torsoPitch: 85 },
};

const SIDE_PLANK: Illustration = {
  view: { yaw: 78, pitch: 8 },
  base: {
    anchor: 'shoulders',
    leftArm: { angles: [0, 90] },
    rightArm: HANDS_ON_HIPS,
    leftLeg: { target: [0, 6, 76], plantarFlexion: 0 },
    rightLeg: { target: [0, 16, 78], plantarFlexion: 0 },
  },
  start: { position: [0, 48, -46], torsoRoll: -68, spineSideBend: 28 },
  end: { position: [0, 53.5, -53], torsoRoll: -72 },
};

const HAND_UNDER_SHOULDER: ArmPose = { target: [137, 0, 21], hand: 'flat' };

const HIGH_PLANK: Illustration = {
  view: { yaw: 16 },
  base: { ...createPlank(72), neckFlexion: -4, arms: HAND_UNDER_SHOULDER },
};

const KNEE_TO_CHEST: LegPose = { angles: [42, -98], plantarFlexion: 50 };

export const POSES: PoseSet = {
  plank: compose(FOREARM_PLANK, { view: { yaw: 18 } }),
  'side-plank': SIDE_PLANK,
  'high-plank': compose(HIGH_PLANK, {
    start: { ...createKneel(0), position: [88, 49.5], torsoPitch: 79 },
  }),
  'weighted-plank': compose(FOREARM_PLANK, {
    view: { yaw: 14, pitch: 9 },
    equipment: [
      { type: 'plate', at: { segment: 'torso', face: 'back', distance: 26, gap: 4 }, radius: 20 },
    ],
  }),
  'rkc-plank': compose(FOREARM_PLANK, {
    view: { yaw: 20 },
    start: createPlank(83),
    end: {
      anchor: 'hip',
      position: [92, 35],
      torsoPitch: 85,
      spineFlexion: 11,
      neckFlexion: -12,
      arms: {
        angles: [
          [2, -3],
          [90, -22],
        ],
      },
    },
  }),
  'side-plank-hip-dip': compose(reverseFrames(SIDE_PLANK), {
    thumbnail: 'start',
    start: { position: [0, 54, -51], torsoRoll: -72, spineSideBend: -14 },
  }),
  'reverse-plank': {
    view: { yaw: -14 },
    base: {
      anchor: 'shoulders',
      arms: { target: [-42, 0, 24], hand: 'flat', jointDirection: [-1, 0] },
      legs: { target: [84, 7, 9], plantarFlexion: 35 },
    },
    start: { position: [-27, 55], torsoPitch: -29, neckFlexion: 18 },
    end: { position: [-42, 60], torsoPitch: -67.3, neckFlexion: 6 },
  },
  'plank-shoulder-tap': compose(HIGH_PLANK, {
    view: { yaw: 42 },
    base: { position: [6, 17], legs: { target: [0, 0, 20] } },
    end: { rightArm: { onTorso: [11, 49, -14], hand: 'open', jointDirection: [0, -1, 0.2] } },
  }),
  'plank-up-down': compose(FOREARM_PLANK, {
    view: { yaw: 36 },
    start: createPlank(83),
    end: {
      ...createPlank(78.6),
      spineTwist: 32,
      rightArm: { ...HAND_UNDER_SHOULDER, jointDirection: [-1, 0, 0.6] },
    },
  }),
  'body-saw': compose(FOREARM_PLANK, {
    equipment: [createSliders(locateFromToes(2, -1.5), 3)],
    start: { ...createPlank(84, 3), arms: { angles: [-10, [90, -12]] } },
    end: {
      position: [-19, 20],
      torsoPitch: 87,
      neckFlexion: -10,
      arms: { angles: [40, [90, -12]] },
      legs: { target: [-26, 3, 9] },
    },
  }),
  'mountain-climber': compose(HIGH_PLANK, alternateLegs({}, KNEE_TO_CHEST), {
    base: { anchor: 'hip', position: [87, 50], torsoPitch: 80 },
  }),
};
