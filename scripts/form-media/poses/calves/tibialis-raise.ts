import { compose, type PoseSet } from '../../illustration';
import { SEATED } from '../../presets/benches';
import { locateFromToes } from '../../presets/locations';
import { createBar } from '../../presets/parts';

export const POSES: PoseSet = {
  'tibialis-raise': {
    supports: [{ type: 'wall', x: -52, height: 175 }],
    base: { position: [-41, 87.75], torsoPitch: 6 },
    start: { legs: { target: [0, 0, 11], toeOut: 0 } },
    end: { legs: { target: [-5.4, 8.4, 11], plantarFlexion: -18 } },
  },
  'tib-bar-raise': compose(SEATED, {
    view: { yaw: 20, pitch: 10 },
    supports: [{ type: 'bench', fromX: -42, toX: 68 }],
    equipment: [
      { type: 'roller', at: locateFromToes(-7, 0), radius: 3.5, width: 34 },
      { type: 'roller', at: { landmark: 'ankle', offset: [0, -7] }, radius: 3.5, width: 34 },
      createBar({ landmark: 'ankle', offset: [0, -7] }, 'sole', {
        landmark: 'toes',
        offset: [-7, 0],
      }),
      {
        type: 'beam',
        points: ['sole', locateFromToes(14, -16)],
        width: 4,
        tone: 'light',
        onlyIn: 'start',
      },
      {
        type: 'plate',
        at: { landmark: 'sole', offset: [7, -5] },
        axis: [1, -0.7],
        radius: 13,
        onlyIn: 'start',
      },
      {
        type: 'beam',
        points: ['sole', locateFromToes(22, 0)],
        width: 4,
        tone: 'light',
        onlyIn: 'end',
      },
      {
        type: 'plate',
        at: { landmark: 'sole', offset: [8, 2] },
        axis: [1, 0.28],
        radius: 13,
        onlyIn: 'end',
      },
    ],
    base: {
      torsoPitch: -16,
      neckFlexion: 14,
      arms: { target: [-28, 45, 16] },
      legs: { angles: [86, 88] },
    },
    start: { legs: { plantarFlexion: 40 } },
    end: { legs: { plantarFlexion: -20 } },
  }),
};
