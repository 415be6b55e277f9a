import type { Equipment } from '../../equipment/build-equipment';
import type { SurfaceLocation } from '../../equipment/locations';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { UPRIGHT_SQUAT } from '../legs/squat';

/** Rails and levers are on the far side, where they do not hide the body. */
const FRAME_Z = -26;

function locateOnTorso(
  face: 'front' | 'back',
  distance: number,
  gap: number,
  z = FRAME_Z,
): SurfaceLocation {
  return { segment: 'torso', face, distance, gap, z };
}

function createLoadedPeg(at: SurfaceLocation): Equipment {
  return { type: 'plate', at: { ...at, z: FRAME_Z - 8 }, axis: [0, 0, 1], radius: 19 };
}

const SHOULDER_PADS: Equipment[] = [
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

const PLATFORM: Equipment[] = [
  { type: 'footPlate' },
  { type: 'post', top: { landmark: 'sole', offset: [3, -8] } },
];

const MACHINE_SQUAT: Illustration = {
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
    createLoadedPeg(locateOnTorso('back', 40, 20)),
  ],
  base: { torsoPitch: -40, neckFlexion: 6, legs: { target: [40, 22, 16], footPitch: -28 } },
  start: { position: [-41.3, 72.8] },
  end: { position: [-7.7, 32.6] },
});

const PENDULUM_PIVOT = [95, 100, FRAME_Z] as const;
const V_SQUAT_PIVOT = [-115, 70, FRAME_Z] as const;

export const POSES: PoseSet = {
  'hack-squat': HACK_SQUAT,
  'reverse-hack-squat': compose(MACHINE_SQUAT, {
    supports: [
      ...SHOULDER_PADS,
      ...PLATFORM,
      { type: 'bodyPad', at: locateOnTorso('front', 42, 0, 0), length: 32 },
    ],
    equipment: [
      {
        type: 'beam',
        points: [
          [0, 2.5, FRAME_Z],
          [15, 2.5, FRAME_Z],
          [98, 159, FRAME_Z],
        ],
        width: 6,
      },
      { type: 'post', top: [94, 151, FRAME_Z] },
      {
        type: 'beam',
        points: [
          locateOnTorso('front', 32, 5, 0),
          locateOnTorso('front', 32, 20),
          locateOnTorso('front', 55, 35),
          locateOnTorso('front', 55, 14, 0),
        ],
        tone: 'light',
      },
      createLoadedPeg(locateOnTorso('front', 46, 28)),
    ],
    base: { torsoPitch: 42, neckFlexion: -14, legs: { target: [0, 16, 17], footPitch: 20 } },
    start: { position: [6, 111] },
    end: { position: [-21.5, 59] },
  }),
  'pendulum-squat': compose(MACHINE_SQUAT, {
    equipment: [
      { type: 'lever', pivot: PENDULUM_PIVOT, to: locateOnTorso('back', 58, 28) },
      { type: 'beam', points: [locateOnTorso('back', 58, 28), locateOnTorso('back', 12, 7, 0)] },
      { type: 'post', top: PENDULUM_PIVOT },
      {
        type: 'beam',
        points: [
          [-40, 2.5, FRAME_Z],
          [95, 2.5, FRAME_Z],
        ],
      },
      createLoadedPeg(locateOnTorso('back', 58, 28)),
    ],
    base: { legs: { target: [43, 23.4, 15], footPitch: -25 } },
    start: { position: [-14, 99], torsoPitch: -15 },
    end: { position: [3, 41.4], torsoPitch: -47, neckFlexion: 12 },
  }),
  'v-squat': compose(MACHINE_SQUAT, {
    equipment: [
      { type: 'lever', pivot: V_SQUAT_PIVOT, to: locateOnTorso('back', 52, 8, 0) },
      { type: 'lever', pivot: V_SQUAT_PIVOT, to: locateOnTorso('back', 4, 8, 0) },
      { type: 'post', top: V_SQUAT_PIVOT },
      {
        type: 'beam',
        points: [
          [-115, 2.5, FRAME_Z],
          [20, 2.5, FRAME_Z],
        ],
      },
      createLoadedPeg(locateOnTorso('back', 30, 37)),
    ],
    base: { legs: { target: [21, 14.2, 17], footPitch: -12 } },
    start: { position: [-18, 100.6], torsoPitch: -15 },
    end: { position: [-15, 51.5], torsoPitch: 13 },
  }),
  'belt-squat': compose(UPRIGHT_SQUAT, {
    supports: [{ type: 'box', fromX: -36, toX: 48, height: 14, width: 70 }],
    equipment: [
      {
        type: 'beam',
        points: [
          locateOnTorso('back', 11, 0, 0),
          locateOnTorso('back', 11, -1, 12),
          { landmark: 'hip', offset: [3, 8], z: 16 },
          locateOnTorso('front', 4, 2, 11),
        ],
        width: 7,
        tone: 'light',
        side: 'both',
      },
      { type: 'band', points: [locateOnTorso('front', 4, 4, 0), [20, 14]] },
      {
        type: 'beam',
        points: [
          [28, 116, 20],
          [52, 116, 20],
          [52, 116, 0],
        ],
        width: 3.6,
        tone: 'light',
        side: 'both',
      },
      { type: 'weightStack', x: 68, raisedIn: 'start' },
    ],
    base: { arms: { target: [34, 116, 20] }, legs: { target: [0, 14, 22] } },
    start: { position: [-5, 107.5], torsoPitch: 4 },
    end: { position: [-24, 57] },
  }),
};
