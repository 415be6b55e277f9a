import type { Illustration } from '../../illustration';
import { HANDS_ON_HIPS } from '../../presets/arms';
import type { ArmPose, BoneAngle, Pose } from '../../rig/pose';

/** Returns a frame that sets only the bone angles of both arms. */
export function poseArms(upperArm: BoneAngle, forearm: BoneAngle = upperArm): Pose {
  return { arms: { angles: [upperArm, forearm] } };
}

/** Returns a layer that fixes the left arm at `leftArm`, so that `arms` moves only the right one. */
export function isolateRightArm(leftArm: ArmPose = HANDS_ON_HIPS): Illustration {
  return {
    highlightedSide: 'right',
    base: {
      leftArm: { grip: 'neutral', distalAngle: undefined, thumbDirection: undefined, ...leftArm },
    },
  };
}

export const NEUTRAL_GRIP: Illustration = { base: { arms: { grip: 'neutral' } } };
