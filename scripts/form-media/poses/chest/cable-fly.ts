import { SUPINE_FLY, UPWARD_FLY } from './dumbbell-fly';
import { UPRIGHT_FLY } from './machine-fly';
import { compose, reverseFrames, type PoseSet } from '../../illustration';
import { isolateRightArm, poseArms } from '../../presets/arms';
import { SEATED_WITH_BACKREST, SUPINE_ON_BENCH, SUPINE_ON_INCLINE } from '../../presets/benches';
import { locateFromHand } from '../../presets/locations';
import { createCablePair } from '../../presets/machine-parts';
import { LEFT_SPLIT_STANCE, SPLIT_STANCE, STANDING } from '../../presets/standing';

export const POSES: PoseSet = {
  'cable-fly': compose(SPLIT_STANCE, createCablePair([-30, 160, 92]), {
    view: 'front',
    thumbnail: 'start',
    base: { torsoPitch: 12 },
    start: {
      arms: {
        angles: [
          [0, 78],
          [80, 55],
        ],
        thumbDirection: [0, 1, 0],
      },
    },
    end: poseArms([52, 8], [68, -32]),
  }),
  'cable-crossover': compose(SPLIT_STANCE, createCablePair([-4, 200, 86]), {
    view: 'front',
    thumbnail: 'start',
    base: { torsoPitch: 16 },
    start: poseArms([180, 80], [130, 58]),
    end: {
      ...poseArms([32, -8], [42, -44]),
      leftArm: {
        angles: [
          [42, -8],
          [58, -44],
        ],
      },
    },
  }),
  'low-to-high-cable-fly': compose(SPLIT_STANCE, UPWARD_FLY, createCablePair([-36, 14, 72]), {
    view: { yaw: 78, pitch: 4 },
    start: poseArms([-12, 28], [4, 28]),
    end: poseArms([92, 0], [112, -22]),
  }),
  'incline-cable-fly': compose(
    SUPINE_ON_INCLINE,
    reverseFrames(SUPINE_FLY),
    createCablePair([-42, 14, 86]),
    { view: { yaw: 76, pitch: 14 }, thumbnail: 'start' },
  ),
  'lying-cable-fly': compose(
    SUPINE_ON_BENCH,
    reverseFrames(SUPINE_FLY),
    createCablePair([-48, 14, 88]),
    { view: { yaw: -78, pitch: 36 }, thumbnail: 'start' },
  ),
  'seated-cable-fly': compose(SEATED_WITH_BACKREST, UPRIGHT_FLY, createCablePair([-48, 102, 88]), {
    view: { yaw: 86, pitch: 14 },
  }),
  'single-arm-cable-fly': compose(STANDING, UPRIGHT_FLY, isolateRightArm(), {
    view: { yaw: 84, pitch: 8 },
    equipment: [{ type: 'cable', pulley: [0, 138, 108], side: 'right' }],
    end: poseArms([66, -14], [78, -42]),
  }),
  'band-chest-fly': compose(LEFT_SPLIT_STANCE, UPRIGHT_FLY, {
    view: { yaw: 66, pitch: 22 },
    equipment: [
      { type: 'post', top: [-70, 160] },
      { type: 'band', points: [[-70, 128], 'hand'], side: 'both', onlyIn: 'start' },
      {
        type: 'band',
        points: [
          [-70, 128],
          { landmark: 'shoulder', offset: [0, -8, 9] },
          { landmark: 'elbow', offset: [0, 0, 7] },
          locateFromHand(0, 0, 4),
        ],
        side: 'both',
        onlyIn: 'end',
      },
    ],
  }),
};
