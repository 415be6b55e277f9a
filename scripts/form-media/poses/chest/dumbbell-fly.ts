import { compose, type Illustration, type PoseSet } from '../../illustration';
import { poseArms } from '../../presets/arms';
import { createInclineBench, SUPINE_ON_BENCH, SUPINE_ON_DECLINE } from '../../presets/benches';
import { SUPINE_ON_FLOOR } from '../../presets/floor';
import { DUMBBELLS } from '../../presets/implements';
import { STANDING } from '../../presets/standing';

export const SUPINE_FLY: Illustration = {
  base: { arms: { thumbDirection: [-1, 0, 0] } },
  start: poseArms([180, 2], [180, -21]),
  end: poseArms([180, 92], [180, 62]),
};

export const UPWARD_FLY: Illustration = {
  thumbnail: 'start',
  base: { arms: { grip: 'supinated' } },
  start: poseArms([0, 20], [12, 22]),
  end: poseArms([62, 2], [92, -10]),
};

export const POSES: PoseSet = {
  'dumbbell-fly': compose(SUPINE_ON_BENCH, SUPINE_FLY, DUMBBELLS, {
    view: { yaw: -80, pitch: 38 },
  }),
  'incline-dumbbell-fly': compose(createInclineBench(30), SUPINE_FLY, DUMBBELLS, {
    view: { yaw: 60, pitch: 16 },
  }),
  'decline-dumbbell-fly': compose(SUPINE_ON_DECLINE, SUPINE_FLY, DUMBBELLS, {
    view: { yaw: -52, pitch: 16 },
  }),
  'dumbbell-floor-fly': compose(SUPINE_ON_FLOOR, SUPINE_FLY, DUMBBELLS, {
    view: { yaw: -44, pitch: 26 },
    end: poseArms([180, 99], [180, 64]),
  }),
  'dumbbell-around-the-world': compose(SUPINE_ON_BENCH, DUMBBELLS, {
    view: { yaw: 24, pitch: 48 },
    start: {
      arms: {
        angles: [
          [92, 18],
          [98, 18],
        ],
        grip: 'supinated',
      },
    },
    end: {
      arms: {
        angles: [
          [266, 24],
          [264, -20],
        ],
        thumbDirection: [0, 0, -1],
      },
    },
  }),
  'standing-dumbbell-upward-fly': compose(STANDING, UPWARD_FLY, DUMBBELLS, {
    view: { yaw: 54, pitch: 12 },
  }),
};
