import { createWheel } from './discs';
import {
  resolveLocation,
  resolvePoint,
  resolvePadSurface,
  type BuildContext,
  type Location,
  type SurfaceLocation,
} from './locations';
import {
  BEAM_WIDTH,
  createBox,
  createPad,
  createPost,
  createSphere,
  createTube,
  getPadMount,
  getSurfaceBetween,
  type EquipmentTone,
  type Solid,
} from './solids';
import { createBasis, WORLD, type Basis } from '../geometry/basis';
import {
  add,
  getDistance,
  getMidpoint,
  normalize,
  Z_AXIS,
  type Point,
  type Vector,
} from '../geometry/vector';

export const ROLLER_RADIUS = 6;
const DEFAULT_PAD_WIDTH = 28;

interface PadOptions {
  width?: number;
  /** Adds a post from the pad to the floor. */
  hasPost?: boolean;
}

export type Primitive =
  | { type: 'beam'; points: readonly Location[]; width?: number; tone?: EquipmentTone }
  | { type: 'post'; top: Location }
  | ({ type: 'pad'; from: Location; to: Location } & PadOptions)
  | ({ type: 'bodyPad'; at: SurfaceLocation; length: number } & PadOptions)
  | { type: 'roller'; at: Location; radius?: number; width?: number; axis?: Point }
  | { type: 'lever'; pivot: Location; to: Location }
  | { type: 'footPlate'; length?: number; width?: number }
  | { type: 'box'; fromX: number; toX: number; height: number; z?: number; width?: number }
  | { type: 'wall'; x: number; height?: number }
  | { type: 'stabilityBall'; at: Location; radius?: number };

function createMountedPad(
  surface: Basis,
  length: number,
  options: PadOptions,
  padName?: string,
): Solid[] {
  const pad = createPad(surface, length, options.width ?? DEFAULT_PAD_WIDTH, padName);
  return options.hasPost ? [pad, ...createPost(getPadMount(surface))] : [pad];
}

/** The arm swings in the pivot's xy plane, and a crossbar along z joins it to `end`. */
function createLever(pivot: Vector, end: Vector): Solid[] {
  const corner: Vector = [end[0], end[1], pivot[2]];
  return [
    {
      ...createWheel(pivot, Z_AXIS, 5.5, 7),
      rigidSpan: { name: 'lever', length: getDistance(pivot, corner) },
    },
    ...createTube([pivot, corner, end], 2),
  ];
}

function getFootPlateSurface(context: BuildContext): Basis {
  const { toes } = context.skeletons[context.frame][context.side ?? 'right'].leg;
  const direction = normalize([toes.forward[0], toes.forward[1], 0]);
  return createBasis(add(resolveLocation('toes', context), direction, -6), direction, toes.up);
}

export function buildPrimitive(item: Primitive, context: BuildContext): Solid[] {
  const resolve = (location: Location): Vector => resolveLocation(location, context);
  switch (item.type) {
    case 'beam':
      return createTube(
        item.points.map(resolve),
        (item.width ?? BEAM_WIDTH) / 2,
        item.tone ?? 'dark',
      );
    case 'post':
      return createPost(resolve(item.top));
    case 'pad': {
      const ends = [resolve(item.from), resolve(item.to)] as const;
      return createMountedPad(getSurfaceBetween(...ends), getDistance(...ends), item);
    }
    case 'bodyPad': {
      const surface = resolvePadSurface(item.at, context);
      return createMountedPad(surface, item.length, item, `${item.at.segment} pad`);
    }
    case 'roller':
      return [
        createWheel(
          resolve(item.at),
          normalize(resolvePoint(item.axis ?? Z_AXIS, context)),
          item.radius ?? ROLLER_RADIUS,
          item.width ?? 42,
        ),
      ];
    case 'lever':
      return createLever(resolve(item.pivot), resolve(item.to));
    case 'footPlate':
      return [createPad(getFootPlateSurface(context), item.length ?? 46, item.width ?? 52)];
    case 'box': {
      const origin = getMidpoint(
        resolve([item.fromX, 0, item.z]),
        resolve([item.toX, item.height, item.z]),
      );
      return [
        createBox(
          { ...WORLD, origin },
          [Math.abs(item.toX - item.fromX), item.height, item.width ?? 52],
          'dark',
        ),
      ];
    }
    case 'wall': {
      const { x, height = 190 } = item;
      return buildPrimitive(
        { type: 'box', fromX: x, toX: x + (x > 0 ? 6 : -6), height, width: 70 },
        context,
      );
    }
    case 'stabilityBall':
      return [
        { ...createSphere(resolve(item.at), item.radius ?? 30, 'dark'), padName: 'stability ball' },
      ];
  }
}
