import { ARMS_CROSSED } from './arms';
import { BARBELL } from './implements';
import { STANDING } from './standing';
import { compose, type Illustration } from '../illustration';
import type { View } from '../render/camera';
import type { Pose } from '../rig/pose';

export const LOCKOUT: Pose = {
  position: [-9, 94.3],
  arms: { reach: { angle: 11.5, halfWidth: 26 } },
};

export const BARBELL_PULL = compose(STANDING, BARBELL, {
  rules: ['barOverMidFoot', 'straightArms'],
  base: { arms: { grip: 'pronated' } },
});

export const DEADLIFT = compose(BARBELL_PULL, {
  thumbnail: 'start',
  start: {
    position: [-39.5, 62.8],
    torsoPitch: 61,
    neckFlexion: -14,
    arms: { target: [0, 22.5, 26], protraction: 2 },
  },
  end: LOCKOUT,
});

export const BACK_EXTENSION: Illustration = {
  supports: [{ type: 'backExtensionBench' }],
  base: { position: [0, 92], arms: ARMS_CROSSED, legs: { angles: [-45], plantarFlexion: 0 } },
  start: { torsoPitch: 115, spineFlexion: 25 },
  end: { torsoPitch: 47, spineFlexion: -4 },
};

/** Shows the traps, glutes and hamstrings together with the grip width. */
export const REAR_PLATFORM_VIEW: View = { yaw: -56, pitch: 8 };

export const TRIPLE_EXTENSION: Pose = {
  position: [-1, 100],
  torsoPitch: -6,
  arms: { shrug: 6 },
  legs: { heelRaise: 32 },
};
