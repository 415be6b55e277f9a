import { projectPoint, type Camera } from './camera';
import { COLORS } from './palette';
import { toLocalPoint, type Basis } from '../geometry/basis';
import { getBounds, getVertices } from '../geometry/mesh';
import { add, ORIGIN, type Vector } from '../geometry/vector';
import type { Scene, ScenePair } from '../scene';

const MARGIN_CM = 6;
const MIN_LINE_HALF_LENGTH_CM = 48;
const MIN_MAT_HALF_LENGTH_CM = 28;
const CONTACT_HEIGHT_CM = 12;

function isLevel(viewBasis: Basis): boolean {
  return Math.abs(viewBasis.lateral[1]) < 0.01;
}

function padRange(minimum: number, maximum: number, minHalfLength: number): [number, number] {
  const center = (minimum + maximum) / 2;
  const halfLength = Math.max(minHalfLength, maximum - center + MARGIN_CM);
  return [center - halfLength, center + halfLength];
}

/** Returns the points that the floor lies under: the body and the equipment near the floor. */
function getFootprint({ body, solids }: Scene): Vector[] {
  return getVertices(body).concat(
    getVertices(solids).filter((point) => point[1] < CONTACT_HEIGHT_CM),
  );
}

/** Returns the floor of both frames: a line's ends for a level view, else a rectangle's corners. */
export function getFloorCorners({ start, end, viewBasis }: ScenePair): Vector[] {
  const footprint = getFootprint(start).concat(getFootprint(end));
  if (isLevel(viewBasis)) {
    const { minimum, maximum } = getBounds(
      footprint.map((point) => toLocalPoint(viewBasis, point)),
    );
    const range = padRange(minimum[0], maximum[0], MIN_LINE_HALF_LENGTH_CM);
    return range.map((offset) => add(ORIGIN, viewBasis.forward, offset));
  }
  const { minimum, maximum } = getBounds(footprint);
  const [back, front] = padRange(minimum[0], maximum[0], MIN_MAT_HALF_LENGTH_CM);
  const [left, right] = padRange(minimum[2], maximum[2], MIN_MAT_HALF_LENGTH_CM);
  return [
    [back, 0, left],
    [front, 0, left],
    [front, 0, right],
    [back, 0, right],
  ];
}

export function drawFloor(corners: readonly Vector[], camera: Camera): string {
  const color = isLevel(camera.basis) ? COLORS.dark : COLORS.floor;
  const points = corners.map((corner) => projectPoint(camera, corner).slice(0, 2)).join(' ');
  return `<polygon points="${points}" transform="translate(0 5)" fill="${color}" stroke="${color}"
    stroke-width="9" stroke-linejoin="round"/>`;
}
