import { ARMS_CROSSED_HIGH } from './crunch';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANDS_BEHIND_HEAD } from '../../presets/arms';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { createBeam } from '../../presets/parts';
import { STANDING } from '../../presets/standing';

const HIP_PAD = {
  segment: 'thigh',
  face: 'outer',
  distance: 10,
  side: 'left',
  frame: 'start',
} as const;

const ROMAN_CHAIR_SIDE_BEND: Illustration = {
  view: { yaw: 84, pitch: 4 },
  supports: [
    { type: 'bodyPad', at: HIP_PAD, length: 30, width: 40, hasPost: true },
    createBeam({ ...HIP_PAD, gap: 8 }, [0, 2.5, 54], [0, 2.5, -10]),
    { type: 'pad', from: [6, 8, 54], to: [6, 38, 84], width: 40 },
    createBeam([-10, 16, 40], [-10, 48, 68]),
    {
      type: 'roller',
      at: { segment: 'shin', face: 'outer', distance: 34, gap: 6, side: 'right' },
      axis: [1, 0],
      width: 30,
    },
  ],
  base: {
    position: [0, 88],
    arms: ARMS_CROSSED_HIGH,
    legs: { plantarFlexion: 0 },
    rightLeg: { angles: [[0, 44]] },
    leftLeg: { angles: [[0, -46]] },
  },
  start: { torsoRoll: -58, spineSideBend: -42 },
  end: { torsoRoll: -45, spineSideBend: 18 },
};

export const POSES: PoseSet = {
  'dumbbell-side-bend': compose(STANDING, RIGHT_DUMBBELL, {
    view: 'front',
    base: { leftArm: HANDS_BEHIND_HEAD },
    start: { rightArm: { angles: [[0, 9]] } },
    end: { spineSideBend: 32, rightArm: { angles: [0] } },
  }),
  'cable-side-bend': compose(STANDING, {
    view: 'front',
    equipment: [{ type: 'cable', pulley: [0, 14, 72], side: 'right' }],
    base: { leftArm: HANDS_BEHIND_HEAD },
    start: { spineSideBend: 28, rightArm: { angles: [[0, 14]] } },
    end: { spineSideBend: -18, rightArm: { angles: [[0, 20]] } },
  }),
  'roman-chair-side-bend': ROMAN_CHAIR_SIDE_BEND,
  'kettlebell-windmill': {
    view: 'front',
    equipment: [{ type: 'kettlebell', side: 'right', axis: [-0.5, -0.7, 0.6] }],
    base: {
      rightArm: { angles: [180] },
      leftArm: { angles: [[0, 6]], hand: 'open' },
      rightLeg: { target: [0, 0, 26], toeOut: -30 },
      leftLeg: { target: [0, 0, -28], toeOut: 45 },
    },
    start: { position: [-4, 91] },
    end: {
      position: [-14, 86, 16],
      torsoPitch: 40,
      torsoRoll: -48,
      spineSideBend: -26,
      spineTwist: 30,
      neckTwist: 50,
      leftArm: { angles: [[6, 0]] },
    },
  },
};
