import type { Equipment } from '../equipment/build-equipment';
import type { Illustration } from '../illustration';

export const BAND_UNDER_FEET: Equipment = {
  type: 'band',
  points: [[2, 1, 0], [2, 1, 21], 'hand'],
  side: 'both',
};

export const BAND_BETWEEN_HANDS: Equipment = {
  type: 'band',
  points: [
    { landmark: 'hand', side: 'left' },
    { landmark: 'hand', side: 'right' },
  ],
};

/** Returns a band from each hand to an anchor on a post at `x`. */
export function createAnchoredBand(x: number, height: number): Illustration {
  return {
    equipment: [
      { type: 'post', top: [x + 2, height + 8] },
      { type: 'band', points: [[x, height], 'hand'], side: 'both' },
    ],
  };
}

/** Returns a loop band around both legs, `distance` cm along `segment`. */
export function createLoopBand(segment: 'thigh' | 'shin', distance: number): Equipment {
  const faces = ['front', 'outer', 'back'] as const;
  const right = faces.map(
    (face) => ({ segment, face, distance, gap: 1.8, side: 'right' }) as const,
  );
  const left = right.map((point) => ({ ...point, side: 'left' }) as const).reverse();
  return { type: 'band', points: [...right, ...left, ...right.slice(0, 1)] };
}
