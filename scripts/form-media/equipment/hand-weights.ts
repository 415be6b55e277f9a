import { BAR_RADIUS } from './bars';
import { createPlate, createWheel } from './discs';
import { resolveLocation, resolvePoint, type BuildContext, type Location } from './locations';
import { createLathe, createRod, createSphere, createTube, getSpan, type Solid } from './solids';
import { createBasis, toWorldPoint, type Basis } from '../geometry/basis';
import {
  add,
  dot,
  getAngle,
  getPerpendicular,
  normalize,
  rotateToward,
  scale,
  Z_AXIS,
  type Point,
  type Vector,
} from '../geometry/vector';
import { SIDE_SIGNS } from '../rig/pose';

/** A dumbbell closer than this many degrees to the view axis is unrecognizable. */
const MIN_DUMBBELL_VIEW_ANGLE = 42;

export interface HandWeight {
  type: 'dumbbell' | 'kettlebell' | 'plate' | 'medicineBall' | 'abWheel';
  /** Defaults to 'hand'. */
  at?: Location;
  /** A dumbbell's handle, a plate's or wheel's axle, or the direction from a kettlebell's handle to its bell. */
  axis?: Point;
  /** Radius of a plate, ball or wheel. */
  radius?: number;
}

function turnFromViewAxis(axis: Vector, { viewBasis, farSide, side }: BuildContext): Vector {
  const nearEnd = scale(axis, dot(axis, viewBasis.lateral) < 0 ? -1 : 1);
  if (getAngle(nearEnd, viewBasis.lateral) >= MIN_DUMBBELL_VIEW_ANGLE) return axis;
  // The near end turns to the screen's left in profile, and outward otherwise.
  const hint = farSide ? scale(viewBasis.forward, -1) : scale(Z_AXIS, SIDE_SIGNS[side ?? 'right']);
  const screenDirection = getPerpendicular(viewBasis.lateral, add(nearEnd, hint, 0.3));
  return rotateToward(viewBasis.lateral, screenDirection, MIN_DUMBBELL_VIEW_ANGLE);
}

function createDumbbell(center: Vector, axis: Vector): Solid[] {
  const heads = getSpan(center, axis, 25);
  return [
    createRod(...heads, BAR_RADIUS),
    ...heads.map((head) => createWheel(head, axis, 7.4, 7, 6)),
  ];
}

function createKettlebell(handle: Basis): Solid[] {
  const outline: Vector[] = [
    [-6, 11, 0],
    [-8.4, 3.4, 0],
    [-6, 0, 0],
    [6, 0, 0],
    [8.4, 3.4, 0],
    [6, 11, 0],
  ];
  return [
    ...createTube(
      outline.map((point) => toWorldPoint(handle, point)),
      BAR_RADIUS,
    ),
    createSphere(toWorldPoint(handle, [0, 17, 0]), 10, 'light'),
  ];
}

function createMedicineBall(center: Vector, radius: number, viewBasis: Basis): Solid[] {
  const grooves = [25, 115].map((degrees) => {
    const axis = rotateToward(
      rotateToward(viewBasis.forward, viewBasis.up, degrees),
      viewBasis.lateral,
      20,
    );
    return createLathe(center, axis, [
      [-0.5, radius + 0.15, 'shadow'],
      [0.5, radius + 0.15, 'shadow'],
    ]);
  });
  return [createSphere(center, radius, 'light'), ...grooves];
}

export function buildHandWeight(item: HandWeight, context: BuildContext): Solid[] {
  const skeleton = context.skeletons[context.frame];
  const center = resolveLocation(item.at ?? 'hand', context);
  const axis = item.axis && normalize(resolvePoint(item.axis, context));
  const hand = context.side && skeleton[context.side].arm.hand;
  const fingerDirection =
    hand?.up ?? normalize(add(skeleton.right.arm.hand.up, skeleton.left.arm.hand.up));
  switch (item.type) {
    case 'dumbbell':
      return createDumbbell(
        center,
        turnFromViewAxis(axis ?? hand?.forward ?? fingerDirection, context),
      );
    case 'kettlebell': {
      const handleAxis = turnFromViewAxis(hand?.forward ?? skeleton.chest.lateral, context);
      return createKettlebell(createBasis(center, axis ?? fingerDirection, handleAxis));
    }
    case 'plate':
      return [createPlate(center, axis ?? skeleton.chest.forward, item.radius ?? 17)];
    case 'medicineBall':
      return createMedicineBall(center, item.radius ?? 13, context.viewBasis);
    case 'abWheel':
      return [
        createWheel(center, axis ?? Z_AXIS, item.radius ?? 10, 6),
        createRod(...getSpan(center, axis ?? Z_AXIS, 34), BAR_RADIUS),
      ];
  }
}
