import type { Equipment } from '../../equipment/build-equipment';
import { compose, type PoseSet } from '../../illustration';
import { ARMS_CROSSED, HANDS_AT_CHEST, HANDS_ON_HIPS } from '../../presets/arms';
import { createKneelingLean, KNEELING_ON_PAD } from '../../presets/floor';
import { UPRIGHT_SQUAT } from '../../presets/squats';
import type { Side } from '../../rig/pose';

/** Returns a band that runs from a post in front of the figure around the back of the knee. */
function createKneeBand(side: Side | 'both'): Equipment[] {
  const faces = ['outer', 'back', 'inner'] as const;
  const loop = faces.map((face) => ({ segment: 'shin', face, distance: 3, gap: 2.2 }) as const);
  return [
    { type: 'post', top: [62, 90] },
    { type: 'band', points: [[62, 49], ...loop, [62, 46]], side },
  ];
}

export const POSES: PoseSet = {
  'bodyweight-squat': compose(UPRIGHT_SQUAT, { end: { torsoPitch: 30, arms: { angles: [90] } } }),
  'sissy-squat': {
    supports: [{ type: 'post', top: [22, 140, -32] }],
    rules: ['straightBody'],
    base: {
      leftArm: { target: [21, 108, -30] },
      rightArm: ARMS_CROSSED,
      legs: { target: [0, 0, 11], jointDirection: [1, 0] },
    },
    start: { position: [0, 100.2], legs: { heelRaise: 30 } },
    end: { position: [12, 66], torsoPitch: -40, neckFlexion: 22, legs: { heelRaise: 48 } },
  },
  'spanish-squat': {
    equipment: createKneeBand('both'),
    base: { legs: { target: [0, 0, 15] } },
    start: { position: [-10, 94] },
    end: { position: [-48, 54], torsoPitch: 10, arms: { angles: [90] } },
  },
  'wall-sit': {
    supports: [{ type: 'wall', x: -63, height: 175 }],
    base: { ...HANDS_AT_CHEST.base, legs: { target: [0, 0] } },
    start: { position: [-51, 82] },
    end: { position: [-51, 50.5] },
  },
  'band-terminal-knee-extension': {
    highlightedSide: 'right',
    equipment: createKneeBand('right'),
    base: { arms: HANDS_ON_HIPS, leftLeg: { target: [-20, 0] }, rightLeg: { target: [0, 0] } },
    start: { position: [-14, 92], rightLeg: { heelRaise: 22 } },
    end: { position: [-17, 93.7], rightLeg: { heelRaise: 0 } },
  },
  'reverse-nordic-curl': compose(KNEELING_ON_PAD, HANDS_AT_CHEST, {
    end: { ...createKneelingLean(-46), neckFlexion: 16 },
  }),
};
