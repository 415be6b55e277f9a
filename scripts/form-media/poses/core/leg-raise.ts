import { compose, type PoseSet } from '../../illustration';
import { HANGING } from '../../presets/positions';

export const POSES: PoseSet = {
  'hanging-leg-raise': compose(HANGING, {
    view: { yaw: 40, pitch: 4 },
    end: { torsoPitch: -26, spineFlexion: 24, legs: { angles: [94] } },
  }),
};
