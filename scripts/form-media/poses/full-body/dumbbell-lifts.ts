import { FULL_SQUAT, QUARTER_SQUAT } from './clean';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { ARM_OVERHEAD, FREE_ARM } from '../../presets/arms';
import { DUMBBELLS } from '../../presets/implements';
import type { ArmPose, Pose } from '../../rig/pose';

export const SQUAT_STANCE: Illustration = {
  view: { yaw: 52, pitch: 8 },
  base: { position: [-6, 93.8], legs: FULL_SQUAT.legs },
};

const DUMBBELL_RACK: ArmPose = {
  angles: [
    [32, 12],
    [186, 0],
  ],
};

const DUMBBELL_HANG: Pose = {
  position: [-31, 80],
  torsoPitch: 48,
  neckFlexion: -18,
  arms: { reach: { angle: 0, halfWidth: 36 } },
};

export const POSES: PoseSet = {
  'dumbbell-thruster': compose(SQUAT_STANCE, DUMBBELLS, {
    start: { ...FULL_SQUAT, arms: DUMBBELL_RACK },
    end: { arms: ARM_OVERHEAD },
  }),
  'dumbbell-snatch': compose(SQUAT_STANCE, {
    highlightedSide: 'right',
    equipment: [{ type: 'dumbbell', side: 'right', axis: [0, 0, 1] }],
    base: {
      rightArm: { grip: 'pronated' },
      leftArm: FREE_ARM,
      legs: { target: [0, 0, 24], jointDirection: [1, 0.4, 0.7] },
    },
    start: {
      position: [-34, 46],
      torsoPitch: 58,
      neckFlexion: -26,
      spineTwist: -14,
      rightArm: { target: [12, 8, 0], protraction: 3 },
      leftArm: { angles: [[-25, 50]] },
    },
    end: { position: [-6, 93], rightArm: ARM_OVERHEAD },
  }),
  'dumbbell-clean': compose(SQUAT_STANCE, DUMBBELLS, {
    view: { yaw: -28, pitch: 6 },
    start: DUMBBELL_HANG,
    end: { ...QUARTER_SQUAT, arms: DUMBBELL_RACK },
  }),
  'dumbbell-clean-and-press': compose(SQUAT_STANCE, DUMBBELLS, {
    start: DUMBBELL_HANG,
    end: { arms: ARM_OVERHEAD },
  }),
};
