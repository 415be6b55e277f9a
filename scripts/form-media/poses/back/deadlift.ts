import { compose, type PoseSet } from '../../illustration';
import { DEADLIFT } from '../../presets/hinges';
import { createPowerRack } from '../../presets/machine-parts';

const PLATFORM_HEIGHT = 9;

export const POSES: PoseSet = {
  deadlift: DEADLIFT,
  'rack-pull': compose(DEADLIFT, {
    supports: createPowerRack(48.6),
    start: { position: [-33, 85], torsoPitch: 52, arms: { target: [2, 52, 26] } },
  }),
  'block-pull': compose(DEADLIFT, {
    supports: [{ type: 'box', fromX: -30, toX: 30, height: 17.5, z: -44, width: 24 }],
    start: { position: [-38, 76], torsoPitch: 56, arms: { target: [1.5, 40, 26] } },
  }),
  'deficit-deadlift': compose(DEADLIFT, {
    supports: [{ type: 'box', fromX: -28, toX: 26, height: PLATFORM_HEIGHT }],
    base: { legs: { target: [0, PLATFORM_HEIGHT] } },
    start: { position: [-39, 65], torsoPitch: 64 },
    end: { position: [-9, 94.3 + PLATFORM_HEIGHT] },
  }),
  // The start frame is the pause, which is all that distinguishes this lift from a deadlift.
  'paused-deadlift': compose(DEADLIFT, {
    start: { position: [-39.5, 74], arms: { target: [0, 34, 26] } },
  }),
  'snatch-grip-deadlift': compose(DEADLIFT, {
    view: { yaw: -56, pitch: 16 },
    start: { position: [-37, 54], torsoPitch: 58, arms: { target: [3.5, 22.5, 48] } },
    end: { arms: { reach: { angle: 13.5, halfWidth: 48 } } },
  }),
};
