import { SQUAT_STANCE } from './dumbbell-lifts';
import type { Point } from '../../geometry/vector';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { ARM_OVERHEAD, FREE_ARM } from '../../presets/arms';
import { HALF_KNEELING, SUPINE_ON_FLOOR } from '../../presets/floor';
import { LEG_ON_FLOOR } from '../../presets/legs';
import type { ArmPose, Pose } from '../../rig/pose';

/** Directions from the handle to a bell that rests on the forearm. */
const RACK_BELL_AXIS: Point = [0, -0.6, 0.8];

const OVERHEAD_BELL_AXIS: Point = [-0.65, -0.7, 0.3];
const RACK_ARM: ArmPose = { onTorso: [20, 48, 8], jointDirection: [0.2, -1, 0.1] };
const BACKSWING: Pose = { position: [-32, 81], torsoPitch: 62, neckFlexion: -22 };

/** Returns a right-handed lift from the backswing to `rightArm`, with the bell along `bellAxis`. */
function createSingleArmLift(rightArm: ArmPose, bellAxis: Point): Illustration {
  return compose(SQUAT_STANCE, {
    view: { yaw: 14 },
    equipment: [
      { type: 'kettlebell', side: 'right', onlyIn: 'start' },
      { type: 'kettlebell', side: 'right', axis: bellAxis, onlyIn: 'end' },
    ],
    start: {
      ...BACKSWING,
      rightArm: { reach: { angle: -34, halfWidth: 4 }, protraction: 5 },
      leftArm: { angles: [[-70, 22]] },
    },
    end: { rightArm, leftArm: FREE_ARM },
  });
}

export const POSES: PoseSet = {
  'kettlebell-clean': createSingleArmLift(RACK_ARM, RACK_BELL_AXIS),
  'kettlebell-snatch': compose(createSingleArmLift(ARM_OVERHEAD, OVERHEAD_BELL_AXIS), {
    view: { yaw: 28 },
  }),
  'kettlebell-clean-and-press': compose(SQUAT_STANCE, {
    equipment: [
      { type: 'kettlebell', side: 'right', axis: RACK_BELL_AXIS, onlyIn: 'start' },
      { type: 'kettlebell', side: 'right', axis: OVERHEAD_BELL_AXIS, onlyIn: 'end' },
    ],
    highlightedSide: 'right',
    base: { leftArm: FREE_ARM },
    start: { position: [-13, 86], torsoPitch: 6, rightArm: RACK_ARM },
    end: { rightArm: ARM_OVERHEAD },
  }),
  'american-kettlebell-swing': compose(SQUAT_STANCE, {
    view: { yaw: 14 },
    thumbnail: 'start',
    equipment: [{ type: 'kettlebell' }],
    base: { arms: { grip: 'pronated' } },
    start: { ...BACKSWING, arms: { reach: { angle: -34, halfWidth: 4 }, protraction: 5 } },
    end: { neckFlexion: 10, arms: { reach: { angle: 182, halfWidth: 4 }, shrug: 2 } },
  }),
  'turkish-get-up': {
    view: { yaw: 14, pitch: 18 },
    equipment: [{ type: 'kettlebell', side: 'right', axis: OVERHEAD_BELL_AXIS }],
    base: { rightArm: { angles: [180] } },
    start: {
      ...SUPINE_ON_FLOOR.base,
      leftArm: { angles: [[82, 42]], hand: 'open' },
      leftLeg: LEG_ON_FLOOR,
    },
    end: { ...HALF_KNEELING.base, spineTwist: 22, neckFlexion: -10, leftArm: FREE_ARM },
  },
};
