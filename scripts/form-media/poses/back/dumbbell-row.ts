import { SEAL_ROW } from './barbell-row';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { poseArms } from '../../presets/arms';
import { BAND_UNDER_FEET } from '../../presets/bands';
import { KNEELING_ON_BENCH, PRONE_ON_INCLINE } from '../../presets/benches';
import { createPlank } from '../../presets/floor';
import { DUMBBELLS, RIGHT_DUMBBELL } from '../../presets/implements';
import { createBeam } from '../../presets/parts';
import { createStance, HINGED } from '../../presets/standing';
import type { ArmPose } from '../../rig/pose';

const EXTENDED_ARM: ArmPose = { reach: { angle: 0 }, protraction: 3 };
const RETRACTED_ARM: ArmPose = { angles: [[-100, 12], 4], protraction: -2 };

const TWO_ARM_ROW: Illustration = {
  thumbnail: 'start',
  start: { arms: EXTENDED_ARM },
  end: { arms: RETRACTED_ARM },
};

const ONE_ARM_ROW: Illustration = {
  thumbnail: 'start',
  start: { rightArm: EXTENDED_ARM },
  end: { rightArm: RETRACTED_ARM },
};

/** Left foot forward, with the left forearm on that thigh. */
export const BRACED_SPLIT_HINGE: Illustration = {
  base: {
    position: [-28, 80],
    torsoPitch: 69,
    neckFlexion: -12,
    leftArm: {
      angles: [
        [-33, -8],
        [52, -20],
      ],
    },
    leftLeg: { target: [14, 0, -14] },
    rightLeg: { target: [-72, 0, 16], heelRaise: 35 },
  },
};

export const POSES: PoseSet = {
  'dumbbell-row': compose(KNEELING_ON_BENCH, ONE_ARM_ROW, RIGHT_DUMBBELL, {
    end: { rightArm: { angles: [[-112, 10], 2] } },
  }),
  'bent-over-dumbbell-row': compose(HINGED, TWO_ARM_ROW, DUMBBELLS, {
    view: { yaw: 26, pitch: 16 },
  }),
  'chest-supported-dumbbell-row': compose(PRONE_ON_INCLINE, TWO_ARM_ROW, DUMBBELLS, {
    view: { yaw: -20, pitch: 10 },
    end: poseArms([-82, 16], 4),
  }),
  'dumbbell-seal-row': compose(SEAL_ROW, TWO_ARM_ROW, DUMBBELLS, { end: poseArms([-112, 14], 4) }),
  'kroc-row': compose(BRACED_SPLIT_HINGE, ONE_ARM_ROW, RIGHT_DUMBBELL, {
    supports: [
      { type: 'pad', from: [50, 80, -20], to: [90, 80, -20], hasPost: true },
      { type: 'pad', from: [50, 40, -10], to: [90, 40, -10] },
      { type: 'dumbbell', at: [70, 47, -4], axis: [1, 0] },
    ],
    base: {
      position: [-24, 86],
      torsoPitch: 60,
      leftArm: { target: [54, 80, -20], hand: 'flat' },
      rightLeg: { target: [-54, 0, 18], heelRaise: 20 },
    },
    start: { spineTwist: -12 },
    end: { torsoPitch: 54, spineTwist: 16, rightArm: { angles: [[-92, 14], 26] } },
  }),
  'renegade-row': compose(
    { base: createPlank(67.6) },
    {
      equipment: [{ type: 'dumbbell', side: 'both', axis: [1, 0] }],
      view: { yaw: 22, pitch: 16 },
      base: { arms: { target: [131, 7, 21] }, legs: { target: [0, 0, 20] } },
      end: { rightArm: { ...RETRACTED_ARM, angles: [[-106, 12], 6] } },
    },
  ),
  'helms-row': compose(TWO_ARM_ROW, DUMBBELLS, {
    supports: [
      { type: 'pad', from: [18, 90], to: [80, 46], hasPost: true },
      { type: 'pad', from: [80, 45], to: [112, 45], hasPost: true },
      createBeam([46, 2.5], [96, 2.5]),
    ],
    base: createStance({ hipX: -26, kneeFlexion: 24, torsoPitch: 72 }),
    start: { arms: { reach: { angle: 8 } } },
    end: poseArms([-98, 12], -12),
  }),
  'kettlebell-row': compose(BRACED_SPLIT_HINGE, ONE_ARM_ROW, {
    equipment: [{ type: 'kettlebell', side: 'right', axis: [0, -1] }],
  }),
  'gorilla-row': {
    view: { yaw: 44, pitch: 22 },
    equipment: [{ type: 'kettlebell', side: 'both', axis: [0, -1] }],
    base: {
      position: [-36, 76],
      torsoPitch: 75,
      neckFlexion: -14,
      arms: { target: [12, 27, 14] },
      legs: { target: [0, 0, 36], toeOut: 20 },
    },
    end: { spineTwist: 10, rightArm: { ...RETRACTED_ARM, angles: [[-112, 18], 16] } },
  },
  'bent-over-band-row': compose(HINGED, TWO_ARM_ROW, {
    view: { yaw: 24, pitch: 14 },
    equipment: [BAND_UNDER_FEET],
  }),
};
