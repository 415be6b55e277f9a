import { compose, type PoseSet } from '../../illustration';
import { ARMS_CROSSED } from '../../presets/arms';
import { createBridge, SUPINE_ON_FLOOR } from '../../presets/floor';
import { BARBELL } from '../../presets/implements';

const GLUTE_BRIDGE = compose(SUPINE_ON_FLOOR, {
  base: { legs: { target: [47, 0] } },
  end: createBridge(26),
});

export const POSES: PoseSet = {
  'glute-bridge': GLUTE_BRIDGE,
  'barbell-glute-bridge': compose(GLUTE_BRIDGE, BARBELL, {
    base: { arms: { grip: 'pronated', jointDirection: [0, -0.3, 1] } },
    start: { arms: { onTorso: [11, 6, 36] } },
    end: { arms: { onTorso: [11.6, 1, 36] } },
  }),
  'single-leg-glute-bridge': compose(GLUTE_BRIDGE, {
    highlightedSide: 'right',
    start: { leftLeg: { angles: [128] } },
    end: { leftLeg: { angles: [118] } },
  }),
  'frog-pump': compose(GLUTE_BRIDGE, {
    view: { yaw: 10, pitch: 17 },
    base: {
      legs: { target: [44, 8, 7], plantarFlexion: 5, jointDirection: [0, 0.8, 1] },
      arms: ARMS_CROSSED,
    },
  }),
};
