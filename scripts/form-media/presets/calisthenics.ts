import { createPlank } from './floor';
import { compose, type Illustration } from '../illustration';
import type { Pose } from '../rig/pose';

export const PULL_UP_BAR_HEIGHT = 222;
export const DIP_BAR_HEIGHT = 120;

export const HANGING: Illustration = {
  supports: [{ type: 'pullUpBar' }],
  base: {
    anchor: 'shoulders',
    position: [0, PULL_UP_BAR_HEIGHT - 65.3],
    arms: { target: [0, PULL_UP_BAR_HEIGHT, 34], grip: 'pronated', shrug: 3 },
    legs: { angles: [2, -6], plantarFlexion: 35 },
  },
};

/** Returns a straight, face-up body on its heels, `lean` degrees back from vertical. */
export function createBackwardLean(lean: number): Pose {
  return {
    anchor: 'ankles',
    position: [0, 8],
    torsoPitch: -lean,
    legs: { angles: [lean], plantarFlexion: 12 },
  };
}

export const RING_ROW: Illustration = {
  view: { yaw: -36 },
  thumbnail: 'start',
  supports: [{ type: 'ring', anchor: [-32, 190, 27], side: 'both' }],
  start: { ...createBackwardLean(60), arms: { target: [-80, 127, 24], protraction: 2 } },
  end: {
    ...createBackwardLean(39),
    arms: { onTorso: [15, 38, 26], space: 'torso', jointDirection: [-1, -0.5, 0.3] },
  },
};

/** An upright dip to a right angle at the elbow. */
export const DIP: Illustration = {
  view: { yaw: 24, pitch: 6 },
  supports: [{ type: 'dipBars' }],
  base: {
    anchor: 'shoulders',
    arms: { target: [0, DIP_BAR_HEIGHT, 28], jointDirection: [-1, 0, 0.15] },
    legs: { angles: [2, -14], plantarFlexion: 30 },
  },
  start: { position: [3, DIP_BAR_HEIGHT + 63.2], torsoPitch: 4 },
  end: { position: [22, DIP_BAR_HEIGHT + 37], torsoPitch: 14 },
};

export const KNEELING_DIP = compose(DIP, { base: { legs: { angles: [4, -90] } } });

export const PUSH_UP: Illustration = {
  view: { yaw: 24, pitch: 6 },
  thumbnail: 'start',
  rules: ['straightBody'],
  base: { neckFlexion: -6, arms: { target: [126, 0, 27], hand: 'flat' } },
  start: createPlank(72.8),
  end: createPlank(88.5),
};
