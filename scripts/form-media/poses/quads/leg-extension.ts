import type { PoseSet } from '../../illustration';
import { isolateRightLeg, LEG_EXTENSION } from '../../presets/leg-machines';

export const POSES: PoseSet = {
  'leg-extension': LEG_EXTENSION,
  'single-leg-extension': isolateRightLeg(LEG_EXTENSION),
};
