import { solveArm, type Arm } from './arm';
import { DIMENSIONS } from './dimensions';
import { solveLeg, type Leg } from './leg';
import { getLimbPose } from './merge-poses';
import { SIDE_SIGNS, type Pose, type Side } from './pose';
import { getSpineBasis, solveNeck, solvePelvis } from './spine';
import type { Basis } from '../geometry/basis';

export interface SideLimbs {
  arm: Arm;
  leg: Leg;
}

export interface Skeleton extends Record<Side, SideLimbs> {
  pose: Pose;
  pelvis: Basis;
  /** On the spine, at shoulder height. */
  chest: Basis;
  neck: Basis;
  head: Basis;
}

export function solveSkeleton(pose: Pose): Skeleton {
  const pelvis = solvePelvis(pose);
  const chest = getSpineBasis(pose, pelvis, DIMENSIONS.torso);
  const solveSide = (side: Side): SideLimbs => ({
    arm: solveArm(getLimbPose(side, pose.arms, pose[`${side}Arm`]) ?? {}, chest, SIDE_SIGNS[side]),
    leg: solveLeg(getLimbPose(side, pose.legs, pose[`${side}Leg`]) ?? {}, pelvis, SIDE_SIGNS[side]),
  });
  return {
    pose,
    pelvis,
    chest,
    ...solveNeck(pose, chest),
    right: solveSide('right'),
    left: solveSide('left'),
  };
}
