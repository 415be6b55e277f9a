import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { HANDS_AT_CHEST, HANDS_ON_HIPS } from '../../presets/arms';
import { createLoopBand } from '../../presets/bands';
import { SEATED } from '../../presets/benches';
import { QUADRUPED, SIDE_LYING } from '../../presets/floor';
import { BODYWEIGHT } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { STANDING } from '../../presets/standing';

/** Returns a seated machine that opens the legs, with a pad on the given `face` of each knee. */
function createHipMachine(face: 'outer' | 'inner'): Illustration {
  const pad = { segment: 'thigh', face, distance: 39 } as const;
  const footRest = { landmark: 'sole', offset: [0, -2] } as const;
  return {
    view: { yaw: 73, pitch: 24 },
    supports: [
      { type: 'seat', backLength: 72, seatLength: 30 },
      { type: 'handles' },
      {
        type: 'beam',
        points: [[-6, 50], locateFromHand(-8, 0)],
        width: 3.2,
        side: 'both',
      },
    ],
    equipment: [
      { type: 'bodyPad', at: pad, length: 22, width: 22, side: 'both' },
      {
        type: 'beam',
        points: [
          { ...pad, gap: 4 },
          { segment: 'shin', face, distance: 43, gap: 6, offset: [0, -9.5] },
          footRest,
        ],
        width: 4,
        side: 'both',
      },
      {
        type: 'beam',
        points: [
          [4, 42],
          { segment: 'shin', face: 'back', distance: 22, gap: 6 },
          { segment: 'shin', face, distance: 22, gap: 4 },
        ],
        width: 4,
        side: 'both',
      },
      { type: 'weightStack', x: -14, z: -62, height: 130 },
    ],
    base: {
      position: [0, 64],
      torsoPitch: -14,
      neckFlexion: 10,
      arms: { target: [-14, 54, 30] },
      legs: { plantarFlexion: 0 },
    },
    start: { legs: { angles: [[90, face === 'inner' ? 5 : 1], 0] } },
    end: { legs: { angles: [[90, 40], 0] } },
  };
}

const BESIDE_LOW_PULLEY = compose(STANDING, BODYWEIGHT, {
  view: { yaw: 82, pitch: 4 },
  highlightedSide: 'right',
  base: { leftLeg: { target: [0, 0, -8] }, rightLeg: { plantarFlexion: 0 } },
});

const BAND_WALK = compose(HANDS_AT_CHEST, {
  base: { torsoPitch: 24, neckFlexion: -14, legs: { target: [0, 0, 17], toeOut: 0 } },
});

const SIDE_LYING_FROM_ABOVE = compose(SIDE_LYING, {
  view: { yaw: 90, pitch: 30 },
  base: {
    leftArm: {
      angles: [
        [90, 62],
        [90, -25],
      ],
    },
  },
});

export const POSES: PoseSet = {
  'side-lying-hip-abduction': compose(SIDE_LYING, {
    view: { yaw: 90, pitch: 16 },
    highlightedSide: 'right',
    end: { rightLeg: { angles: [[0, 124]] } },
  }),
  'machine-hip-abduction': compose(createHipMachine('outer'), { view: { yaw: 76, pitch: 46 } }),
  'machine-hip-adduction': compose(reverseFrames(createHipMachine('inner')), {
    thumbnail: 'start',
  }),
  'cable-hip-abduction': compose(BESIDE_LOW_PULLEY, {
    equipment: [{ type: 'cable', pulley: [14, 12, -56], attachment: 'ankleCuff', side: 'right' }],
    base: { leftArm: { target: [16, 122, -63] } },
    start: { rightLeg: { angles: [[9, 1]] } },
    end: { rightLeg: { angles: [[6, 38]] } },
  }),
  'cable-hip-adduction': compose(BESIDE_LOW_PULLEY, {
    thumbnail: 'start',
    equipment: [{ type: 'cable', pulley: [8, 12, 70], attachment: 'ankleCuff', side: 'right' }],
    base: { rightArm: { target: [8, 130, 77] } },
    start: { rightLeg: { angles: [[6, 27]] } },
    end: { rightLeg: { angles: [[20, -24]] } },
  }),
  'seated-band-hip-abduction': compose(SEATED, HANDS_AT_CHEST, {
    view: { yaw: 48, pitch: 36 },
    supports: [{ type: 'bench', fromX: -18, toX: 12, width: 90 }],
    equipment: [createLoopBand('thigh', 35)],
    start: { legs: { jointDirection: [1, 1, -0.1] } },
    end: { legs: { jointDirection: [1, 1, 1.5] } },
  }),
  clamshell: compose(SIDE_LYING_FROM_ABOVE, {
    view: { yaw: 114, pitch: 25 },
    highlightedSide: 'right',
    equipment: [createLoopBand('thigh', 35)],
    base: {
      legs: { plantarFlexion: 15 },
      leftLeg: { target: [-2, 5, 62], jointDirection: [1, 0.08] },
      rightLeg: { target: [-2, 13, 62] },
      rightArm: { target: [32, 0, -28], hand: 'flat', jointDirection: [0, 1, 1] },
    },
    start: { rightLeg: { jointDirection: [1, 0.1] } },
    end: { rightLeg: { jointDirection: [0.6, 1] } },
  }),
  'fire-hydrant': compose(QUADRUPED, {
    view: { yaw: 72, pitch: 38 },
    highlightedSide: 'right',
    end: {
      rightLeg: {
        angles: [
          [60, 80],
          [-92, -10],
        ],
        plantarFlexion: 40,
      },
      torsoSpin: 8,
      spineTwist: -8,
    },
  }),
  'lateral-band-walk': compose(BAND_WALK, {
    view: { yaw: 68, pitch: 8 },
    equipment: [createLoopBand('shin', 10)],
    start: { position: [-21, 83] },
    end: { position: [-21, 79, 18], rightLeg: { target: [0, 0, 53] } },
  }),
  'monster-walk': compose(BAND_WALK, {
    view: { yaw: 40, pitch: 12 },
    equipment: [createLoopBand('shin', 36)],
    base: { legs: { target: [0, 0, 25] } },
    start: { position: [-21, 81] },
    end: { position: [-2, 78, -5], leftLeg: { target: [38, 0, -36] } },
  }),
  'copenhagen-plank': {
    view: { yaw: 84, pitch: 6 },
    supports: [{ type: 'bench', fromX: -60, toX: 16, z: 87 }],
    base: {
      anchor: 'shoulders',
      leftArm: { angles: [0, 90] },
      rightArm: HANDS_ON_HIPS,
      legs: { plantarFlexion: 0 },
    },
    start: {
      position: [0, 48, -46],
      torsoRoll: -68,
      spineSideBend: 28,
      rightLeg: { target: [0, 52, 76] },
      leftLeg: { target: [18, 6, 66] },
    },
    end: {
      position: [0, 54.5, -57],
      torsoRoll: -86,
      rightLeg: { target: [0, 47.5, 78] },
      leftLeg: { target: [16, 24, 70] },
    },
  },
  'side-lying-hip-adduction': compose(SIDE_LYING_FROM_ABOVE, {
    highlightedSide: 'left',
    base: { rightLeg: { target: [34, 0, 50], toeOut: 55, jointDirection: [0.5, 1, 0] } },
    end: { leftLeg: { angles: [[0, -108]] } },
  }),
};
