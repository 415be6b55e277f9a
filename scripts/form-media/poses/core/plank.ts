import type { PoseSet } from '../../illustration';
import { HANDS_ON_HIPS } from '../../presets/arms';
import { createPlank } from '../../presets/positions';

export const POSES: PoseSet = {
  plank: {
    base: { ...createPlank(83), arms: { angles: [0, [90, -12]] } },
    start: { anchor: 'shoulders', position: [135, 34.5], torsoPitch: 85 },
  },
  'side-plank': {
    view: { yaw: 78, pitch: 8 },
    base: {
      anchor: 'shoulders',
      leftArm: { angles: [0, 90] },
      rightArm: HANDS_ON_HIPS,
      leftLeg: { target: [0, 6, 76], plantarFlexion: 0 },
      rightLeg: { target: [0, 16, 78], plantarFlexion: 0 },
    },
    start: { position: [0, 48, -46], torsoRoll: -68, spineSideBend: 28 },
    end: { position: [0, 53.5, -53], torsoRoll: -72 },
  },
};
