import { DIMENSIONS } from './dimensions';
import { getLimbSpace, solveLimb, type Limb, type LimbMount } from './limb';
import type { ArmPose } from './pose';
import {
  createBasis,
  mirrorBasis,
  rotateBasis,
  toWorldDirection,
  toWorldPoint,
  translateBasis,
  type Basis,
} from '../geometry/basis';
import {
  add,
  cross,
  normalize,
  ORIGIN,
  scale,
  toVector,
  X_AXIS,
  type Vector,
} from '../geometry/vector';

export interface Arm extends Limb {
  pose: ArmPose;
  /** At the wrist: `up` points to the fingers, `forward` to the thumb, `lateral` out of the palm. */
  hand: Basis;
  grip: Vector;
}

type ArmBones = Limb & Pick<Arm, 'hand'>;

function getThumbDirection(pose: ArmPose, mount: LimbMount, forearm: Basis): Vector {
  if (pose.thumbDirection) return toWorldDirection(getLimbSpace(pose, mount), pose.thumbDirection);
  const outward = mount.torso.lateral;
  if (pose.grip === 'supinated') return outward;
  if (pose.grip === 'pronated') return scale(outward, -1);
  // The forearm's own front takes over as the forearm approaches the lateral axis.
  return add(scale(cross(outward, forearm.up), mount.sideSign), forearm.forward, 0.15);
}

function solveGrippingArm(pose: ArmPose, mount: LimbMount): ArmBones {
  const limb = solveLimb(pose, mount);
  const wrist = toWorldPoint(limb.distal, [0, DIMENSIONS.forearm, 0]);
  const thumb = getThumbDirection(pose, mount, limb.distal);
  const straightHand = mirrorBasis(createBasis(wrist, limb.distal.up, thumb), mount.sideSign);
  return { ...limb, hand: rotateBasis(straightHand, 'up', 'lateral', pose.wristFlexion) };
}

function solveFlatHandedArm(pose: ArmPose, mount: LimbMount): ArmBones {
  const fingers = normalize(
    toWorldDirection(getLimbSpace(pose, mount), toVector(pose.fingerDirection ?? X_AXIS)),
  );
  // The palm faces down, or forward if the fingers are vertical.
  const { forward: palm, lateral: thumb } = createBasis(ORIGIN, fingers, [0.01, -1, 0]);
  const target =
    pose.target && add(toVector(pose.target, mount.root[2]), palm, -DIMENSIONS.palmThickness);
  const limb = solveLimb(
    { ...pose, target },
    { ...mount, lengths: [DIMENSIONS.upperArm, DIMENSIONS.forearm] },
  );
  return {
    ...limb,
    hand: { origin: limb.end, up: fingers, forward: scale(thumb, -mount.sideSign), lateral: palm },
  };
}

export function solveArm(pose: ArmPose, chest: Basis, sideSign: number): Arm {
  const torso = mirrorBasis(translateBasis(chest, [0, -DIMENSIONS.torso, 0]), sideSign);
  const { protraction = 0, shrug = 0 } = pose;
  const mount: LimbMount = {
    root: toWorldPoint(torso, [
      protraction - 1,
      DIMENSIONS.torso + shrug,
      DIMENSIONS.shoulderHalfWidth,
    ]),
    torso,
    sideSign,
    lengths: [DIMENSIONS.upperArm, DIMENSIONS.forearm + DIMENSIONS.wristToGrip],
    jointSign: -1,
  };
  const bones =
    pose.hand === 'flat' ? solveFlatHandedArm(pose, mount) : solveGrippingArm(pose, mount);
  return { ...bones, pose, grip: toWorldPoint(bones.hand, [0, DIMENSIONS.wristToGrip, 0]) };
}
