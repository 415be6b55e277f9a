import { compose, type Illustration, type PoseSet } from '../../illustration';
import {
  BAR_ON_BACK,
  BODYWEIGHT,
  DUMBBELLS,
  DUMBBELLS_AT_SIDES,
  SMITH_MACHINE,
} from '../../presets/implements';
import { LUNGE_BOTTOM } from '../../presets/squats';

const BULGARIAN_SPLIT_SQUAT: Illustration = {
  supports: [{ type: 'bench', fromX: -112, toX: -82, width: 80 }],
  base: { rightLeg: { target: [0, 0] }, leftLeg: { target: [-82, 49] } },
  start: { position: [-28, 90], torsoPitch: 8, leftLeg: { plantarFlexion: 58 } },
  end: { position: [-38, 54], torsoPitch: 16, leftLeg: { target: [-79, 46], plantarFlexion: 17 } },
};

const SPLIT_SQUAT: Illustration = {
  base: LUNGE_BOTTOM,
  start: { position: [-43, 84], leftLeg: { heelRaise: 52 } },
};

export const POSES: PoseSet = {
  'bulgarian-split-squat': compose(BULGARIAN_SPLIT_SQUAT, DUMBBELLS),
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
  'barbell-bulgarian-split-squat': compose(BULGARIAN_SPLIT_SQUAT, BAR_ON_BACK, {
    end: { torsoPitch: 22 },
  }),
  'bodyweight-bulgarian-split-squat': compose(BULGARIAN_SPLIT_SQUAT, BODYWEIGHT),
  'smith-machine-bulgarian-split-squat': compose(
    BULGARIAN_SPLIT_SQUAT,
    BAR_ON_BACK,
    SMITH_MACHINE,
    {
      start: { torsoPitch: 14 },
      end: { torsoPitch: 24.5 },
    },
  ),
};
