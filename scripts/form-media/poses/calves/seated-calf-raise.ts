import { CALF_RAISE_ON_STEP } from './standing-calf-raise';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { SEATED_HIP_HEIGHT } from '../../presets/benches';
import { locateFromHand } from '../../presets/locations';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';

const KNEE_TOP = { segment: 'thigh', face: 'front', distance: 37 } as const;
const WEIGHT_HORN = { landmark: 'knee', offset: [42, -12] } as const;
const FOOT_BLOCK = { type: 'box', fromX: 3, toX: 20, height: 9 } as const;

const SEATED_CALF_RAISE: Illustration = {
  base: { position: [-46, SEATED_HIP_HEIGHT], legs: { target: [0, FOOT_BLOCK.height, 13] } },
  start: { legs: CALF_RAISE_ON_STEP.start?.legs },
  end: { legs: CALF_RAISE_ON_STEP.end?.legs },
};

export const POSES: PoseSet = {
  'seated-calf-raise': compose(SEATED_CALF_RAISE, {
    supports: [
      FOOT_BLOCK,
      { type: 'seat', backLength: 0, seatLength: 32 },
      createBeam([-44, 2.5], [10, 2.5]),
    ],
    equipment: [
      { type: 'bodyPad', at: KNEE_TOP, length: 18, width: 44 },
      { type: 'lever', pivot: [-42, 30], to: WEIGHT_HORN },
      {
        type: 'beam',
        points: [
          { landmark: 'knee', offset: [14, -19] },
          { ...KNEE_TOP, distance: 48, gap: 9 },
          { ...KNEE_TOP, gap: 6 },
        ],
        width: 4,
      },
      mirrorItem(createBar({ ...KNEE_TOP, gap: 5 }, locateFromHand(0, 6))),
      { type: 'plate', at: { ...WEIGHT_HORN, z: -6 }, axis: [0, 0, 1] },
    ],
    start: { arms: { target: [-8, 77, 14] } },
    end: { arms: { target: [-12, 87, 14] } },
  }),
  'seated-dumbbell-calf-raise': compose(SEATED_CALF_RAISE, {
    view: { yaw: 14, pitch: 4 },
    supports: [FOOT_BLOCK, { type: 'bench', fromX: -84, toX: -28 }],
    equipment: [{ type: 'dumbbell', axis: [0, 1], side: 'both' }],
    start: { arms: { target: [-8, 78, 14] } },
    end: { arms: { target: [-10, 88.5, 14] } },
  }),
};
