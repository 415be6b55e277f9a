import { compose, type Illustration, type PoseSet } from '../../illustration';
import { KNEELING } from '../../presets/floor';
import { locateFromHand } from '../../presets/locations';
import { createStance, STANDING } from '../../presets/standing';

const TUCKED_ELBOWS: Illustration = { base: { arms: { jointDirection: [-0.2, -1, 0.6] } } };

export const POSES: PoseSet = {
  'svend-press': compose(STANDING, TUCKED_ELBOWS, {
    view: { yaw: 36, pitch: 8 },
    framing: 'upperBody',
    equipment: [{ type: 'plate', at: locateFromHand(3, 0), axis: [0, 0, 1], radius: 14 }],
    base: { arms: { hand: 'open' } },
    start: { arms: { onTorso: [27, 40, 4], wristFlexion: -35 } },
    end: { arms: { reach: { angle: 83, halfWidth: 5 }, wristFlexion: -12 } },
  }),
  'landmine-chest-press': compose(KNEELING, TUCKED_ELBOWS, {
    view: { yaw: 42, pitch: 6 },
    equipment: [{ type: 'landmine', pivot: [180, 6] }],
    start: { torsoPitch: 6, arms: { target: [27, 90, 4] } },
    end: { torsoPitch: 14, arms: { target: [61, 134, 4] } },
  }),
  'medicine-ball-chest-pass': compose(TUCKED_ELBOWS, {
    view: { yaw: 16, pitch: 4 },
    supports: [{ type: 'wall', x: 128 }],
    equipment: [
      { type: 'medicineBall', at: locateFromHand(4, 0), onlyIn: 'start' },
      { type: 'medicineBall', at: locateFromHand(34, 0), onlyIn: 'end' },
    ],
    base: { arms: { hand: 'open' } },
    start: {
      ...createStance({ hipX: -14, kneeFlexion: 36, torsoPitch: 10 }),
      arms: { onTorso: [26, 40, 14] },
    },
    end: {
      ...createStance({ hipX: -4, kneeFlexion: 18, torsoPitch: 10 }),
      arms: { reach: { angle: 88, halfWidth: 15 } },
    },
  }),
};
