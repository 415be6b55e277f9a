import { compose, type Illustration, type PoseSet } from '../../illustration';
import { createKneel } from '../../presets/floor';
import { BARBELL } from '../../presets/implements';

const AB_WHEEL: Illustration = {
  view: { yaw: 18 },
  equipment: [{ type: 'abWheel', radius: 11 }],
  base: { arms: { grip: 'pronated' } },
};

const KNEELING_ROLLOUT: Illustration = {
  start: { ...createKneel(-5), torsoPitch: 49, spineFlexion: 22 },
  end: { ...createKneel(-60), torsoPitch: 70, spineFlexion: 10, neckFlexion: -10 },
};

export const POSES: PoseSet = {
  'ab-wheel-rollout': compose(KNEELING_ROLLOUT, AB_WHEEL, {
    start: { arms: { target: [52, 11, 12] } },
    end: { arms: { target: [142, 11, 12] } },
  }),
  'standing-ab-wheel-rollout': compose(AB_WHEEL, {
    base: { legs: { target: [0, 0] } },
    start: {
      position: [-12, 93],
      torsoPitch: 92,
      spineFlexion: 44,
      arms: { target: [46, 11, 12] },
    },
    end: {
      position: [88, 41],
      torsoPitch: 83,
      spineFlexion: 12,
      neckFlexion: -20,
      arms: { target: [192, 11, 12] },
      legs: { heelRaise: 68 },
    },
  }),
  'barbell-rollout': compose(KNEELING_ROLLOUT, BARBELL, {
    view: { yaw: 18 },
    base: { arms: { grip: 'pronated' } },
    start: { torsoPitch: 33, arms: { target: [48, 22.5, 22] } },
    end: { torsoPitch: 64, arms: { target: [143, 22.5, 22] } },
  }),
};
