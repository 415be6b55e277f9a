import { CALF_RAISE_ON_STEP } from './standing-calf-raise';
import { compose, type PoseSet } from '../../illustration';
import { LEG_PRESS, SELECTORIZED_SEAT } from '../../presets/leg-machines';
import { locateFromToes } from '../../presets/locations';
import { createBeam } from '../../presets/parts';
import { HACK_SQUAT, SQUAT_CARRIAGE } from '../../presets/squat-machines';

const PELVIS_PAD = { segment: 'torso', face: 'back', distance: 7 } as const;
const ANKLE_PIVOT = { landmark: 'ankle', offset: [2, -2], z: 22 } as const;

export const POSES: PoseSet = {
  'leg-press-calf-raise': compose(LEG_PRESS, {
    equipment: [
      { type: 'pad', from: locateFromToes(7, 0), to: locateFromToes(-14, 32.5), width: 52 },
      { type: 'plate', at: locateFromToes(23, 20, -30), axis: [0, 0, 1], radius: 19 },
      {
        type: 'beam',
        points: [
          locateFromToes(5, 7),
          locateFromToes(31, -27),
          locateFromToes(50, -8),
          locateFromToes(23, 20, -30),
        ],
        tone: 'light',
      },
      createBeam([-6, 3, -8], [118, 127, -8]),
      { type: 'post', top: [104, 113, -8] },
    ],
    start: { legs: { target: [52.5, 117, 12], heelRaise: -18 } },
    end: { legs: { target: [59, 123.5, 12], heelRaise: 36 } },
  }),
  'machine-calf-extension': compose(SELECTORIZED_SEAT, {
    equipment: [
      { type: 'footPlate', length: 30, width: 40 },
      { type: 'lever', pivot: ANKLE_PIVOT, to: locateFromToes(4, -2) },
      { type: 'post', top: ANKLE_PIVOT },
      createBeam([0, 2.5], [84, 2.5]),
    ],
    base: { legs: { angles: [88, 78] } },
    start: { legs: { plantarFlexion: -22 } },
    end: { legs: { plantarFlexion: 38 } },
  }),
  'hack-squat-calf-raise': compose(HACK_SQUAT, {
    supports: [
      ...SQUAT_CARRIAGE,
      {
        type: 'pad',
        from: locateFromToes(-2.5, -1.7),
        to: locateFromToes(23, 16),
        width: 52,
        hasPost: true,
      },
    ],
    base: { legs: { target: [30, 22, 11], footPitch: -35 } },
    start: { position: [-44.3, 76.2], legs: { heelRaise: -18 } },
    end: { position: [-50.4, 83.4], legs: { heelRaise: 40 } },
  }),
  'donkey-calf-raise': compose(CALF_RAISE_ON_STEP, {
    equipment: [
      { type: 'pad', from: [28, 79], to: [70, 79], width: 54, hasPost: true },
      { type: 'bodyPad', at: PELVIS_PAD, length: 24, width: 36 },
      { type: 'lever', pivot: [-62, 126], to: { ...PELVIS_PAD, gap: 8 } },
      { type: 'weightStack', x: -78 },
    ],
    base: { neckFlexion: -14, arms: { angles: [0, 90] } },
    start: { position: [-14, 101.6], torsoPitch: 76 },
    end: { position: [-15, 112.8], torsoPitch: 89 },
  }),
};
