import { BODYWEIGHT, createSmithMachine, DUMBBELLS_AT_SIDES } from './lower-body-presets';
import { LUNGE_BOTTOM } from './lunge';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BAR_ON_BACK } from '../../presets/implements';
import { BULGARIAN_SPLIT_SQUAT } from '../legs/split-squat';

const SPLIT_SQUAT: Illustration = {
  base: LUNGE_BOTTOM,
  start: { position: [-43, 84], leftLeg: { heelRaise: 52 } },
};

const REAR_FOOT_ELEVATED = compose(BULGARIAN_SPLIT_SQUAT, {
  end: { leftLeg: { target: [-78, 47], plantarFlexion: 8 } },
});

export const POSES: PoseSet = {
  'split-squat': compose(SPLIT_SQUAT, BODYWEIGHT),
  'dumbbell-split-squat': compose(SPLIT_SQUAT, DUMBBELLS_AT_SIDES),
  'front-foot-elevated-split-squat': compose(SPLIT_SQUAT, DUMBBELLS_AT_SIDES, {
    supports: [{ type: 'box', fromX: -19, toX: 21, height: 12 }],
    base: { rightLeg: { target: [0, 12] } },
    start: { position: [-46, 88] },
    end: { position: [-36, 50] },
  }),
  'atg-split-squat': compose(SPLIT_SQUAT, BODYWEIGHT, {
    base: { leftLeg: { target: [-106, 0] } },
    start: { position: [-48, 81], torsoPitch: 8 },
    end: { position: [-22, 40], torsoPitch: 30, spineFlexion: -28, leftLeg: { heelRaise: 70 } },
  }),
  'barbell-bulgarian-split-squat': compose(REAR_FOOT_ELEVATED, BAR_ON_BACK, {
    end: { torsoPitch: 22 },
  }),
  'bodyweight-bulgarian-split-squat': compose(REAR_FOOT_ELEVATED, BODYWEIGHT),
  'smith-machine-bulgarian-split-squat': compose(
    REAR_FOOT_ELEVATED,
    BAR_ON_BACK,
    createSmithMachine(),
    {
      start: { torsoPitch: 14 },
      end: { torsoPitch: 24.5 },
    },
  ),
};
