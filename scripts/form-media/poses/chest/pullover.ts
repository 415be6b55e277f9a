import type { PoseSet } from '../../illustration';
import { PULLOVER } from '../../presets/presses';

export const POSES: PoseSet = {
  'dumbbell-pullover': PULLOVER,
};
