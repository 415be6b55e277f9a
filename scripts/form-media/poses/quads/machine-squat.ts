import { compose, type PoseSet } from '../../illustration';
import { createBar, createBeam, createStrap, mirrorItem } from '../../presets/parts';
import {
  createCarriagePlate,
  FRAME_Z,
  HACK_SQUAT,
  locateOnTorso,
  MACHINE_SQUAT,
  PLATFORM,
  SHOULDER_PADS,
} from '../../presets/squat-machines';
import { UPRIGHT_SQUAT } from '../../presets/squats';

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
      createCarriagePlate(locateOnTorso('front', 46, 28)),
    ],
    base: { torsoPitch: 42, neckFlexion: -14, legs: { target: [0, 16, 17], footPitch: 20 } },
    start: { position: [6, 111] },
    end: { position: [-21.5, 59] },
  }),
  'pendulum-squat': compose(MACHINE_SQUAT, {
    equipment: [
      { type: 'lever', pivot: PENDULUM_PIVOT, to: locateOnTorso('back', 58, 28) },
      createBeam(locateOnTorso('back', 58, 28), locateOnTorso('back', 12, 7, 0)),
      { type: 'post', top: PENDULUM_PIVOT },
      createBeam([-40, 2.5, FRAME_Z], [95, 2.5, FRAME_Z]),
      createCarriagePlate(locateOnTorso('back', 58, 28)),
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
      createBeam([-115, 2.5, FRAME_Z], [20, 2.5, FRAME_Z]),
      createCarriagePlate(locateOnTorso('back', 30, 37)),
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
      createStrap(locateOnTorso('front', 4, 4, 0), [20, 14]),
      mirrorItem(createBar([28, 116, 20], [52, 116, 20], [52, 116, 0])),
      { type: 'weightStack', x: 68, raisedIn: 'start' },
    ],
    base: { arms: { target: [34, 116, 20] }, legs: { target: [0, 14, 22] } },
    start: { position: [-5, 107.5], torsoPitch: 4 },
    end: { position: [-24, 57] },
  }),
};
