import type { Illustration } from '../illustration';
import type { ArmPose, BoneAngle, Pose } from '../rig/pose';

export const ARMS_CROSSED: ArmPose = {
  onTorso: [16, 47, -6],
  space: 'torso',
  jointDirection: [0.6, -1, 0.2],
};

export const HANDS_BEHIND_HEAD: ArmPose = {
  onTorso: [-3, 69, 10],
  space: 'torso',
  jointDirection: [0.7, 0, 1],
};

export const HANDS_ON_HIPS: ArmPose = {
  onTorso: [3, 9, 18],
  space: 'torso',
  jointDirection: [-0.6, 0, 1],
};

/** Returns a frame that sets only the bone angles of both arms. */
export function poseArms(upperArm: BoneAngle, forearm: BoneAngle = upperArm): Pose {
  return { arms: { angles: [upperArm, forearm] } };
}

/** Returns a layer that fixes the left arm at `leftArm`, so that `arms` moves only the right one. */
export function isolateRightArm(leftArm: ArmPose = HANDS_ON_HIPS): Illustration {
  return {
    highlightedSide: 'right',
    base: {
      leftArm: {
        grip: 'neutral',
        shrug: 0,
        protraction: 0,
        distalAngle: undefined,
        thumbDirection: undefined,
        ...leftArm,
      },
    },
  };
}

export const NEUTRAL_GRIP: Illustration = { base: { arms: { grip: 'neutral' } } };
export const ARM_OVERHEAD: ArmPose = { angles: [[179, 4]], shrug: 2.5 };
export const FREE_ARM: ArmPose = { angles: [[0, 28]], hand: 'open' };

export const HANDS_AT_CHEST: Illustration = {
  base: { arms: { onTorso: [23, 46, 6], space: 'torso', jointDirection: [0, -1, 0.2] } },
};
