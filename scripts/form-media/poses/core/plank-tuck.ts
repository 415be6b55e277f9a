import { compose, type Illustration, type PoseSet } from '../../illustration';

const BALL_RADIUS = 26;

/** A high plank with the hands at x = 0 and the feet off the floor. */
const ELEVATED_PLANK: Illustration = {
  base: {
    anchor: 'shoulders',
    position: [0, 58.5],
    arms: { target: [0, 0, 22], hand: 'flat' },
    legs: { plantarFlexion: 55 },
  },
  start: { torsoPitch: 90, legs: { angles: [-88] } },
};

/** Returns a stability ball that rolls from under the shins to `endX`. */
function createRollingBall(endX: number): Illustration {
  return {
    supports: [
      { type: 'stabilityBall', at: [-120, BALL_RADIUS], radius: BALL_RADIUS, onlyIn: 'start' },
      { type: 'stabilityBall', at: [endX, BALL_RADIUS], radius: BALL_RADIUS, onlyIn: 'end' },
    ],
    start: { legs: { angles: [[-87, -2]] } },
  };
}

const KNEE_TUCK = compose(ELEVATED_PLANK, {
  end: { torsoPitch: 100, spineFlexion: 30, neckFlexion: -22, legs: { angles: [[24, -2], -112] } },
});

export const POSES: PoseSet = {
  'stability-ball-pike': compose(ELEVATED_PLANK, createRollingBall(-108), {
    end: {
      torsoPitch: 146,
      spineFlexion: 16,
      neckFlexion: -22,
      legs: { angles: [[-65, -2]], plantarFlexion: 40 },
    },
  }),
  'stability-ball-knee-tuck': compose(KNEE_TUCK, createRollingBall(-72)),
  'suspension-knee-tuck': compose(KNEE_TUCK, {
    supports: [
      {
        type: 'ring',
        anchor: [-104, 165, 8],
        to: { landmark: 'ankle', offset: [0, -5] },
        side: 'both',
      },
    ],
    start: { torsoPitch: 86, legs: { angles: [-86] } },
    end: { legs: { angles: [[26, -2], -102] } },
  }),
};
