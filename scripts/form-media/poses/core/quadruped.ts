import { compose, type PoseSet } from '../../illustration';
import { BEAR_POSITION, QUADRUPED } from '../../presets/floor';

export const POSES: PoseSet = {
  'bird-dog': compose(QUADRUPED, {
    end: {
      leftArm: { angles: [96], hand: 'open' },
      rightLeg: { angles: [-90], plantarFlexion: 15 },
    },
  }),
  'bear-plank': compose(BEAR_POSITION, { start: { position: [0, 49.5], torsoPitch: 79 } }),
};
