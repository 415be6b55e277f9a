import { compose, type PoseSet } from '../../illustration';
import { poseArms } from '../../presets/arms';
import { createInclineBench } from '../../presets/benches';
import { BARBELL, LIGHT_BARBELL } from '../../presets/implements';
import { createPress, createRackedBarbell, createSmithLockout } from '../../presets/presses';

const HALF_WIDTH = 21;
const CLOSE_GRIP_PRESS = createPress(15.5, 27, HALF_WIDTH);

export const POSES: PoseSet = {
  'close-grip-bench-press': compose(CLOSE_GRIP_PRESS, BARBELL, {
    view: { yaw: 50, pitch: 32 },
    base: { arms: { distalAngle: [180, -14] } },
  }),
  'incline-close-grip-bench-press': compose(
    createPress(17, 36, HALF_WIDTH),
    createInclineBench(30),
    BARBELL,
    {
      view: { yaw: 56, pitch: 16 },
      base: { arms: { distalAngle: [180, -14] } },
    },
  ),
  'smith-machine-close-grip-bench-press': compose(
    CLOSE_GRIP_PRESS,
    createSmithLockout(160, HALF_WIDTH),
    {
      base: { arms: { distalAngle: [180, -14] } },
    },
  ),
  'board-press': compose(
    createPress(29, 37, 36),
    createRackedBarbell(
      102,
      { type: 'pad', from: [-52, 75.5], to: [-10, 75.5], width: 16 },
      { type: 'pad', from: [-52, 82], to: [-10, 82], width: 16 },
    ),
  ),
  'jm-press': compose(CLOSE_GRIP_PRESS, LIGHT_BARBELL, {
    rules: [],
    end: poseArms([132, 12], [264, -10]),
  }),
};
