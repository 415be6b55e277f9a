import { compose, type PoseSet } from '../../illustration';
import { createSliders } from '../../presets/accessories';
import { HANDS_AT_CHEST } from '../../presets/arms';
import {
  createBridge,
  createKneelingLean,
  KNEELING_ON_PAD,
  SUPINE_ON_FLOOR,
} from '../../presets/floor';
import { createGluteHamDeveloper } from '../../presets/leg-machines';

const SUPINE_ON_HEELS = compose(SUPINE_ON_FLOOR, {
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
    supports: createGluteHamDeveloper([12, 70], [-41, 92]),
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
    equipment: [createSliders({ landmark: 'ankle', offset: [3, -8.5] }, 2)],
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
