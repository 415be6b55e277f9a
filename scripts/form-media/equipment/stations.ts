import { BAR_RADIUS } from './bars';
import { createPlate } from './discs';
import {
  getVisibleSigns,
  resolveLocation,
  resolvePoint,
  type BuildContext,
  type Location,
} from './locations';
import { createBeams, createPost, createRod, createTube, getSpan, type Solid } from './solids';
import { createBasis, toWorldPoint } from '../geometry/basis';
import { createUnitCircle } from '../geometry/mesh';
import {
  add,
  getDirection,
  getDistance,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  type Point,
  type Vector,
} from '../geometry/vector';
import { SIDE_SIGNS, SIDES } from '../rig/pose';

const UPRIGHT_HALF_SPACING = 52;
const RING_RADIUS = 9;

export type Station =
  | { type: 'rack'; x: number; hookHeight: number }
  /** `at` defaults to the hands of the start frame. */
  | { type: 'pullUpBar'; at?: Location }
  /** Fitted to the hands of the start frame. */
  | { type: 'dipBars' }
  /** `x` is the position of the uprights; the skids extend away from x = 0. */
  | { type: 'sled'; x: number }
  /** A ring or suspension handle on a strap. `to` defaults to 'hand'. */
  | { type: 'ring'; anchor: Point; to?: Location };

function createRack(x: number, hookHeight: number, context: BuildContext): Solid[] {
  return getVisibleSigns(context).flatMap((sign) => {
    const hook: Vector = [x, hookHeight - 3, sign * UPRIGHT_HALF_SPACING];
    const direction = x > 0 ? -1 : 1;
    return [
      ...createPost(add(hook, [0, 14, 0])),
      ...createTube(
        [hook, add(hook, [direction * 8, 0, 0]), add(hook, [direction * 10, 5, 0])],
        1.5,
        'dark',
      ),
    ];
  });
}

function createPullUpBar(center: Vector, context: BuildContext): Solid[] {
  if (!context.farSide) {
    const ends = getSpan(center, Z_AXIS, 128);
    return [
      createRod(...ends, BAR_RADIUS),
      ...ends.flatMap((end) => createPost(add(end, [0, 4, 0]))),
    ];
  }
  // In profile, an upright in line with the bar would merge with the body, so it is set back.
  const farEnd = add(center, Z_AXIS, SIDE_SIGNS[context.farSide] * 45);
  const top = add(farEnd, X_AXIS, -48);
  return [
    createRod(...getSpan(center, Z_AXIS, 90), 2),
    createRod(farEnd, top, 2.5, 'dark'),
    createRod(add(top, [24, 0, 0]), add(top, [0, -24, 0]), 1.8, 'dark'),
    ...createPost(top),
  ];
}

function createDipBars(context: BuildContext): Solid[] {
  return SIDES.flatMap((side) => {
    const { grip } = context.skeletons.start[side].arm;
    const hasPosts = getVisibleSigns(context).includes(SIDE_SIGNS[side]);
    const posts = hasPosts ? getSpan(add(grip, [0, -2, 0]), X_AXIS, 72).flatMap(createPost) : [];
    return [createRod(...getSpan(grip, X_AXIS, 84), 2.2), ...posts];
  });
}

function createRing(anchor: Vector, grip: Vector, context: BuildContext): Solid[] {
  const basis = createBasis(grip, getDirection(grip, anchor), context.viewBasis.forward);
  const circle = createUnitCircle(14).map(([cosine, sine]) =>
    toWorldPoint(basis, [sine * RING_RADIUS, (1 - cosine) * RING_RADIUS, 0]),
  );
  const strap = createRod(toWorldPoint(basis, [0, 2 * RING_RADIUS, 0]), anchor, 1.2, 'dark');
  return [
    ...createTube(circle, 1.4),
    { ...strap, rigidSpan: { name: 'strap', length: getDistance(anchor, grip) } },
    createRod(...getSpan(anchor, context.viewBasis.forward, 14), 2.5, 'dark'),
  ];
}

function createSled(x: number): Solid[] {
  const direction = x > 0 ? 1 : -1;
  const getPoint = (offset: number, y: number, z = 0): Vector => [x + direction * offset, y, z];
  return [
    ...[22, -22].flatMap((z) => [
      ...createBeams(getPoint(-8, 2.5, z), getPoint(56, 2.5, z), getPoint(64, 9, z)),
      createRod(getPoint(0, 4, z), getPoint(0, 108, z), 2),
    ]),
    ...createBeams(...getSpan(getPoint(28, 4), Z_AXIS, 44)),
    createRod(getPoint(28, 4), getPoint(28, 44), 2.3),
    ...[10, 17, 24].map((y) => createPlate(getPoint(28, y), Y_AXIS, 21)),
  ];
}

export function buildStation(item: Station, context: BuildContext): Solid[] {
  switch (item.type) {
    case 'rack':
      return createRack(item.x, item.hookHeight, context);
    case 'pullUpBar':
      return createPullUpBar(
        resolveLocation(item.at ?? { landmark: 'hand', frame: 'start' }, context),
        context,
      );
    case 'dipBars':
      return createDipBars(context);
    case 'sled':
      return createSled(item.x);
    case 'ring':
      return createRing(
        resolvePoint(item.anchor, context),
        resolveLocation(item.to ?? 'hand', context),
        context,
      );
  }
}
