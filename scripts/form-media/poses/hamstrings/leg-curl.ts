import { compose, type PoseSet } from '../../illustration';
import { PRONE_ON_BENCH, PRONE_ON_FLOOR } from '../../presets/positions';
import { FACING_LOW_PULLEY } from '../glutes-and-hips/hip-extension';
import { createShinLever, LEG_EXTENSION, LYING_LEG_CURL } from '../legs/leg-machines';
import { createLoopBand, isolateRightLeg } from '../quads/lower-body-presets';

const THIGH_CLAMP = { segment: 'thigh', face: 'front', distance: 33 } as const;

export const POSES: PoseSet = {
  'seated-leg-curl': compose(LEG_EXTENSION, {
    supports: [
      { type: 'seat', backLength: 66, seatLength: 30 },
      { type: 'bodyPad', at: THIGH_CLAMP, length: 20, width: 40 },
      {
        type: 'beam',
        points: [
          { ...THIGH_CLAMP, gap: 5, z: 17 },
          { landmark: 'hand', offset: [0, 7] },
        ],
        width: 3.2,
        tone: 'light',
        side: 'both',
      },
    ],
    equipment: [
      ...createShinLever('back'),
      { type: 'post', top: [44, 68, -23] },
      { type: 'weightStack', x: -52 },
    ],
    base: { arms: { target: [33, 94, 17] } },
    start: { legs: { angles: [94, 86], plantarFlexion: 0 } },
    end: { legs: { angles: [94, -18], plantarFlexion: 0 } },
  }),
  'standing-leg-curl': compose(isolateRightLeg({ equipment: createShinLever('back') }), {
    supports: [
      { type: 'box', fromX: -18, toX: 20, height: 8, z: -16, width: 24 },
      {
        type: 'bodyPad',
        at: { segment: 'thigh', face: 'front', distance: 24 },
        length: 28,
        width: 20,
        side: 'right',
      },
      {
        type: 'beam',
        points: [
          [14, 80, 8],
          [52, 80],
        ],
      },
      { type: 'beam', points: [{ landmark: 'hand', offset: [0, -8] }, [52, 108]], side: 'both' },
      { type: 'handles' },
      { type: 'weightStack', x: 68 },
    ],
    base: {
      position: [-5, 102],
      torsoPitch: 18,
      arms: { target: [42, 118, 20] },
      leftLeg: { target: [0, 8] },
    },
    start: { rightLeg: { angles: [4, -8], plantarFlexion: 0 } },
    end: { rightLeg: { angles: [4, -108] } },
  }),
  'single-leg-lying-curl': isolateRightLeg(LYING_LEG_CURL),
  'cable-leg-curl': compose(FACING_LOW_PULLEY, {
    base: { torsoPitch: 18 },
    start: { rightLeg: { angles: [15, 4], plantarFlexion: 0 } },
    end: { rightLeg: { angles: [2, -108] } },
  }),
  'dumbbell-leg-curl': compose(PRONE_ON_BENCH, {
    equipment: [
      {
        type: 'dumbbell',
        at: { landmark: 'sole', offset: [6, 0] },
        axis: [1, -0.1],
        onlyIn: 'start',
      },
      {
        type: 'dumbbell',
        at: { landmark: 'sole', offset: [0, -6] },
        axis: [-0.25, 1],
        onlyIn: 'end',
      },
    ],
    base: {
      arms: { target: [43, 20, 5], jointDirection: [1, 0, 1] },
      legs: { plantarFlexion: 10 },
    },
    start: { legs: { angles: [-88, [-96, -3]] } },
    end: { legs: { angles: [-88, [-168, -3]] } },
  }),
  'band-leg-curl': compose(PRONE_ON_FLOOR, {
    equipment: [
      { type: 'post', top: [-128, 36] },
      { type: 'band', points: [[-128, 14], { segment: 'shin', face: 'front', distance: 38 }] },
      createLoopBand('shin', 38),
    ],
    base: {
      arms: {
        angles: [
          [68, 48],
          [88, -55],
        ],
      },
      neckFlexion: -30,
      legs: { plantarFlexion: 30 },
    },
    start: { legs: { angles: [-87, -102] } },
    end: { legs: { angles: [-87, -202] } },
  }),
};
