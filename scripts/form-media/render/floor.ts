import type { Basis } from '../geometry/basis';
import { getBounds } from '../geometry/mesh';
import { add, dot, ORIGIN, type Vector } from '../geometry/vector';
import { projectPoint, type Camera } from './camera';
import { COLORS } from './palette';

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

/** Returns the floor under `points`: a line's ends for a level view, else a rectangle's corners. */
export function getFloorCorners(viewBasis: Basis, points: readonly Vector[]): Vector[] {
  const lowPoints = points.filter((point) => point[1] < CONTACT_HEIGHT_CM);
  const contacts = lowPoints.length > 0 ? lowPoints : [ORIGIN];
  if (isLevel(viewBasis)) {
    const offsets = contacts.map((point) => dot(point, viewBasis.forward));
    const range = padRange(Math.min(...offsets), Math.max(...offsets), MIN_LINE_HALF_LENGTH_CM);
    return range.map((offset) => add(ORIGIN, viewBasis.forward, offset));
  }
  const { minimum, maximum } = getBounds(contacts);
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
