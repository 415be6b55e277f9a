import { compose, type Illustration, type PoseSet } from '../../illustration';
import { SUPINE_ON_FLOOR } from '../../presets/positions';
import { createBridge } from '../glutes-and-hips/glute-bridge';
import { createKneelingLean, KNEELING_ON_PAD } from '../quads/bodyweight-squat';
import { HANDS_AT_CHEST } from '../quads/lower-body-presets';

const SUPINE_ON_HEELS: Illustration = compose(SUPINE_ON_FLOOR, {
  base: { legs: { plantarFlexion: 5 } },
});

export const POSES: PoseSet = {
  'nordic-hamstring-curl': compose(KNEELING_ON_PAD, HANDS_AT_CHEST, {
    equipment: [
      { type: 'roller', at: [-35, 18.5] },
      {
        type: 'beam',
        points: [
          [-35, 18.5, 22],
          [-35, 3, 22],
        ],
        width: 4,
        side: 'both',
      },
    ],
    end: {
      ...createKneelingLean(60),
      arms: { angles: [[40, 14], 105], hand: 'open', grip: 'pronated', wristFlexion: -40 },
    },
  }),
  'glute-ham-raise': compose(HANDS_AT_CHEST, {
    supports: [
      { type: 'roller', at: [12, 70], radius: 16 },
      { type: 'roller', at: [-41, 102] },
      { type: 'roller', at: [-41, 82.5] },
      {
        type: 'beam',
        points: [
          [-58, 72],
          [-58, 108],
        ],
        width: 6,
        tone: 'light',
      },
      {
        type: 'beam',
        points: [
          [-41, 102],
          [-58, 102],
          [-58, 82.5],
          [-41, 82.5],
        ],
        width: 4,
      },
      {
        type: 'beam',
        points: [
          [-58, 48],
          [12, 48],
        ],
      },
      { type: 'post', top: [12, 58] },
      { type: 'post', top: [-58, 74] },
    ],
    base: { anchor: 'knees' },
    start: { position: [-5, 93], torsoPitch: 88, legs: { angles: [-88, -90], plantarFlexion: 0 } },
    end: { position: [-7, 83], torsoPitch: 10, legs: { angles: [-10, -104], plantarFlexion: -10 } },
  }),
  'stability-ball-leg-curl': compose(SUPINE_ON_HEELS, {
    equipment: [
      { type: 'stabilityBall', at: [78, 27], radius: 27, onlyIn: 'start' },
      { type: 'stabilityBall', at: [48, 27], radius: 27, onlyIn: 'end' },
    ],
    start: { ...createBridge(19), legs: { target: [78.5, 58, 6] } },
    end: { ...createBridge(40), legs: { target: [42, 60, 6], plantarFlexion: 30 } },
  }),
  'slider-leg-curl': compose(SUPINE_ON_HEELS, {
    thumbnail: 'start',
    view: { yaw: 8, pitch: 10 },
    equipment: [
      {
        type: 'roller',
        at: { landmark: 'ankle', offset: [3, -8.5] },
        axis: [0, 1],
        radius: 11,
        width: 2,
        side: 'both',
      },
    ],
    start: { ...createBridge(26), legs: { target: [40, 10.5, 12], plantarFlexion: -15 } },
    end: { ...createBridge(10), legs: { target: [84, 9, 12], plantarFlexion: 15 } },
  }),
  'suspension-leg-curl': compose(SUPINE_ON_HEELS, {
    equipment: [
      {
        type: 'ring',
        anchor: [60, 150, 13],
        to: { landmark: 'ankle', offset: [1, -6, 4] },
        side: 'both',
      },
    ],
    start: { ...createBridge(13), legs: { target: [83, 42, 9] } },
    end: { ...createBridge(38), legs: { target: [36, 39, 9] } },
  }),
  'hamstring-bridge': compose(SUPINE_ON_HEELS, {
    supports: [{ type: 'bench', fromX: 66, toX: 98, width: 80 }],
    base: { legs: { target: [75, 49, 10] } },
    end: createBridge(24),
  }),
};
