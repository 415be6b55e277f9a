import { compose, type PoseSet } from '../../illustration';
import { createBackwardLean, RING_ROW } from '../../presets/calisthenics';
import { createBar } from '../../presets/parts';

export const POSES: PoseSet = {
  'ring-row': RING_ROW,
  'inverted-row': compose(RING_ROW, {
    view: { yaw: -42, pitch: 8 },
    supports: [createBar([-91, 95, -56], [-91, 95, 44]), { type: 'post', top: [-91, 110, -52] }],
    start: { ...createBackwardLean(74.4), arms: { target: [-91, 95, 30] } },
    end: { ...createBackwardLean(54), arms: { target: [-91, 95, 30] } },
  }),
};
