import { compose, type PoseSet } from '../../illustration';
import { isolateRightLeg, LEG_PRESS, SELECTORIZED_SEAT } from '../../presets/leg-machines';
import { createBeam } from '../../presets/parts';

const CARRIAGE = { landmark: 'sole', offset: [9, -46] } as const;

export const POSES: PoseSet = {
  'leg-press': compose(LEG_PRESS, { thumbnail: 'start' }),
  'seated-leg-press': compose(SELECTORIZED_SEAT, {
    thumbnail: 'start',
    equipment: [
      { type: 'footPlate' },
      {
        type: 'beam',
        points: [
          { landmark: 'sole', offset: [8, 8] },
          CARRIAGE,
          { ...CARRIAGE, offset: [26, -46] },
          { landmark: 'sole', offset: [8, 8] },
        ],
        tone: 'light',
      },
      createBeam([4, 25], [120, 25]),
      { type: 'post', top: [110, 25] },
    ],
    base: { legs: { footPitch: -86, toeOut: 0 } },
    start: { legs: { target: [58, 76, 15] } },
    end: { legs: { target: [92, 76, 15] } },
  }),
  'single-leg-press': compose(isolateRightLeg(LEG_PRESS), {
    base: { leftLeg: { target: [62, 0, -34], footPitch: 0, jointDirection: [0.4, 1, 0.5] } },
    start: { rightLeg: { target: [54, 119.5, 10] } },
    end: { rightLeg: { target: [34, 99.5, 10] } },
  }),
  'vertical-leg-press': {
    supports: [{ type: 'bench', fromX: -84, toX: 16, height: 25 }],
    equipment: [
      { type: 'footPlate' },
      { type: 'post', top: [22, 165, -30] },
      {
        type: 'beam',
        points: [
          { landmark: 'sole', offset: [0, 34] },
          { landmark: 'sole', offset: [0, 9] },
          { landmark: 'sole', offset: [40, 9], z: -27 },
        ],
        tone: 'light',
      },
      {
        type: 'roller',
        at: { landmark: 'sole', offset: [40, 9], z: -30 },
        axis: [0, 1],
        radius: 4.5,
        width: 20,
      },
      { type: 'plate', at: { landmark: 'sole', offset: [0, 16] }, axis: [0, 1], radius: 21 },
      { type: 'plate', at: { landmark: 'sole', offset: [0, 23] }, axis: [0, 1], radius: 21 },
    ],
    base: {
      position: [0, 37],
      torsoPitch: -90,
      neckFlexion: -13,
      arms: { target: [6, 22, 18], jointDirection: [0, -1, 1] },
      legs: { footPitch: -173, toeOut: 0 },
    },
    start: { legs: { target: [-19, 130, 15] } },
    end: { legs: { target: [-19, 94, 15] } },
  },
};
