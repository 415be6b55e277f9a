import {
  createBasis,
  toLocalPoint,
  toWorldPoint,
  translateBasis,
  type Basis,
} from '../geometry/basis';
import { createUnitCircle, type Rings } from '../geometry/mesh';
import {
  add,
  getDirection,
  getDistance,
  getMidpoint,
  setHeight,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  type Vector,
} from '../geometry/vector';
import type { Tone } from '../render/palette';

const PAD_THICKNESS = 6;
export const BEAM_WIDTH = 5;

export type EquipmentTone = Extract<Tone, 'shadow' | 'dark' | 'light' | 'band'>;

export interface Solid {
  rings: Rings;
  /** For each pair of consecutive rings, the tones of equal arcs around it. */
  faceTones: Tone[][];
  /** Returns the approximate distance from the surface in cm, negative inside. */
  getSignedDistance: (point: Vector) => number;
  /** True if an outline separates the solid from the equipment behind it. */
  isOutlined?: boolean;
  /** True if a cropped view must contain the solid. */
  isEssential?: boolean;
  /** Set if the body must rest on this solid; names it in check failures. */
  padName?: string;
  /** Set if the solid is a bar, whose axis must stay outside the body. */
  barAxis?: readonly [Vector, Vector];
  /** A distance that must be equal in both frames. */
  rigidSpan?: { name: string; length: number };
}

/** A ring of a surface of revolution. `tone` colours the faces between it and the next ring. */
export type LatheRow = readonly [offset: number, radius: number, tone: Tone];

export function createLathe(
  origin: Vector,
  axis: Vector,
  rows: readonly LatheRow[],
  sideCount = 36,
): Solid {
  const basis = createBasis(origin, axis, X_AXIS);
  const circle = createUnitCircle(sideCount);
  const offsets = rows.map(([offset]) => offset);
  const maxRadius = Math.max(...rows.map(([, radius]) => radius));
  return {
    rings: rows.map(([offset, radius]) =>
      circle.map(([cosine, sine]) => toWorldPoint(basis, [cosine * radius, offset, sine * radius])),
    ),
    faceTones: rows.map(([, , tone]) => [tone]),
    getSignedDistance(point): number {
      const [x, y, z] = toLocalPoint(basis, point);
      return Math.max(
        Math.hypot(x, z) - maxRadius,
        Math.min(...offsets) - y,
        y - Math.max(...offsets),
      );
    },
  };
}

/** Creates a cylinder with hemispherical ends. */
export function createRod(
  from: Vector,
  to: Vector,
  radius: number,
  tone: EquipmentTone = 'light',
): Solid {
  const length = getDistance(from, to);
  const arcStepCount = radius > 4 ? 12 : 3;
  const arc = createUnitCircle(arcStepCount * 4).slice(0, arcStepCount + 1);
  const rows = [
    ...arc.map(([cosine, sine]): LatheRow => [-cosine * radius, sine * radius, tone]),
    ...arc.map(([cosine, sine]): LatheRow => [length + sine * radius, cosine * radius, tone]),
  ];
  return createLathe(from, length > 0 ? getDirection(from, to) : Y_AXIS, rows, arcStepCount * 4);
}

export function createSphere(center: Vector, radius: number, tone: EquipmentTone): Solid {
  return {
    ...createRod(center, center, radius, tone),
    getSignedDistance: (point) => getDistance(point, center) - radius,
  };
}

export function createTube(
  points: readonly Vector[],
  radius: number,
  tone?: EquipmentTone,
): Solid[] {
  return points
    .slice(1)
    .map((point, index) => createRod(points[index] ?? point, point, radius, tone));
}

/** Creates the dark structural tubing of a machine along `points`. */
export function createBeams(...points: Vector[]): Solid[] {
  return createTube(points, BEAM_WIDTH / 2, 'dark');
}

/** Returns the ends of the line of `length` along `axis` that is centred on `center`. */
export function getSpan(center: Vector, axis: Vector, length: number): [Vector, Vector] {
  return [add(center, axis, -length / 2), add(center, axis, length / 2)];
}

/** Creates a vertical beam from `top` down to a cross-shaped foot on the floor. */
export function createPost(top: Vector): Solid[] {
  const foot = setHeight(top, BEAM_WIDTH / 2);
  return [
    ...createBeams(top, foot),
    ...[X_AXIS, Z_AXIS].flatMap((axis) => createBeams(...getSpan(foot, axis, 26))),
  ];
}

/** Creates a box centred on `basis`, with `size` along its forward, up and lateral axes. */
export function createBox(basis: Basis, size: Vector, tone: EquipmentTone): Solid {
  const [x, y, z] = [size[0] / 2, size[1] / 2, size[2] / 2];
  const corners = [
    [x, z],
    [x, -z],
    [-x, -z],
    [-x, z],
    [x, z],
  ] as const;
  const createRing = (height: number, factor: number): Vector[] =>
    corners.map(([forward, lateral]) =>
      toWorldPoint(basis, [forward * factor, height, lateral * factor]),
    );
  // Faces that point along the world's x axis are darker, which separates a box's sides.
  const shadedTone = tone === 'light' ? 'dark' : 'shadow';
  const getTone = (normal: Vector): Tone => (Math.abs(normal[0]) > 0.75 ? shadedTone : tone);
  const sideTones = [basis.forward, basis.lateral, basis.forward, basis.lateral].map(getTone);
  const endTones = sideTones.map(() => getTone(basis.up));
  return {
    rings: [createRing(-y, 0), createRing(-y, 1), createRing(y, 1), createRing(y, 0)],
    faceTones: [endTones, sideTones, endTones, endTones],
    getSignedDistance(point): number {
      const local = toLocalPoint(basis, point);
      return Math.max(Math.abs(local[0]) - x, Math.abs(local[1]) - y, Math.abs(local[2]) - z);
    },
  };
}

/** Creates a pad behind `surface`, whose forward axis is the normal of the padded face. */
export function createPad(surface: Basis, length: number, width: number, padName?: string): Solid {
  const center = translateBasis(surface, [-PAD_THICKNESS / 2, 0, 0]);
  const box = createBox(center, [PAD_THICKNESS, length, width], 'light');
  // Measured in a box twice as thick, so that penetration keeps growing past the pad's centre.
  const contactVolume = createBox(
    translateBasis(surface, [-PAD_THICKNESS, 0, 0]),
    [2 * PAD_THICKNESS, length, width],
    'light',
  );
  return { ...box, isOutlined: true, getSignedDistance: contactVolume.getSignedDistance, padName };
}

/** Returns the point where a beam meets the back of the pad behind `surface`. */
export function getPadMount(surface: Basis, offset = 0): Vector {
  return toWorldPoint(surface, [-PAD_THICKNESS - 1, offset, 0]);
}

/** Returns the upward-facing surface that runs between two points. */
export function getSurfaceBetween(from: Vector, to: Vector): Basis {
  return createBasis(getMidpoint(from, to), getDirection(from, to), Y_AXIS);
}
