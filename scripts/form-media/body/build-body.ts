import { PROFILES, type Segment } from './profiles';
import {
  createBasis,
  mirrorBasis,
  toWorldPoint,
  translateBasis,
  type Basis,
} from '../geometry/basis';
import { createUnitCircle, type Rings } from '../geometry/mesh';
import { add, getDirection, normalize, type Vector } from '../geometry/vector';
import type { Arm } from '../rig/arm';
import { SIDE_SIGNS, SIDES, type Side } from '../rig/pose';
import type { Skeleton } from '../rig/skeleton';
import { getSpineBasis } from '../rig/spine';

const UNIT_RING = createUnitCircle(24);
/** In the hand's basis. */
const THUMB_BASE: Vector = [1.8, 2, 1];
const THUMB_TIP: Vector = [4.9, 9, 4.4];

/** A sphere within which no outline separates the parts that share it. */
interface Seam {
  center: Vector;
  radius: number;
}

export interface BodyPart {
  segment: Segment;
  /** Set for limb parts only. */
  side?: Side;
  rings: Rings;
  seams: Seam[];
}

function createRings(segment: Segment, getBasis: (distance: number) => Basis): Rings {
  return PROFILES[segment].map(([distance, front, back, outer, inner]) => {
    const basis = getBasis(distance);
    return UNIT_RING.map(([cosine, sine]) =>
      toWorldPoint(basis, [
        (front - back + (front + back) * cosine) / 2,
        0,
        (outer - inner + (outer + inner) * sine) / 2,
      ]),
    );
  });
}

function createPart(segment: Segment, bone: Basis, seams: Seam[], side?: Side): BodyPart {
  return {
    segment,
    side,
    seams,
    rings: createRings(segment, (distance) => translateBasis(bone, [0, distance, 0])),
  };
}

/** Foot profiles run along the foot's forward axis. */
function toFootBone(basis: Basis): Basis {
  return { ...basis, up: basis.forward, forward: basis.up };
}

function buildHand({ hand, pose }: Arm, wrist: Seam, side: Side): BodyPart[] {
  if ((pose.hand ?? 'fist') !== 'fist') return [createPart('openHand', hand, [wrist], side)];
  const thumbBase = toWorldPoint(hand, THUMB_BASE);
  const thumbAxis = getDirection(thumbBase, toWorldPoint(hand, THUMB_TIP));
  return [
    createPart('fist', hand, [wrist], side),
    createPart('thumb', createBasis(thumbBase, thumbAxis, hand.forward), [wrist], side),
  ];
}

function buildArm(skeleton: Skeleton, side: Side, shoulder: Seam, trunk: Seam): BodyPart[] {
  const { arm } = skeleton[side];
  const { chest } = skeleton;
  const elbow = { center: arm.joint, radius: 7 };
  const wrist = { center: arm.hand.origin, radius: 7 };
  const nape = toWorldPoint(chest, [-2.6, 6.5 + (arm.pose.shrug ?? 0) * 0.4, 0]);
  const trapezius = createBasis(nape, getDirection(nape, add(arm.root, chest.up)), chest.forward);
  return [
    createPart('trapezius', trapezius, [trunk, shoulder]),
    createPart('upperArm', arm.proximal, [shoulder, elbow], side),
    createPart('forearm', arm.distal, [elbow, wrist], side),
    ...buildHand(arm, wrist, side),
  ];
}

function buildLeg(skeleton: Skeleton, side: Side, hip: Seam, trunk: Seam): BodyPart[] {
  const { leg } = skeleton[side];
  const { pelvis } = skeleton;
  const knee = { center: leg.joint, radius: 8.5 };
  const ankle = { center: leg.end, radius: 30 };
  // The glute follows the thigh through part of its rotation.
  const gluteAxis = normalize(add(pelvis.up, leg.proximal.up, -0.45));
  const gluteForward = add(pelvis.forward, leg.proximal.forward, 0.3);
  const glute = mirrorBasis(createBasis(leg.root, gluteAxis, gluteForward), SIDE_SIGNS[side]);
  return [
    createPart('glute', translateBasis(glute, [-3, 0, -0.8]), [trunk, hip], side),
    createPart('thigh', leg.proximal, [hip, knee], side),
    createPart('shin', leg.distal, [knee, ankle], side),
    createPart('foot', toFootBone({ ...leg.foot, origin: leg.end }), [ankle], side),
    createPart('toes', toFootBone(leg.toes), [ankle], side),
  ];
}

export function buildBody(skeleton: Skeleton): BodyPart[] {
  const trunk = { center: skeleton.pelvis.origin, radius: Infinity };
  const skullBase = { center: toWorldPoint(skeleton.head, [-4, 2, 0]), radius: 8.5 };
  const face = { center: skeleton.head.origin, radius: Infinity };
  const torsoSeams = [trunk];
  const limbs = SIDES.flatMap((side) => {
    const shoulder = { center: skeleton[side].arm.root, radius: 8.5 };
    const hip = { center: skeleton[side].leg.root, radius: 15.5 };
    torsoSeams.push(shoulder, hip);
    return [...buildArm(skeleton, side, shoulder, trunk), ...buildLeg(skeleton, side, hip, trunk)];
  });
  const torsoRings = createRings('torso', (height) =>
    getSpineBasis(skeleton.pose, skeleton.pelvis, height),
  );
  return [
    { segment: 'torso', rings: torsoRings, seams: torsoSeams },
    createPart('neck', skeleton.neck, [trunk, skullBase]),
    createPart('head', skeleton.head, [skullBase, face]),
    createPart('nose', skeleton.head, [face]),
    ...limbs,
  ];
}
