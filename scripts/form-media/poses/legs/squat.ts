import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BAR_IN_FRONT_RACK, BAR_ON_BACK, GOBLET_DUMBBELL } from '../../presets/implements';

export const SQUAT: Illustration = {
  base: { legs: { target: [0, 0, 20], toeOut: 20, jointDirection: [1, 0.4, 0.45] } },
  start: { position: [-1, 93.6], torsoPitch: 10, neckFlexion: -8 },
  end: { position: [-23, 39], torsoPitch: 35, neckFlexion: -18 },
};

export const UPRIGHT_SQUAT: Illustration = compose(SQUAT, {
  start: { position: [-6, 93.8], torsoPitch: 0, neckFlexion: -6 },
  end: { position: [-23, 39], torsoPitch: 19, neckFlexion: -14 },
});

export const POSES: PoseSet = {
  'barbell-back-squat': compose(SQUAT, BAR_ON_BACK, { rules: ['barOverMidFoot'] }),
  'front-squat': compose(UPRIGHT_SQUAT, BAR_IN_FRONT_RACK, { rules: ['barOverMidFoot'] }),
  'goblet-squat': compose(UPRIGHT_SQUAT, GOBLET_DUMBBELL),
};
