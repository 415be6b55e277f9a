import { locateFromHip } from './locations';
import { createBar, createStrap, mirrorItem } from './parts';
import type { Equipment } from '../equipment/build-equipment';
import type { Location } from '../equipment/locations';

export const PARALLETTE_HEIGHT = 24;

export const PARALLETTES: Equipment[] = [
  createBar([-22, PARALLETTE_HEIGHT, 27], [22, PARALLETTE_HEIGHT, 27]),
  ...[-19, 19].map((x) => createBar([x, 2, 19], [x, PARALLETTE_HEIGHT, 27], [x, 2, 35])),
].map(mirrorItem);

export const DIP_BELT: Equipment[] = [
  {
    type: 'roller',
    at: { segment: 'torso', face: 'front', distance: 11, gap: -10 },
    axis: [0.1, 1],
    radius: 15.5,
    width: 7,
  },
  mirrorItem(
    createStrap(
      { segment: 'torso', face: 'front', distance: 11, gap: 1, z: 10 },
      locateFromHip(20, -40),
    ),
  ),
  { type: 'plate', at: locateFromHip(20, -40), axis: [0, 0, 1] },
];

/** Creates a disc `thickness` cm high under each foot, centred on `at`. */
export function createSliders(at: Location, thickness: number): Equipment {
  return { type: 'roller', at, axis: [0, 1], radius: 12, width: thickness, side: 'both' };
}
