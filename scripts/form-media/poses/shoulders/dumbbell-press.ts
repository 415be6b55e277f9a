import { KNEE_DIP } from './barbell-press';
import { DUMBBELL_PRESS } from './overhead-press';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANDS_ON_HIPS } from '../../presets/arms';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { SEATED_WITH_BACKREST, STANDING } from '../../presets/positions';
import { BAND_UNDER_FEET } from '../back/bands';

export const LEFT_HAND_ON_HIP: Illustration = {
  highlightedSide: 'right',
  base: { leftArm: { ...HANDS_ON_HIPS, shrug: 0, protraction: 0 } },
};

const STANDING_PRESS = compose(STANDING, DUMBBELL_PRESS);

const NEUTRAL_GRIP_PRESS = compose(DUMBBELL_PRESS, {
  view: { yaw: 54, pitch: 8 },
  base: { arms: { grip: 'neutral' } },
  start: {
    arms: {
      angles: [
        [42, 14],
        [188, 2],
      ],
    },
  },
});

export const POSES: PoseSet = {
  'standing-dumbbell-shoulder-press': STANDING_PRESS,
  'arnold-press': compose(SEATED_WITH_BACKREST, DUMBBELL_PRESS, {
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
  'single-arm-dumbbell-shoulder-press': compose(STANDING_PRESS, RIGHT_DUMBBELL, LEFT_HAND_ON_HIP),
  'neutral-grip-dumbbell-shoulder-press': compose(SEATED_WITH_BACKREST, NEUTRAL_GRIP_PRESS),
  'dumbbell-push-press': compose(STANDING, NEUTRAL_GRIP_PRESS, KNEE_DIP),
  // The start frame precedes the external rotation, which distinguishes this from a shoulder press.
  'cuban-press': compose(STANDING_PRESS, {
    view: { yaw: 70, pitch: 8 },
    start: { arms: { angles: [[60, 80], 16] } },
  }),
  'cable-shoulder-press': compose(STANDING_PRESS, {
    view: 'front',
    equipment: [{ type: 'cable', pulley: [0, 16, 66], side: 'both' }],
  }),
  'kettlebell-overhead-press': compose(STANDING_PRESS, LEFT_HAND_ON_HIP, {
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
  'bottoms-up-kettlebell-press': compose(STANDING, NEUTRAL_GRIP_PRESS, LEFT_HAND_ON_HIP, {
    view: { yaw: 76, pitch: 8 },
    equipment: [{ type: 'kettlebell', side: 'right', axis: [0, 1] }],
    start: { arms: { angles: [[32, 20], 180] } },
  }),
  'band-overhead-press': compose(STANDING_PRESS, {
    view: { yaw: 82, pitch: 6 },
    equipment: [BAND_UNDER_FEET],
    start: { arms: { angles: [[30, 30], 180] } },
    end: { arms: { reach: { angle: 180, halfWidth: 36 } } },
  }),
};
