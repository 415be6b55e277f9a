import type { Equipment } from '../equipment/build-equipment';
import type { SurfaceLocation } from '../equipment/locations';
import { compose, type Illustration } from '../illustration';

/** Rails and levers are on the far side, where they do not hide the body. */
export const FRAME_Z = -26;

export function locateOnTorso(
  face: 'front' | 'back',
  distance: number,
  gap: number,
  z = FRAME_Z,
): SurfaceLocation {
  return { segment: 'torso', face, distance, gap, z };
}

export function createCarriagePlate(at: SurfaceLocation): Equipment {
  return { type: 'plate', at: { ...at, z: FRAME_Z - 8 }, axis: [0, 0, 1], radius: 19 };
}

export const SHOULDER_PADS: Equipment[] = [
  {
    type: 'beam',
    points: [locateOnTorso('back', 59, 8, 14), locateOnTorso('front', 59, 6, 14)],
    width: 8,
    tone: 'light',
    side: 'both',
  },
  { type: 'beam', points: [locateOnTorso('front', 59, 6, 14), 'hand'], width: 3.2, side: 'both' },
];

const BACK_PAD: Equipment = { type: 'bodyPad', at: locateOnTorso('back', 30, 0.5, 0), length: 76 };
export const SQUAT_CARRIAGE: Equipment[] = [...SHOULDER_PADS, BACK_PAD];

export const PLATFORM: Equipment[] = [
  { type: 'footPlate' },
  { type: 'post', top: { landmark: 'sole', offset: [3, -8] } },
];

export const MACHINE_SQUAT: Illustration = {
  supports: [...SQUAT_CARRIAGE, ...PLATFORM],
  base: {
    arms: { onTorso: [22, 53, 21], space: 'torso', jointDirection: [0, -1, 0.3] },
    legs: { toeOut: 0 },
  },
};

export const HACK_SQUAT = compose(MACHINE_SQUAT, {
  equipment: [
    {
      type: 'beam',
      points: [
        [44, 2.5],
        [-14, 2.5],
        [-112, 119.5],
      ],
      width: 6,
    },
    { type: 'post', top: [-104, 110] },
    createCarriagePlate(locateOnTorso('back', 40, 20)),
  ],
  base: { torsoPitch: -40, neckFlexion: 6, legs: { target: [40, 22, 16], footPitch: -28 } },
  start: { position: [-41.3, 72.8] },
  end: { position: [-7.7, 32.6] },
});
