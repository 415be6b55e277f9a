import { compose, type Illustration, type PoseSet } from '../../illustration';
import { createLoopBand } from '../../presets/bands';
import { PRONE_ON_BENCH } from '../../presets/benches';
import { PRONE_ON_FLOOR } from '../../presets/floor';
import {
  createShinLever,
  FACING_LOW_PULLEY,
  isolateRightLeg,
  LEG_EXTENSION,
} from '../../presets/leg-machines';
import { locateFromHand } from '../../presets/locations';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';

const LYING_LEG_CURL: Illustration = {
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
    mirrorItem(createBeam([24, 34], 'hand')),
  ],
  equipment: createShinLever('back'),
  base: { position: [0, 76], torsoPitch: 98, neckFlexion: -18, arms: { angles: [[10, 10], 70] } },
  start: { legs: { angles: [-78, -82] } },
  end: { legs: { angles: [-78, -192] } },
};

const THIGH_CLAMP = { segment: 'thigh', face: 'front', distance: 33 } as const;

export const POSES: PoseSet = {
  'lying-leg-curl': LYING_LEG_CURL,
  'seated-leg-curl': compose(LEG_EXTENSION, {
    thumbnail: 'start',
    supports: [
      { type: 'seat', backLength: 66, seatLength: 30 },
      { type: 'bodyPad', at: THIGH_CLAMP, length: 20, width: 40 },
      mirrorItem(createBar({ ...THIGH_CLAMP, gap: 5, z: 17 }, locateFromHand(0, 7))),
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
      createBeam([14, 80, 8], [52, 80]),
      mirrorItem(createBeam(locateFromHand(0, -8), [52, 108])),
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
    view: { yaw: -34, pitch: 20 },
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
    end: { legs: { angles: [-87, -188] } },
  }),
};
