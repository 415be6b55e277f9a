import {
  BARBELL_LIFT,
  CLEAN_FROM_FLOOR,
  FULL_SQUAT,
  HIGH_PULL,
  PLATFORM_VIEW,
  QUARTER_SQUAT,
  UPRIGHT,
} from './clean';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { REAR_PLATFORM_VIEW, TRIPLE_EXTENSION } from '../../presets/hinges';
import { BAR_ON_BACK } from '../../presets/implements';
import { createStance } from '../../presets/standing';

const GRIP_HALF_WIDTH = 46;

const SNATCH_FROM_FLOOR = compose(CLEAN_FROM_FLOOR, {
  start: { position: [-35, 50], torsoPitch: 52, arms: { target: [4, 22.5, GRIP_HALF_WIDTH] } },
});

const SNATCH_FROM_HANG = compose(BARBELL_LIFT, {
  start: {
    ...createStance({ hipX: -33, kneeFlexion: 44, torsoPitch: 54 }),
    arms: { reach: { angle: -5, halfWidth: GRIP_HALF_WIDTH } },
  },
});

const OVERHEAD_CATCH: Illustration = {
  view: PLATFORM_VIEW,
  end: { arms: { reach: { angle: 180, halfWidth: GRIP_HALF_WIDTH }, shrug: 2.5 } },
};

export const POSES: PoseSet = {
  snatch: compose(SNATCH_FROM_FLOOR, OVERHEAD_CATCH, { end: FULL_SQUAT }),
  'power-snatch': compose(SNATCH_FROM_FLOOR, OVERHEAD_CATCH, { end: QUARTER_SQUAT }),
  'hang-snatch': compose(SNATCH_FROM_HANG, OVERHEAD_CATCH, { end: FULL_SQUAT }),
  'hang-power-snatch': compose(SNATCH_FROM_HANG, OVERHEAD_CATCH, { end: QUARTER_SQUAT }),
  'muscle-snatch': compose(SNATCH_FROM_FLOOR, OVERHEAD_CATCH, { end: UPRIGHT }),
  'snatch-pull': compose(
    SNATCH_FROM_FLOOR,
    { end: TRIPLE_EXTENSION },
    {
      view: REAR_PLATFORM_VIEW,
      end: { arms: { reach: { angle: 19, halfWidth: GRIP_HALF_WIDTH } } },
    },
  ),
  'snatch-high-pull': compose(SNATCH_FROM_FLOOR, HIGH_PULL, {
    end: { arms: { onTorso: [18, 38, GRIP_HALF_WIDTH] } },
  }),
  'snatch-balance': compose(BARBELL_LIFT, OVERHEAD_CATCH, {
    start: { arms: { ...BAR_ON_BACK.base?.arms, onTorso: [-10.4, 54.6, GRIP_HALF_WIDTH] } },
    end: FULL_SQUAT,
  }),
};
