import type { BoneAngle, LimbPose } from './pose';
import {
  createBasis,
  mirrorBasis,
  toWorldDirection,
  toWorldPoint,
  WORLD,
  type Basis,
} from '../geometry/basis';
import { solveTwoBone, type BoneLengths, type Chain } from '../geometry/two-bone';
import {
  add,
  cross,
  dot,
  getAngle,
  getDirection,
  rotateToward,
  scale,
  subtract,
  toVector,
  X_AXIS,
  Z_AXIS,
  type Vector,
} from '../geometry/vector';

/** Below this flexion in degrees, the two bones do not define a reliable bend plane. */
const MIN_BEND_PLANE_FLEXION = 22;

export interface LimbMount {
  root: Vector;
  /** The chest's or pelvis's axes with z outward, and the origin at hip level on the midline. */
  torso: Basis;
  sideSign: number;
  lengths: BoneLengths;
  /** 1 if the joint points to the limb's front (knee), -1 if it points to its back (elbow). */
  jointSign: number;
}

/** Each bone's basis has `up` along the bone, `forward` anterior and `lateral` outward. */
export interface Limb extends Chain {
  proximal: Basis;
  distal: Basis;
  flexion: number;
}

export function getLimbSpace(pose: LimbPose, mount: LimbMount): Basis {
  return pose.space === 'torso' ? mount.torso : mirrorBasis(WORLD, mount.sideSign);
}

function getBoneDirection(space: Basis, angle: BoneAngle): Vector {
  const [swing, outward] = typeof angle === 'number' ? [angle, 0] : angle;
  return toWorldDirection(
    space,
    rotateToward(rotateToward([0, -1, 0], X_AXIS, swing), Z_AXIS, outward),
  );
}

/** Returns where the front of an untwisted limb faces when the limb points along `direction`. */
function getRestAnterior({ torso, sideSign }: LimbMount, direction: Vector): Vector {
  const sagittalAnterior = scale(cross(torso.lateral, direction), sideSign);
  return add(
    sagittalAnterior,
    toWorldDirection(torso, [0.9, 0.3, 0]),
    dot(direction, torso.lateral) ** 4,
  );
}

function getTarget(pose: LimbPose, mount: LimbMount): Vector {
  const { root, torso, lengths } = mount;
  const space = getLimbSpace(pose, mount);
  const rootHalfWidth = dot(subtract(root, torso.origin), torso.lateral);
  if (pose.target) return toVector(pose.target, root[2]);
  if (pose.onTorso) return toWorldPoint(torso, toVector(pose.onTorso, rootHalfWidth));
  if (pose.fromRoot) return add(root, toWorldDirection(space, toVector(pose.fromRoot)));

  const { angle, halfWidth = rootHalfWidth * 1.3, fraction = 1 } = pose.reach ?? { angle: 0 };
  const outwardOffset = halfWidth - rootHalfWidth;
  const distance = (lengths[0] + lengths[1]) * fraction;
  const sagittalOffset = Math.sqrt(Math.max(0, distance ** 2 - outwardOffset ** 2));
  return add(
    add(root, space.lateral, outwardOffset),
    getBoneDirection(space, angle),
    sagittalOffset,
  );
}

function getPole(pose: LimbPose, mount: LimbMount, target: Vector): Vector {
  const space = getLimbSpace(pose, mount);
  if (pose.distalAngle !== undefined) {
    return subtract(
      add(target, getBoneDirection(space, pose.distalAngle), -mount.lengths[1]),
      mount.root,
    );
  }
  if (pose.jointDirection) return toWorldDirection(space, toVector(pose.jointDirection));
  const anterior = getRestAnterior(mount, getDirection(mount.root, target));
  return add(scale(anterior, mount.jointSign), mount.torso.lateral, 0.18);
}

function solveChain(pose: LimbPose, mount: LimbMount): Chain {
  const { root, lengths } = mount;
  if (!pose.angles) {
    const target = getTarget(pose, mount);
    return solveTwoBone(root, target, lengths, getPole(pose, mount, target));
  }
  const space = getLimbSpace(pose, mount);
  const [proximalAngle, distalAngle = proximalAngle] = pose.angles;
  const joint = add(root, getBoneDirection(space, proximalAngle), lengths[0]);
  return {
    root,
    joint,
    end: add(joint, getBoneDirection(space, distalAngle), lengths[1]),
    reachError: 0,
  };
}

export function solveLimb(pose: LimbPose, mount: LimbMount): Limb {
  const chain = solveChain(pose, mount);
  const proximalDirection = getDirection(chain.root, chain.joint);
  const distalDirection = getDirection(chain.joint, chain.end);
  const flexion = getAngle(proximalDirection, distalDirection);
  const anterior =
    flexion < MIN_BEND_PLANE_FLEXION
      ? getRestAnterior(mount, proximalDirection)
      : scale(distalDirection, -mount.jointSign);
  const proximal = createBasis(chain.root, proximalDirection, anterior);
  const distal = createBasis(
    chain.joint,
    distalDirection,
    cross(distalDirection, proximal.lateral),
  );
  return {
    ...chain,
    flexion,
    proximal: mirrorBasis(proximal, -mount.sideSign),
    distal: mirrorBasis(distal, -mount.sideSign),
  };
}
