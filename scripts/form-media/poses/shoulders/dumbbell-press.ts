import { KNEE_DIP } from './barbell-press';
import { compose, type PoseSet } from '../../illustration';
import { isolateRightArm, poseArms } from '../../presets/arms';
import { BAND_UNDER_FEET } from '../../presets/bands';
import { SEATED_WITH_BACKREST } from '../../presets/benches';
import { DUMBBELLS, RIGHT_DUMBBELL } from '../../presets/implements';
import { createCablePair } from '../../presets/machine-parts';
import { STANDING } from '../../presets/standing';

const DUMBBELL_PRESS = compose(DUMBBELLS, {
  view: { yaw: 62, pitch: 8 },
  rules: ['verticalForearm'],
  base: { arms: { grip: 'pronated' } },
  start: poseArms([40, 58], 180),
  end: {
    arms: {
      angles: [
        [178, 10],
        [180, -4],
      ],
      shrug: 2.5,
    },
  },
});

const STANDING_PRESS = compose(STANDING, DUMBBELL_PRESS);

const NEUTRAL_GRIP_PRESS = compose(DUMBBELL_PRESS, {
  view: { yaw: 54, pitch: 8 },
  base: { arms: { grip: 'neutral' } },
  start: poseArms([42, 14], [188, 2]),
});

export const POSES: PoseSet = {
  'dumbbell-shoulder-press': compose(SEATED_WITH_BACKREST, DUMBBELL_PRESS, {
    framing: 'upperBody',
  }),
  'standing-dumbbell-shoulder-press': compose(STANDING_PRESS, { framing: 'upperBody' }),
  'arnold-press': compose(SEATED_WITH_BACKREST, DUMBBELL_PRESS, {
    framing: 'upperBody',
    start: {
      arms: {
        angles: [
          [34, 0],
          [172, -2],
        ],
        grip: 'supinated',
      },
    },
  }),
  'single-arm-dumbbell-shoulder-press': compose(STANDING_PRESS, RIGHT_DUMBBELL, isolateRightArm(), {
    framing: 'upperBody',
  }),
  'neutral-grip-dumbbell-shoulder-press': compose(SEATED_WITH_BACKREST, NEUTRAL_GRIP_PRESS, {
    framing: 'upperBody',
  }),
  'dumbbell-push-press': compose(STANDING, NEUTRAL_GRIP_PRESS, KNEE_DIP),
  // The start frame precedes the external rotation, which distinguishes this from a shoulder press.
  'cuban-press': compose(STANDING_PRESS, {
    view: { yaw: 70, pitch: 8 },
    framing: 'upperBody',
    start: poseArms([60, 80], 16),
  }),
  'cable-shoulder-press': compose(STANDING_PRESS, createCablePair([0, 16, 66]), {
    view: 'front',
    framing: 'scene',
  }),
  'kettlebell-overhead-press': compose(STANDING_PRESS, isolateRightArm(), {
    framing: 'upperBody',
    equipment: [
      { type: 'kettlebell', side: 'right', axis: [-0.2, -0.65, 0.75], onlyIn: 'start' },
      { type: 'kettlebell', side: 'right', axis: [-0.65, -0.65, 0.4], onlyIn: 'end' },
    ],
    start: {
      arms: {
        angles: [
          [26, 0],
          [172, -17],
        ],
        grip: 'neutral',
      },
    },
  }),
  'bottoms-up-kettlebell-press': compose(STANDING, NEUTRAL_GRIP_PRESS, isolateRightArm(), {
    view: { yaw: 76, pitch: 8 },
    framing: 'upperBody',
    equipment: [{ type: 'kettlebell', side: 'right', axis: [0, 1] }],
    start: poseArms([32, 20], 180),
  }),
  'band-overhead-press': compose(STANDING_PRESS, {
    view: { yaw: 82, pitch: 6 },
    equipment: [BAND_UNDER_FEET],
    start: poseArms([30, 30], 180),
    end: { arms: { reach: { angle: 180, halfWidth: 36 } } },
  }),
};
