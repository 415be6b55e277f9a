import { createLathe, type LatheRow, type Solid } from './solids';
import type { Vector } from '../geometry/vector';
import type { Tone } from '../render/palette';

/** A concentric band of a disc's face, from the previous band's radius out to `radius`. */
type Band = readonly [radius: number, tone: Tone];

function createDisc(
  center: Vector,
  axis: Vector,
  thickness: number,
  bands: readonly Band[],
  sideCount?: number,
): Solid {
  const createFace = (offset: number): LatheRow[] =>
    bands.flatMap(([radius, tone], index): LatheRow[] => [
      [offset, bands[index - 1]?.[0] ?? 0, tone],
      [offset, radius, tone],
    ]);
  const rows = [...createFace(-thickness / 2), ...createFace(thickness / 2).reverse()];
  return { ...createLathe(center, axis, rows, sideCount), isOutlined: true };
}

export function createPlate(center: Vector, axis: Vector, radius: number): Solid {
  return createDisc(center, axis, 5.5, [
    [3.4, 'light'],
    [radius * 0.68, 'dark'],
    [radius * 0.68 + 1, 'shadow'],
    [radius - 1.8, 'dark'],
    [radius, 'light'],
  ]);
}

/** Creates a light cylinder with dark end faces: a roller, pulley, wheel or dumbbell head. */
export function createWheel(
  center: Vector,
  axis: Vector,
  radius: number,
  thickness: number,
  sideCount?: number,
): Solid {
  return createDisc(
    center,
    axis,
    thickness,
    [
      [radius - 1.8, 'dark'],
      [radius, 'light'],
    ],
    sideCount,
  );
}
