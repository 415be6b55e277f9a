import { getSection } from '../body/profiles';
import {
  createBasis,
  mirrorBasis,
  rotateBasis,
  translateBasis,
  type Basis,
} from '../geometry/basis';
import {
  add,
  getMidpoint,
  normalize,
  ORIGIN,
  scaleZ,
  toVector,
  type Point,
  type Vector,
} from '../geometry/vector';
import type { Arm } from '../rig/arm';
import { getLandmark, type Landmark } from '../rig/landmarks';
import { SIDE_SIGNS, SIDES, type FrameName, type Side } from '../rig/pose';
import type { Skeleton } from '../rig/skeleton';
import { getSpineBasis } from '../rig/spine';

export interface BuildContext {
  skeletons: Record<FrameName, Skeleton>;
  frame: FrameName;
  viewBasis: Basis;
  farSide: Side | null;
  /** The side that landmarks refer to. If omitted, they are midpoints of both sides. */
  side?: Side;
  /** True for the left copy of a two-sided item, whose z coordinates are negated. */
  isMirrored?: boolean;
}

interface BodyLocation {
  /** Defaults to the item's side. */
  side?: Side;
  /** Reads the body in this frame, so that the location is the same in both. */
  frame?: FrameName;
  /** Added along the world's axes. */
  offset?: Point;
  /** Replaces the z coordinate. */
  z?: number;
}

export interface LandmarkLocation extends BodyLocation {
  landmark: Landmark;
}

/** A point on the skin. */
export interface SurfaceLocation extends BodyLocation {
  segment: 'torso' | 'head' | 'upperArm' | 'forearm' | 'thigh' | 'shin';
  face: 'front' | 'back' | 'outer' | 'inner';
  /** Centimetres along the segment from its proximal joint; from the hip for the torso. */
  distance: number;
  /** Centimetres away from the skin. */
  gap?: number;
}

export type Location = Point | Landmark | LandmarkLocation | SurfaceLocation;

const FACE_ANGLES = { front: 0, outer: 90, back: 180, inner: 270 };

export function resolvePoint(point: Point, context: BuildContext): Vector {
  return scaleZ(toVector(point), context.isMirrored ? -1 : 1);
}

function adjustPoint(
  point: Vector,
  { offset = ORIGIN, z }: BodyLocation,
  context: BuildContext,
): Vector {
  const moved = add(point, resolvePoint(offset, context));
  return z === undefined ? moved : resolvePoint([moved[0], moved[1], z], context);
}

function getSectionBasis(
  skeleton: Skeleton,
  { segment, distance }: SurfaceLocation,
  side: Side,
): Basis {
  if (segment === 'torso')
    return mirrorBasis(getSpineBasis(skeleton.pose, skeleton.pelvis, distance), SIDE_SIGNS[side]);
  const { arm, leg } = skeleton[side];
  const head = mirrorBasis(skeleton.head, SIDE_SIGNS[side]);
  const bones = {
    head,
    upperArm: arm.proximal,
    forearm: arm.distal,
    thigh: leg.proximal,
    shin: leg.distal,
  };
  return translateBasis(bones[segment], [0, distance, 0]);
}

/** Returns a basis on the skin, with `forward` pointing out of the body and `up` along the bone. */
function resolveSurface(location: SurfaceLocation, context: BuildContext): Basis {
  const skeleton = context.skeletons[location.frame ?? context.frame];
  const [, front, back, outer, inner] = getSection(location.segment, location.distance);
  const depth = { front, back, outer, inner }[location.face] + (location.gap ?? 0);
  function getSurface(defaultSide: Side): Basis {
    const section = getSectionBasis(
      skeleton,
      location,
      location.side ?? context.side ?? defaultSide,
    );
    return translateBasis(rotateBasis(section, 'forward', 'lateral', FACE_ANGLES[location.face]), [
      depth,
      0,
      0,
    ]);
  }
  const [right, left] = [getSurface('right'), getSurface('left')];
  const origin = adjustPoint(getMidpoint(right.origin, left.origin), location, context);
  return createBasis(origin, normalize(add(right.up, left.up)), add(right.forward, left.forward));
}

/** Returns the face of a pad that lies against the skin at `location`. */
export function resolvePadSurface(location: SurfaceLocation, context: BuildContext): Basis {
  return rotateBasis(resolveSurface(location, context), 'forward', 'lateral', 180);
}

export function resolveLocation(location: Location, context: BuildContext): Vector {
  if (typeof location === 'string') return resolveLocation({ landmark: location }, context);
  if ('segment' in location) return resolveSurface(location, context).origin;
  if (!('landmark' in location)) return resolvePoint(location, context);
  const skeleton = context.skeletons[location.frame ?? context.frame];
  return adjustPoint(
    getLandmark(skeleton, location.landmark, location.side ?? context.side),
    location,
    context,
  );
}

/** Returns the arm of the item's side, or both arms if it has none. */
export function getArms({ skeletons, frame, side }: BuildContext): Arm[] {
  return (side ? [side] : SIDES).map((armSide) => skeletons[frame][armSide].arm);
}

/** Returns the z signs of paired parts to draw. A profile omits the near one, which hides the body. */
export function getVisibleSigns({ farSide }: BuildContext): number[] {
  return farSide ? [SIDE_SIGNS[farSide]] : [1, -1];
}
