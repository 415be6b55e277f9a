import { createBar, createBeam } from './parts';
import { STANDING } from './standing';
import type { Equipment } from '../equipment/build-equipment';
import type { Point } from '../geometry/vector';
import { compose, type Illustration } from '../illustration';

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
    createBeam([-6, 3, -8], [112, 121, -8]),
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

/** Faces a cable tower and holds it, with a cuff on the right ankle. */
export const FACING_LOW_PULLEY = compose(STANDING, {
  highlightedSide: 'right',
  supports: [createBar([58, 118, -24], [58, 118, 24])],
  equipment: [{ type: 'cable', pulley: [50, 12, 9], attachment: 'ankleCuff', side: 'right' }],
  base: {
    position: [-8, 93.6],
    torsoPitch: 30,
    neckFlexion: -10,
    arms: { target: [58, 118, 16], grip: 'pronated' },
  },
});

/** A reclined seat with side handles, in front of a weight stack. */
export const SELECTORIZED_SEAT: Illustration = {
  supports: [
    { type: 'seat', backLength: 72, seatLength: 32, seatTilt: 8 },
    { type: 'handles' },
    { type: 'weightStack', x: -66, height: 130 },
  ],
  base: { position: [0, 55], torsoPitch: -24, neckFlexion: 14, arms: { target: [-2, 43, 27] } },
};

/** Attaches the equipment of `machine` to the right leg, and keeps the left in its start pose. */
export function isolateRightLeg(machine: Illustration): Illustration {
  return compose(machine, {
    highlightedSide: 'right',
    equipment: machine.equipment?.map((item) => ({
      ...(item.type === 'roller' ? { ...item, width: 20 } : item),
      side: 'right',
    })),
    base: { leftLeg: machine.start?.legs },
  });
}

/** Returns a glute-ham developer from the centres of its main pad and of its two ankle rollers. */
export function createGluteHamDeveloper([padX, padY]: Point, [ankleX, ankleY]: Point): Equipment[] {
  const plateX = ankleX + Math.sign(ankleX - padX) * 17;
  return [
    { type: 'roller', at: [padX, padY], radius: 16, width: 46 },
    ...[ankleY + 10, ankleY - 10].flatMap((y): Equipment[] => [
      { type: 'roller', at: [ankleX, y] },
      createBeam([ankleX, y], [plateX, y]),
    ]),
    {
      type: 'beam',
      points: [
        [plateX, ankleY - 20],
        [plateX, ankleY + 20],
      ],
      width: 6,
      tone: 'light',
    },
    { type: 'post', top: [padX, padY] },
    { type: 'post', top: [plateX, ankleY] },
    createBeam([padX, 50], [plateX, 50]),
  ];
}
