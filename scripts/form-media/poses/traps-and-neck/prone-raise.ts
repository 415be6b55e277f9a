import { compose, type PoseSet } from '../../illustration';
import { poseArms } from '../../presets/arms';
import { PRONE_ON_INCLINE } from '../../presets/benches';
import { PRONE_ON_FLOOR } from '../../presets/floor';
import { DUMBBELLS } from '../../presets/implements';

const CHEST_SUPPORTED = compose(PRONE_ON_INCLINE, DUMBBELLS, {
  view: { yaw: -36, pitch: 18 },
  rules: ['straightArms'],
  base: { arms: { reach: { angle: 0, halfWidth: 26 } } },
});

export const POSES: PoseSet = {
  'kelso-shrug': compose(CHEST_SUPPORTED, {
    start: { arms: { protraction: 6 } },
    end: { arms: { protraction: -5, shrug: 3 } },
  }),
  'incline-y-raise': compose(CHEST_SUPPORTED, {
    view: { yaw: -48, pitch: 18 },
    end: poseArms([128, 32]),
  }),
  'prone-t-raise': compose(PRONE_ON_FLOOR, {
    view: { yaw: 72, pitch: 28 },
    base: { neckFlexion: 0, arms: { thumbDirection: [0, 1, 0] } },
    start: { arms: { angles: [[0, 82]], protraction: 2 } },
    end: { arms: { angles: [[180, 74]], protraction: -3 } },
  }),
};
