import { createPlate } from './discs';
import {
  getVisibleSigns,
  resolveLocation,
  resolvePoint,
  type BuildContext,
  type Location,
} from './locations';
import { createSmithFrame } from './smith-machine';
import { createPost, createRod, createTube, getSpan, type Solid } from './solids';
import {
  add,
  getDirection,
  getDistance,
  X_AXIS,
  Z_AXIS,
  type Point,
  type Vector,
} from '../geometry/vector';

export const BAR_RADIUS = 1.6;
const SLEEVE_RADIUS = 2.3;
const FULL_PLATE_RADIUS = 22.5;

export interface Barbell {
  /** A 'smithMachine' adds a frame, with guide rails at the hands' start position. */
  type: 'barbell' | 'ezBar' | 'smithMachine';
  /** Centre of a bar along z. If omitted, the bar passes through both hands. */
  at?: Location;
  /** 0 draws an empty bar. */
  plateRadius?: number;
}

export interface TrapBar {
  type: 'trapBar';
}

export interface Landmine {
  type: 'landmine';
  pivot: Point;
  /** The loaded end. Defaults to 'hand'. */
  to?: Location;
}

function createSleeves(
  center: Vector,
  axis: Vector,
  plateOffset: number,
  plateRadius: number,
  context: BuildContext,
): Solid[] {
  if (plateRadius === 0) return [];
  return getVisibleSigns(context).flatMap((sign) => {
    const getPoint = (offset: number): Vector => add(center, axis, sign * (plateOffset + offset));
    return [
      createPlate(getPoint(0), axis, plateRadius),
      createPlate(getPoint(6.6), axis, plateRadius * 0.74),
      createRod(getPoint(-4), getPoint(16), SLEEVE_RADIUS),
    ];
  });
}

function createCamberedShaft(from: Vector, to: Vector, center: Vector): Solid[] {
  const axis = getDirection(from, to);
  const bends = [-16, -9, 0, 9, 16].map((offset, index) =>
    add(add(center, axis, offset), [2, 3, 0], index % 2),
  );
  return createTube([from, ...bends, to], BAR_RADIUS);
}

export function buildBarbell(item: Barbell, context: BuildContext): Solid[] {
  const { left, right } = context.skeletons[context.frame];
  const isCambered = item.type === 'ezBar';
  const center = resolveLocation(item.at ?? 'hand', context);
  const axis = item.at ? Z_AXIS : getDirection(left.arm.grip, right.arm.grip);
  const gripWidth = item.at ? 54 : getDistance(left.arm.grip, right.arm.grip);
  // A profile shortens the bar, so that the far plate stays behind the hands.
  const plateOffset = Math.max(gripWidth / 2 + 14, context.farSide || isCambered ? 40 : 62);
  const getEnd = (sign: number): Vector =>
    add(
      center,
      axis,
      sign * (getVisibleSigns(context).includes(sign) ? plateOffset : gripWidth / 2 + 5),
    );
  const barAxis = [getEnd(-1), getEnd(1)] as const;
  const shaft = isCambered
    ? createCamberedShaft(...barAxis, center)
    : [createRod(...barAxis, BAR_RADIUS)];
  return [
    ...shaft.map((solid, index) =>
      index > 0
        ? solid
        : { ...solid, barAxis, rigidSpan: { name: 'grip width', length: gripWidth } },
    ),
    ...createSleeves(
      center,
      axis,
      plateOffset,
      item.plateRadius ?? (isCambered ? 14 : FULL_PLATE_RADIUS),
      context,
    ),
    ...(item.type === 'smithMachine' ? createSmithFrame(plateOffset - 7, context) : []),
  ];
}

export function buildTrapBar(context: BuildContext): Solid[] {
  const { left, right } = context.skeletons[context.frame];
  const center = resolveLocation('hand', context);
  const halfWidth = getDistance(left.arm.grip, right.arm.grip) / 2;
  const getCorner = (x: number, z: number): Vector => add(center, [x, 0, z]);
  const frame = [1, -1].flatMap((sign) => [
    ...createTube(
      [
        getCorner(0, -halfWidth - 14),
        getCorner(sign * 29, 14 - halfWidth),
        getCorner(sign * 29, halfWidth - 14),
        getCorner(0, halfWidth + 14),
      ],
      BAR_RADIUS,
    ),
    createRod(...getSpan(getCorner(0, sign * halfWidth), X_AXIS, 29), BAR_RADIUS),
  ]);
  return [...frame, ...createSleeves(center, Z_AXIS, halfWidth + 19, FULL_PLATE_RADIUS, context)];
}

export function buildLandmine(item: Landmine, context: BuildContext): Solid[] {
  const pivot = resolvePoint(item.pivot, context);
  const end = resolveLocation(item.to ?? 'hand', context);
  const axis = getDirection(pivot, end);
  return [
    {
      ...createRod(pivot, end, BAR_RADIUS),
      barAxis: [pivot, end],
      rigidSpan: { name: 'landmine', length: getDistance(pivot, end) },
    },
    createRod(add(end, axis, -30), add(end, axis, 4), SLEEVE_RADIUS),
    createPlate(add(end, axis, -22), axis, 16),
    ...createPost(pivot),
  ];
}
