import { SQUAT_STANCE } from './dumbbell-lifts';
import type { Equipment } from '../../equipment/build-equipment';
import type { Point } from '../../geometry/vector';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { createBar, createBeam } from '../../presets/parts';
import { SIDE_SIGNS, type FrameName, type Side } from '../../rig/pose';

const ROPE_HAND_X = 42;
const ROPE_ANCHOR_X = 170;
const ROPE_HALF_WIDTH = 20;
const ROPE_SEGMENT_COUNT = 32;
const UPPER_HAND_HEIGHT = 122;
const LOWER_HAND_HEIGHT = 72;

/** Creates the rope of `side` as a damped cosine of `amplitude` cm that starts at `handHeight`. */
function createRopeWave(
  frame: FrameName,
  side: Side,
  handHeight: number,
  amplitude: number,
): Equipment {
  const points = Array.from({ length: ROPE_SEGMENT_COUNT + 1 }, (_, index): Point => {
    const fraction = index / ROPE_SEGMENT_COUNT;
    const waveHeight = handHeight + amplitude * (Math.cos(fraction * 4 * Math.PI) - 1);
    return [
      ROPE_HAND_X + (ROPE_ANCHOR_X - ROPE_HAND_X) * fraction,
      waveHeight * (1 - fraction) + 10 * fraction,
      SIDE_SIGNS[side] * ROPE_HALF_WIDTH * (1 - fraction),
    ];
  });
  return {
    type: 'beam',
    points,
    width: 3.8,
    tone: side === 'right' ? 'light' : 'dark',
    onlyIn: frame,
  };
}

const BATTLE_ROPE_WAVES = compose(SQUAT_STANCE, {
  view: { yaw: 20 },
  supports: [{ type: 'post', top: [ROPE_ANCHOR_X, 22] }],
  equipment: [
    createRopeWave('start', 'right', LOWER_HAND_HEIGHT, -24),
    createRopeWave('start', 'left', UPPER_HAND_HEIGHT, 24),
    createRopeWave('end', 'right', UPPER_HAND_HEIGHT, 24),
    createRopeWave('end', 'left', LOWER_HAND_HEIGHT, -24),
  ],
  base: { position: [-26, 70], torsoPitch: 30, neckFlexion: -20 },
  start: {
    rightArm: { target: [ROPE_HAND_X, LOWER_HAND_HEIGHT, ROPE_HALF_WIDTH] },
    leftArm: { target: [ROPE_HAND_X, UPPER_HAND_HEIGHT, -ROPE_HALF_WIDTH] },
  },
  end: {
    rightArm: { target: [ROPE_HAND_X, UPPER_HAND_HEIGHT, ROPE_HALF_WIDTH] },
    leftArm: { target: [ROPE_HAND_X, LOWER_HAND_HEIGHT, -ROPE_HALF_WIDTH] },
  },
});

const ROPE_CLIMB: Illustration = {
  view: { yaw: -16 },
  supports: [createBar([0, 250], [0, 8], [5, 2], [26, 2]), createBeam([-24, 250], [24, 250])],
  base: {
    arms: { thumbDirection: [0, 1, 0] },
    rightArm: { target: [0, 208, 1] },
    leftArm: { target: [0, 198, -1] },
    legs: { plantarFlexion: 0 },
    rightLeg: { target: [-4, 74, 5] },
    leftLeg: { target: [-4, 66, -5] },
  },
  start: { position: [-30, 104], torsoPitch: 2, neckFlexion: -20 },
  end: {
    position: [-22, 148],
    torsoPitch: -6,
    neckFlexion: -10,
    arms: { jointDirection: [0.2, -1, 0.4] },
  },
};

export const POSES: PoseSet = {
  'battle-rope-waves': BATTLE_ROPE_WAVES,
  'rope-climb': ROPE_CLIMB,
};
