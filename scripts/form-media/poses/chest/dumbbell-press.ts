import { isolateRightArm, NEUTRAL_GRIP } from './arm-poses';
import { createPress, FLOOR_PRESS } from './barbell-press';
import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS, RIGHT_DUMBBELL } from '../../presets/implements';
import { SUPINE_ON_DECLINE } from '../../presets/positions';

const DUMBBELL_LOCKOUT: Illustration = compose(DUMBBELLS, {
  view: { yaw: -34, pitch: 24 },
  start: { arms: { reach: { angle: 179, halfWidth: 22 } } },
});

export const POSES: PoseSet = {
  'decline-dumbbell-press': reverseFrames(
    compose(createPress(21, 30, 41), SUPINE_ON_DECLINE, DUMBBELL_LOCKOUT, {
      view: { yaw: -32, pitch: 12 },
    }),
  ),
  'neutral-grip-dumbbell-bench-press': compose(
    createPress(20, 29, 29),
    DUMBBELL_LOCKOUT,
    NEUTRAL_GRIP,
  ),
  'single-arm-dumbbell-bench-press': compose(
    createPress(22, 36, 42),
    DUMBBELL_LOCKOUT,
    RIGHT_DUMBBELL,
    isolateRightArm({ onTorso: [14, 12, 4], jointDirection: [0, 0, 1] }),
    { base: { legs: { target: [40, 0, 34] } } },
  ),
  'dumbbell-floor-press': compose(FLOOR_PRESS, DUMBBELL_LOCKOUT),
  'dumbbell-squeeze-press': compose(createPress(23, 33, 7.5), NEUTRAL_GRIP, {
    equipment: [{ type: 'dumbbell', axis: [1, 0], side: 'both' }],
    view: { yaw: -40, pitch: 30 },
    rules: [],
    base: {
      arms: { thumbDirection: [-1, 0, 0], distalAngle: undefined, jointDirection: [1, -0.8, 0.8] },
    },
  }),
};
