import { contours } from 'd3-contour';
import { curveBasisClosed, line } from 'd3-shape';

import { FIELD_SIZE } from './camera';
import { COLORS, TONES } from './palette';

/** A B-spline through every fourth contour point removes the grid's stair steps. */
const POINT_STRIDE = 4;
const generatePath = line<number[]>().curve(curveBasisClosed);

interface CellBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function getToneBounds(toneIndexes: Uint8Array): (CellBounds | undefined)[] {
  const size = FIELD_SIZE;
  const boundsByTone: (CellBounds | undefined)[] = TONES.map(() => undefined);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const toneIndex = toneIndexes[y * size + x];
      if (!toneIndex) continue;
      const bounds = (boundsByTone[toneIndex] ??= { left: x, right: x, top: y, bottom: y });
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = y;
    }
  }
  return boundsByTone;
}

function traceTone(
  toneIndexes: Uint8Array,
  toneIndex: number,
  { left, right, top, bottom }: CellBounds,
): string {
  const width = right - left + 1;
  const height = bottom - top + 1;
  const mask = new Array<number>(width * height);
  for (let y = 0; y < height; y++) {
    const rowStart = (top + y) * FIELD_SIZE + left;
    for (let x = 0; x < width; x++)
      mask[y * width + x] = toneIndexes[rowStart + x] === toneIndex ? 1 : 0;
  }
  const { coordinates } = contours().size([width, height]).smooth(false).contour(mask, 0.5);
  return coordinates
    .flat()
    .map((ring) => generatePath(ring.filter((_, index) => index % POINT_STRIDE === 0)))
    .join('');
}

/** Returns one SVG path element for each tone. The stroke closes gaps between adjacent tones. */
export function traceTones(toneIndexes: Uint8Array): string {
  const boundsByTone = getToneBounds(toneIndexes);
  return TONES.map((tone, toneIndex) => {
    const bounds = boundsByTone[toneIndex];
    if (!bounds) return '';
    return `<path transform="translate(${bounds.left} ${bounds.top})" fill-rule="evenodd"
      fill="${COLORS[tone]}" stroke="${COLORS[tone]}" stroke-width="1.2" stroke-linejoin="bevel"
      d="${traceTone(toneIndexes, toneIndex, bounds)}"/>`;
  }).join('');
}
