import { DIMENSIONS } from './dimensions';
import { solveLimb, type Limb, type LimbMount } from './limb';
import type { LegPose } from './pose';
import {
  mirrorBasis,
  rotateBasis,
  toWorldPoint,
  translateBasis,
  WORLD,
  type Basis,
} from '../geometry/basis';
import { scale, toVector, type Vector } from '../geometry/vector';

const DEFAULT_STANCE_HALF_WIDTH = 13;
const DEFAULT_TOE_OUT = 10;
const ANKLE_TO_BALL: Vector = [
  DIMENSIONS.ankleToBall,
  DIMENSIONS.ballHeight - DIMENSIONS.ankleHeight,
  0,
];
const MID_FOOT_TO_BALL: Vector = [
  DIMENSIONS.ankleToBall - DIMENSIONS.ankleToMidFoot,
  DIMENSIONS.ballHeight,
  0,
];

export interface Leg extends Limb {
  isPlanted: boolean;
  /** At the ankle, with `forward` toward the toes. */
  foot: Basis;
  /** At the ball of the foot. */
  toes: Basis;
}

/** Places a foot on the surface at `midFoot`. The toes stay on it while the heel rises. */
export function plantFoot(pose: LegPose, midFoot: Basis): Pick<Leg, 'foot' | 'toes'> {
  const surface = rotateBasis(midFoot, 'up', 'forward', pose.footPitch);
  const toeOut = pose.toeOut ?? (pose.heelRaise === undefined ? DEFAULT_TOE_OUT : 0);
  const toes = translateBasis(rotateBasis(surface, 'forward', 'lateral', toeOut), MID_FOOT_TO_BALL);
  const foot = translateBasis(
    rotateBasis(toes, 'up', 'forward', pose.heelRaise),
    scale(ANKLE_TO_BALL, -1),
  );
  return { foot, toes };
}

export function solveLeg(pose: LegPose, pelvis: Basis, sideSign: number): Leg {
  const torso = mirrorBasis(pelvis, sideSign);
  const mount: LimbMount = {
    root: toWorldPoint(torso, [0, 0, DIMENSIONS.hipHalfWidth]),
    torso,
    sideSign,
    lengths: [DIMENSIONS.thigh, DIMENSIONS.shin],
    jointSign: 1,
  };

  if (pose.target && pose.plantarFlexion === undefined) {
    const origin = toVector(pose.target, DEFAULT_STANCE_HALF_WIDTH * sideSign);
    const { foot, toes } = plantFoot(pose, { ...mirrorBasis(WORLD, sideSign), origin });
    return { ...solveLimb({ ...pose, target: foot.origin }, mount), isPlanted: true, foot, toes };
  }

  const limb = solveLimb(pose, mount);
  const squareFoot = { ...limb.distal, origin: limb.end, up: scale(limb.distal.up, -1) };
  const turnedFoot = rotateBasis(squareFoot, 'forward', 'lateral', pose.toeOut);
  const foot = rotateBasis(turnedFoot, 'up', 'forward', pose.plantarFlexion ?? 15);
  return { ...limb, isPlanted: false, foot, toes: translateBasis(foot, ANKLE_TO_BALL) };
}
