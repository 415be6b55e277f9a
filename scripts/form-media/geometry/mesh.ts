import type { Vector } from './vector';

/** A surface of consecutive rings. All have the same length, and each ends on its first point. */
export type Rings = readonly (readonly Vector[])[];

interface Bounds {
  minimum: Vector;
  maximum: Vector;
}

export function getBounds(points: readonly Vector[]): Bounds {
  const getExtreme = (select: (a: number, b: number) => number, initial: number): Vector => [
    points.reduce((value, point) => select(value, point[0]), initial),
    points.reduce((value, point) => select(value, point[1]), initial),
    points.reduce((value, point) => select(value, point[2]), initial),
  ];
  return { minimum: getExtreme(Math.min, Infinity), maximum: getExtreme(Math.max, -Infinity) };
}

export function getVertices(meshes: readonly { rings: Rings }[]): Vector[] {
  // concat is an order of magnitude faster than flat.
  return new Array<Vector>().concat(...meshes.flatMap((mesh) => mesh.rings));
}

/** Returns a closed regular polygon on the unit circle. */
export function createUnitCircle(sideCount: number): [cosine: number, sine: number][] {
  return Array.from({ length: sideCount + 1 }, (_, index) => {
    const radians = (2 * Math.PI * index) / sideCount;
    return [Math.cos(radians), Math.sin(radians)];
  });
}
