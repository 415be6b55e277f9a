import { compose, type Illustration, type PoseSet } from '../../illustration';
import { PUSH_UP } from '../../presets/calisthenics';
import { createPlank } from '../../presets/floor';
import { createBar } from '../../presets/parts';

const LEANING_EXTENSION: Illustration = {
  rules: ['straightBody'],
  base: {
    anchor: 'ankles',
    position: [-1.5, 14.6],
    legs: { target: [0, 0, 9], heelRaise: 40 },
    arms: { grip: 'pronated', jointDirection: [0.4, -1, 0.1] },
  },
};

export const POSES: PoseSet = {
  'diamond-push-up': compose(PUSH_UP, {
    view: { yaw: 52, pitch: 16 },
    base: {
      arms: { target: [126, 0, 9], fingerDirection: [1, 0, -0.5], jointDirection: [-1, 0.2, 0.5] },
    },
    start: createPlank(73),
    end: createPlank(86.5),
  }),
  'close-grip-push-up': compose(PUSH_UP, {
    view: { yaw: 34, pitch: 10 },
    base: { arms: { target: [124, 0, 16], jointDirection: [-1, 0.3, 0.25] } },
    end: createPlank(87.5),
  }),
  'sphinx-push-up': compose(PUSH_UP, {
    view: { yaw: 10, pitch: 5 },
    base: { arms: { target: [175, 0, 19], jointDirection: [-0.5, -1, 0] } },
    start: createPlank(82.8),
    end: createPlank(77.4),
  }),
  'bodyweight-triceps-extension': compose(LEANING_EXTENSION, {
    view: { yaw: 27, pitch: 5 },
    supports: [createBar([146, 95, -56], [146, 95, 40]), { type: 'post', top: [146, 120, -56] }],
    base: { arms: { target: [146, 95, 20] } },
    start: { torsoPitch: 41 },
    end: { torsoPitch: 67, neckFlexion: 6 },
  }),
  'ring-triceps-extension': compose(LEANING_EXTENSION, {
    view: { yaw: 34, pitch: 4 },
    supports: [{ type: 'ring', anchor: [92, 215, 22], side: 'both' }],
    start: { torsoPitch: 34, arms: { target: [137.5, 136, 19] } },
    end: { torsoPitch: 49, arms: { target: [119, 127, 19] } },
  }),
};
