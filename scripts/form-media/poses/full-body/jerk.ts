import {
  BARBELL_LIFT,
  CLEAN_FROM_FLOOR,
  FULL_SQUAT,
  PLATFORM_VIEW,
  QUARTER_SQUAT,
  UPRIGHT,
} from './clean';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BAR_IN_FRONT_RACK } from '../../presets/implements';
import type { Pose } from '../../rig/pose';

const FROM_FRONT_RACK = compose(BARBELL_LIFT, { start: BAR_IN_FRONT_RACK.base });

const OVERHEAD_LOCKOUT: Illustration = {
  view: PLATFORM_VIEW,
  end: { arms: { reach: { angle: 180, halfWidth: 30 }, shrug: 2.5 } },
};

const JERK_DIP: Pose = { ...QUARTER_SQUAT, position: [-9, 82], torsoPitch: 0 };

const SPLIT_CATCH: Pose = {
  position: [-2, 74],
  leftLeg: { target: [46, 0, -16], toeOut: 0 },
  rightLeg: { target: [-62, 0, 16], heelRaise: 48 },
};

export const POSES: PoseSet = {
  'clean-and-jerk': compose(CLEAN_FROM_FLOOR, OVERHEAD_LOCKOUT, { end: SPLIT_CATCH }),
  'clean-and-press': compose(CLEAN_FROM_FLOOR, OVERHEAD_LOCKOUT, { end: UPRIGHT }),
  'split-jerk': compose(FROM_FRONT_RACK, OVERHEAD_LOCKOUT, { start: JERK_DIP, end: SPLIT_CATCH }),
  'push-jerk': compose(FROM_FRONT_RACK, OVERHEAD_LOCKOUT, { start: JERK_DIP, end: QUARTER_SQUAT }),
  'barbell-thruster': compose(FROM_FRONT_RACK, OVERHEAD_LOCKOUT, {
    start: FULL_SQUAT,
    end: { position: [-6, 93.8], legs: FULL_SQUAT.legs },
  }),
};
