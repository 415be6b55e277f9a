import { FLOOR_PRESS } from './barbell-press';
import { compose, reverseFrames, type PoseSet } from '../../illustration';
import { isolateRightArm, NEUTRAL_GRIP } from '../../presets/arms';
import { SUPINE_ON_DECLINE, SUPINE_ON_INCLINE } from '../../presets/benches';
import { DUMBBELLS, RIGHT_DUMBBELL } from '../../presets/implements';
import { createPress, FLAT_PRESS } from '../../presets/presses';

export const INCLINE_PRESS = compose(SUPINE_ON_INCLINE, {
  rules: ['verticalForearm'],
  base: { arms: { grip: 'pronated', distalAngle: 180 } },
  start: { arms: { target: [-28, 97, 40] } },
  end: { arms: { reach: { angle: 178, halfWidth: 24 } } },
});

const DUMBBELL_LOCKOUT = compose(DUMBBELLS, {
  view: { yaw: -34, pitch: 24 },
  start: { arms: { reach: { angle: 179, halfWidth: 22 } } },
});

export const POSES: PoseSet = {
  'dumbbell-bench-press': compose(FLAT_PRESS, DUMBBELLS, {
    view: { yaw: 14, pitch: 8 },
    start: { arms: { reach: { angle: 179, halfWidth: 22 } } },
    end: { arms: { target: [-36, 77, 42] } },
  }),
  'incline-dumbbell-press': compose(INCLINE_PRESS, DUMBBELLS, { view: 'side' }),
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
