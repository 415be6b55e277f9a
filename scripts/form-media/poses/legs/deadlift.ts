import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BARBELL } from '../../presets/implements';
import { createStance, STANDING } from '../../presets/positions';
import type { Pose } from '../../rig/pose';

export const LOCKOUT: Pose = {
  position: [-9, 94.3],
  arms: { reach: { angle: 11.5, halfWidth: 26 } },
};

const BARBELL_PULL: Illustration = compose(STANDING, BARBELL, {
  rules: ['barOverMidFoot', 'straightArms'],
  base: { arms: { grip: 'pronated' } },
});

export const DEADLIFT: Illustration = compose(BARBELL_PULL, {
  thumbnail: 'start',
  start: {
    position: [-39.5, 62.8],
    torsoPitch: 61,
    neckFlexion: -14,
    arms: { target: [0, 22.5, 26], protraction: 2 },
  },
  end: LOCKOUT,
});

export const ROMANIAN_DEADLIFT: Illustration = compose(BARBELL_PULL, {
  start: LOCKOUT,
  end: {
    ...createStance({ hipX: -34, kneeFlexion: 24, torsoPitch: 72 }),
    arms: { reach: { angle: -12.5, halfWidth: 26 } },
  },
});

export const POSES: PoseSet = { deadlift: DEADLIFT, 'romanian-deadlift': ROMANIAN_DEADLIFT };
