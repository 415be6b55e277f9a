import { resolveLocation, type BuildContext, type Location } from './locations';
import { createRod, createSphere, type Solid } from './solids';
import { createBasis, toWorldPoint } from '../geometry/basis';
import { getDirection, getDistance, type Vector } from '../geometry/vector';
import type { Tone } from '../render/palette';

const HALF_WIDTH = 2.1;
const HALF_THICKNESS = 1.3;
/** A free span of at least this many cm narrows to `MIN_WIDTH_FRACTION` at its midpoint. */
const FULL_STRETCH_CM = 120;
const MIN_WIDTH_FRACTION = 0.65;
const RING_COUNT = 9;
const FACE_TONES: Tone[] = ['band', 'bandEdge', 'band'];

export interface Band {
  type: 'band';
  points: readonly Location[];
}

/** Creates a flat strip that faces `viewAxis`, with one shaded edge. */
function createStrip(from: Vector, to: Vector, viewAxis: Vector): Solid {
  const basis = createBasis(from, getDirection(from, to), viewAxis);
  const length = getDistance(from, to);
  const taper = (1 - MIN_WIDTH_FRACTION) * Math.min(1, length / FULL_STRETCH_CM);
  const rings = Array.from({ length: RING_COUNT }, (_, index) => {
    const fraction = index / (RING_COUNT - 1);
    const halfWidth = HALF_WIDTH * (1 - taper * Math.sin(Math.PI * fraction));
    return [1, -0.3, -1, 1].map((offset) =>
      toWorldPoint(basis, [HALF_THICKNESS, length * fraction, offset * halfWidth]),
    );
  });
  return { ...createRod(from, to, HALF_WIDTH), rings, faceTones: rings.map(() => FACE_TONES) };
}

export function buildBand(item: Band, context: BuildContext): Solid[] {
  const points = item.points.map((point) => resolveLocation(point, context));
  return points.flatMap((point, index) => {
    const next = points[index + 1];
    const joint = createSphere(point, HALF_WIDTH, 'band');
    return next ? [joint, createStrip(point, next, context.viewBasis.lateral)] : [joint];
  });
}
