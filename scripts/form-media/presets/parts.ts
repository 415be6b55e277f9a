import type { Equipment } from '../equipment/build-equipment';
import type { Location } from '../equipment/locations';

export function createBeam(...points: Location[]): Equipment {
  return { type: 'beam', points };
}

export function createBar(...points: Location[]): Equipment {
  return { type: 'beam', points, width: 3.4, tone: 'light' };
}

/** Creates an inelastic strap or chain. */
export function createStrap(...points: Location[]): Equipment {
  return { type: 'beam', points, width: 2, tone: 'light' };
}

/** Adds a mirror image of `item` on the left side. */
export function mirrorItem(item: Equipment): Equipment {
  return { ...item, side: 'both' };
}
