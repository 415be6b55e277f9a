import { rotateBasis, toLocalPoint, translateBasis, WORLD, type Basis } from '../geometry/basis';
import { getBounds } from '../geometry/mesh';
import { getMidpoint, subtract, type Vector } from '../geometry/vector';

/** Cells along each side of the depth field: two for each pixel of the image. */
export const FIELD_SIZE = 1080;

/** Degrees. Yaw 0 looks at the figure's right side and 90 at its front; pitch 90 looks down. */
interface ViewAngles {
  yaw: number;
  pitch?: number;
}

const NAMED_VIEWS = {
  side: { yaw: 6 },
  front: { yaw: 90 },
  back: { yaw: -90 },
  'front-quarter': { yaw: 48, pitch: 10 },
  'back-quarter': { yaw: -48, pitch: 10 },
} satisfies Record<string, ViewAngles>;

export type View = keyof typeof NAMED_VIEWS | ViewAngles;

/** An orthographic camera. In `basis`, x is screen right, y is screen up and z faces the viewer. */
export interface Camera {
  basis: Basis;
  cellsPerCm: number;
}

export function getViewBasis(view: View): Basis {
  const { yaw, pitch }: ViewAngles = typeof view === 'string' ? NAMED_VIEWS[view] : view;
  return rotateBasis(rotateBasis(WORLD, 'lateral', 'forward', yaw), 'lateral', 'up', pitch);
}

/** Returns the camera that centres `points` inside `margin`, a fraction of the image's side. */
export function fitCamera(
  viewBasis: Basis,
  points: readonly Vector[],
  margin: number,
  minExtentCm = 0,
): Camera {
  const { minimum, maximum } = getBounds(points.map((point) => toLocalPoint(viewBasis, point)));
  const [width, height] = subtract(maximum, minimum);
  return {
    basis: translateBasis(viewBasis, getMidpoint(minimum, maximum)),
    cellsPerCm: (FIELD_SIZE * (1 - 2 * margin)) / Math.max(width, height, minExtentCm),
  };
}

/** Returns [column, row, depth] in cells. A greater depth is nearer to the viewer. */
export function projectPoint({ basis, cellsPerCm }: Camera, point: Vector): Vector {
  const local = toLocalPoint(basis, point);
  return [
    FIELD_SIZE / 2 + local[0] * cellsPerCm,
    FIELD_SIZE / 2 - local[1] * cellsPerCm,
    local[2] * cellsPerCm,
  ];
}
