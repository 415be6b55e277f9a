import { compose, type Illustration, type PoseSet } from '../../illustration';
import { createPlank } from '../../presets/floor';

const RING_PLANK: Illustration = {
  thumbnail: 'start',
  rules: ['straightBody'],
  start: { ...createPlank(61.6), arms: { target: [126, 20, 24] } },
};

export const POSES: PoseSet = {
  'ring-push-up': compose(RING_PLANK, {
    view: { yaw: 30, pitch: 8 },
    supports: [{ type: 'ring', anchor: [126, 150, 36], side: 'both' }],
    end: { ...createPlank(82.5), arms: { target: [126, 20, 28] } },
  }),
  'ring-fly': compose(RING_PLANK, {
    view: { yaw: 72, pitch: 8 },
    supports: [{ type: 'ring', anchor: [130, 156, 48], side: 'both' }],
    base: { arms: { thumbDirection: [1, 0, 0] } },
    end: { ...createPlank(78), arms: { target: [136, 21, 75], jointDirection: [-0.4, 1, 0.4] } },
  }),
};
