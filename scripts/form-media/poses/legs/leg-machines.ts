import type { Equipment } from '../../equipment/build-equipment';
import type { Illustration, PoseSet } from '../../illustration';

/** Returns a lever from the knee to a roller on the given face of the lower shin. */
export function createShinLever(face: 'front' | 'back'): Equipment[] {
  const roller = { segment: 'shin', face, distance: 36, gap: 6 } as const;
  return [
    { type: 'roller', at: roller },
    { type: 'lever', pivot: { landmark: 'knee', frame: 'start', z: 23 }, to: roller },
  ];
}

const SLED_PEG = { landmark: 'sole', offset: [20, 14], z: -30 } as const;

export const LEG_PRESS: Illustration = {
  supports: [{ type: 'seat', seatTilt: 38, seatLength: 26 }, { type: 'handles' }],
  equipment: [
    { type: 'footPlate' },
    { type: 'plate', at: SLED_PEG, axis: [0, 0, 1], radius: 19 },
    {
      type: 'beam',
      points: [
        { landmark: 'sole', offset: [5, 3] },
        { landmark: 'sole', offset: [24, -22] },
        { landmark: 'sole', offset: [42, -4] },
        SLED_PEG,
      ],
      tone: 'light',
    },
    {
      type: 'beam',
      points: [
        [-6, 3, -8],
        [112, 121, -8],
      ],
    },
    { type: 'post', top: [98, 107, -8] },
  ],
  base: {
    position: [0, 42],
    torsoPitch: -62,
    neckFlexion: -6,
    arms: { target: [4, 30, 28] },
    legs: { footPitch: -123, toeOut: 0 },
  },
  start: { legs: { target: [54, 119.5, 16] } },
  end: { legs: { target: [34, 99.5, 16] } },
};

export const LEG_EXTENSION: Illustration = {
  supports: [{ type: 'seat', backLength: 66, seatLength: 46 }, { type: 'handles' }],
  equipment: [...createShinLever('front'), { type: 'weightStack', x: -52 }],
  base: { position: [0, 66], torsoPitch: -12, neckFlexion: 6, arms: { target: [-2, 53, 26] } },
  start: { legs: { angles: [90, -4] } },
  end: { legs: { angles: [90, 85] } },
};

export const LYING_LEG_CURL: Illustration = {
  supports: [
    {
      type: 'bodyPad',
      at: { segment: 'torso', face: 'front', distance: 27 },
      length: 54,
      hasPost: true,
    },
    {
      type: 'bodyPad',
      at: { segment: 'thigh', face: 'front', distance: 20, gap: -1 },
      length: 38,
      width: 36,
      hasPost: true,
    },
    { type: 'handles' },
    { type: 'beam', points: [[24, 34], 'hand'], side: 'both' },
  ],
  equipment: createShinLever('back'),
  base: { position: [0, 76], torsoPitch: 98, neckFlexion: -18, arms: { angles: [[10, 10], 70] } },
  start: { legs: { angles: [-78, -82] } },
  end: { legs: { angles: [-78, -192] } },
};

export const POSES: PoseSet = {
  'leg-press': LEG_PRESS,
  'leg-extension': LEG_EXTENSION,
  'lying-leg-curl': LYING_LEG_CURL,
};
