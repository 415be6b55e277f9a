import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BAR_ON_BACK, BODYWEIGHT, DUMBBELLS_AT_SIDES } from '../../presets/implements';

const BOX_HEIGHT = 42;

const STEP_UP: Illustration = {
  thumbnail: 'start',
  highlightedSide: 'right',
  supports: [{ type: 'box', fromX: -19, toX: 25, height: BOX_HEIGHT }],
  base: { legs: { target: [0, BOX_HEIGHT] } },
  start: { position: [-38, 93], torsoPitch: 15, leftLeg: { target: [-42, 0] } },
  end: { position: [-3, BOX_HEIGHT + 94.1], torsoPitch: 3 },
};

export const POSES: PoseSet = {
  'step-up': compose(STEP_UP, BODYWEIGHT),
  'dumbbell-step-up': compose(STEP_UP, DUMBBELLS_AT_SIDES),
  'barbell-step-up': compose(STEP_UP, BAR_ON_BACK),
  'step-down': compose(BODYWEIGHT, {
    highlightedSide: 'right',
    supports: [{ type: 'box', fromX: -32, toX: 12, height: 18 }],
    base: { rightLeg: { target: [0, 18, 10] } },
    start: { position: [-5, 112.2], leftLeg: { angles: [20], plantarFlexion: 0 } },
    end: {
      position: [-18, 85],
      torsoPitch: 24,
      neckFlexion: -8,
      leftLeg: { angles: [29], plantarFlexion: 5 },
    },
  }),
};
