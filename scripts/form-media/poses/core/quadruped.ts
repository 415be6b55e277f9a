import { compose, type Illustration, type PoseSet } from '../../illustration';
import { QUADRUPED } from '../../presets/positions';

/** On the hands and toes, with the knees above the floor. */
export const BEAR_POSITION: Illustration = compose(QUADRUPED, {
  base: {
    position: [0, 58],
    torsoPitch: 89,
    neckFlexion: -8,
    legs: { target: [-48.5, 0, 11], heelRaise: 72, plantarFlexion: undefined },
  },
});

export const POSES: PoseSet = {
  'bird-dog': compose(QUADRUPED, {
    end: {
      leftArm: { angles: [96], hand: 'open' },
      rightLeg: { angles: [-90], plantarFlexion: 15 },
    },
  }),
  'bear-plank': compose(BEAR_POSITION, { start: { position: [0, 49.5], torsoPitch: 79 } }),
};
