import { compose, type PoseSet } from '../../illustration';
import { SIDE_LYING } from '../../presets/positions';

export const POSES: PoseSet = {
  'side-lying-hip-abduction': compose(SIDE_LYING, {
    view: { yaw: 90, pitch: 16 },
    highlightedSide: 'right',
    end: { rightLeg: { angles: [[0, 124]] } },
  }),
};
