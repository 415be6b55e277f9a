import { compose, type PoseSet } from '../../illustration';
import { createLoopBand } from '../../presets/bands';
import { QUADRUPED } from '../../presets/floor';
import { BACK_EXTENSION } from '../../presets/hinges';
import { FACING_LOW_PULLEY } from '../../presets/leg-machines';
import { locateFromHand } from '../../presets/locations';
import { createBeam, createStrap, mirrorItem } from '../../presets/parts';
import { STANDING } from '../../presets/standing';

const KICKBACK_PIVOT = [-23, 146, -26] as const;
const PENDULUM_PIVOT = [0, 111, -24] as const;
const PENDULUM_END = { segment: 'shin', face: 'front', distance: 24, gap: 14 } as const;

export const POSES: PoseSet = {
  'cable-glute-kickback': compose(FACING_LOW_PULLEY, {
    start: { rightLeg: { angles: [32, -12], plantarFlexion: 0 } },
    end: { torsoPitch: 36, rightLeg: { angles: [-48, -54] } },
  }),
  'machine-glute-kickback': compose(STANDING, {
    highlightedSide: 'right',
    supports: [
      {
        type: 'bodyPad',
        at: { segment: 'torso', face: 'front', distance: 38 },
        length: 28,
        hasPost: true,
      },
      { type: 'handles' },
      mirrorItem(createBeam(locateFromHand(0, -8), [76, 96])),
    ],
    equipment: [
      { type: 'footPlate', length: 32, width: 22, side: 'right' },
      {
        type: 'lever',
        pivot: KICKBACK_PIVOT,
        to: { landmark: 'sole', offset: [-6, -2] },
        side: 'right',
      },
      createBeam(KICKBACK_PIVOT, [-23, 162, -26], [74, 162, -26]),
      { type: 'weightStack', x: 90, z: -26, height: 162 },
    ],
    base: {
      position: [-10, 93],
      torsoPitch: 55,
      neckFlexion: -14,
      arms: { angles: [[10, 6], 108] },
      rightLeg: { toeOut: 0 },
    },
    start: { rightLeg: { target: [-32, 36, 11], footPitch: 60 } },
    end: { rightLeg: { target: [-99, 66, 11], footPitch: 75 } },
  }),
  'band-glute-kickback': compose(STANDING, {
    highlightedSide: 'right',
    supports: [{ type: 'post', top: [48, 145] }],
    equipment: [createLoopBand('shin', 36)],
    base: { torsoPitch: 14, arms: { target: [47, 120, 5] } },
    start: { rightLeg: { target: [-22, 0], heelRaise: 24 } },
    end: { torsoPitch: 18, rightLeg: { angles: [-38], plantarFlexion: 5 } },
  }),
  'donkey-kick': compose(QUADRUPED, {
    highlightedSide: 'right',
    end: { rightLeg: { angles: [-92, -178], plantarFlexion: 0 } },
  }),
  'reverse-hyperextension': {
    supports: [
      { type: 'bench', fromX: 11, toX: 62, height: 105, width: 34 },
      { type: 'handles' },
      mirrorItem(createBeam([54, 78], locateFromHand(0, -8))),
    ],
    equipment: [
      { type: 'lever', pivot: PENDULUM_PIVOT, to: PENDULUM_END },
      createBeam(PENDULUM_PIVOT, [18, 96, -14]),
      { type: 'plate', at: { ...PENDULUM_END, z: -30 }, axis: [0, 0, 1], radius: 15 },
      createStrap(PENDULUM_END, { ...PENDULUM_END, distance: 37, gap: 1 }),
      { type: 'roller', at: { segment: 'shin', face: 'back', distance: 37, gap: 4 }, radius: 4 },
    ],
    base: {
      position: [0, 114.5],
      torsoPitch: 86,
      neckFlexion: -20,
      arms: { angles: [[20, 22], 85] },
    },
    start: { legs: { angles: [-10] } },
    end: { legs: { angles: [-88] } },
  },
  'glute-focused-back-extension': compose(BACK_EXTENSION, {
    base: { neckFlexion: 24, legs: { toeOut: 40 } },
    start: { torsoPitch: 100, spineFlexion: 42 },
    end: { torsoPitch: 42, spineFlexion: 42 },
  }),
};
