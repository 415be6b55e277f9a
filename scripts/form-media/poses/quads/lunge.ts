import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANDS_AT_CHEST } from '../../presets/arms';
import {
  BAR_ON_BACK,
  BODYWEIGHT,
  DUMBBELLS_AT_SIDES,
  GOBLET_DUMBBELL,
  SMITH_MACHINE,
} from '../../presets/implements';
import { LUNGE_BOTTOM, REAR_FOOT_X } from '../../presets/squats';
import { STANDING } from '../../presets/standing';

const FORWARD_LUNGE: Illustration = {
  start: { position: [REAR_FOOT_X - 3, 94.1], torsoPitch: 3, legs: { target: [REAR_FOOT_X, 0] } },
  end: LUNGE_BOTTOM,
};

const WALKING_LUNGE = compose(FORWARD_LUNGE, {
  start: { position: [REAR_FOOT_X + 4, 93.2], rightLeg: { angles: [50, -8], plantarFlexion: 0 } },
});

const REVERSE_LUNGE = compose(FORWARD_LUNGE, {
  start: {
    position: [-10, 93.6],
    torsoPitch: 8,
    legs: { target: [0, 0] },
    leftLeg: { angles: [-10, -48], plantarFlexion: 0 },
  },
  end: { position: [-41, 53], torsoPitch: 15, neckFlexion: -8 },
});

const LATERAL_VIEW = { yaw: 76, pitch: 10 };

const LATERAL_LUNGE = compose(STANDING, HANDS_AT_CHEST, {
  view: LATERAL_VIEW,
  end: {
    position: [-28, 60, 62],
    torsoPitch: 28,
    neckFlexion: -18,
    rightLeg: { target: [0, 0, 84], jointDirection: [1, 0.3, 0.35] },
  },
});

export const POSES: PoseSet = {
  'bodyweight-lunge': compose(FORWARD_LUNGE, BODYWEIGHT),
  'dumbbell-lunge': compose(FORWARD_LUNGE, DUMBBELLS_AT_SIDES),
  'barbell-lunge': compose(FORWARD_LUNGE, BAR_ON_BACK),
  'walking-lunge': compose(WALKING_LUNGE, BODYWEIGHT),
  'dumbbell-walking-lunge': compose(WALKING_LUNGE, DUMBBELLS_AT_SIDES),
  'barbell-walking-lunge': compose(WALKING_LUNGE, BAR_ON_BACK),
  'reverse-lunge': compose(REVERSE_LUNGE, BODYWEIGHT),
  'dumbbell-reverse-lunge': compose(REVERSE_LUNGE, DUMBBELLS_AT_SIDES),
  'barbell-reverse-lunge': compose(REVERSE_LUNGE, BAR_ON_BACK),
  'smith-machine-reverse-lunge': compose(STANDING, BAR_ON_BACK, SMITH_MACHINE, {
    start: { position: [-20, 93.2], torsoPitch: 6 },
    end: { ...LUNGE_BOTTOM, position: [-34, 53], torsoPitch: 20, neckFlexion: -10 },
  }),
  'jumping-lunge': {
    start: { ...LUNGE_BOTTOM, rightArm: { angles: [-45, 30] }, leftArm: { angles: [40, 130] } },
    end: {
      position: [-43, 116],
      torsoPitch: 4,
      rightArm: { angles: [40, 130] },
      leftArm: { angles: [-45, 30] },
      rightLeg: { angles: [-18, -62], plantarFlexion: 30 },
      leftLeg: { angles: [50, -8], plantarFlexion: 25 },
    },
  },
  'lateral-lunge': LATERAL_LUNGE,
  'dumbbell-lateral-lunge': compose(LATERAL_LUNGE, GOBLET_DUMBBELL),
  'cossack-squat': compose(HANDS_AT_CHEST, {
    view: LATERAL_VIEW,
    base: { legs: { target: [0, 0, 52], toeOut: 25, jointDirection: [1, 0.4, 0.6] } },
    start: { position: [-5, 84] },
    end: {
      position: [-24, 34, 39],
      torsoPitch: 22,
      neckFlexion: -16,
      leftLeg: { target: [-7, 7, -50], plantarFlexion: 0, toeOut: 60 },
    },
  }),
};
