import { compose, type PoseSet } from '../../illustration';
import { PRONE_ON_BENCH } from '../../presets/benches';
import { BARBELL, LIGHT_BARBELL, SMITH_MACHINE, TRAP_BAR } from '../../presets/implements';
import { createBeam } from '../../presets/parts';
import { createStance, HINGED } from '../../presets/standing';

const BENT_OVER_ROW = compose(HINGED, {
  thumbnail: 'start',
  rules: ['barOverMidFoot'],
  base: { arms: { grip: 'pronated' } },
  start: { arms: { reach: { angle: -7, halfWidth: 28 }, protraction: 3 } },
  end: { arms: { target: [-2, 84, 28], protraction: -1 } },
});

export const SEAL_ROW = compose(PRONE_ON_BENCH, {
  view: { yaw: 10, pitch: 10 },
  thumbnail: 'start',
  supports: [
    { type: 'pad', from: [-80, 88], to: [57, 88] },
    createBeam([-66, 79], [88, 79]),
    { type: 'post', top: [-66, 79] },
    { type: 'post', top: [88, 79] },
  ],
  base: { position: [0, 97.5], legs: { plantarFlexion: 45 } },
  start: { arms: { reach: { angle: -4, halfWidth: 30 }, protraction: 3 } },
  end: { arms: { target: [36, 74, 30], distalAngle: 0, protraction: -2 } },
});

export const POSES: PoseSet = {
  'barbell-row': compose(BENT_OVER_ROW, BARBELL),
  'pendlay-row': compose(BENT_OVER_ROW, BARBELL, {
    base: { position: [-40, 83], torsoPitch: 86 },
    start: { arms: { target: [1, 22.5, 28] } },
    end: { arms: { onTorso: [16, 36, 28], jointDirection: [-0.6, 1, 0.6] } },
  }),
  'underhand-barbell-row': compose(BENT_OVER_ROW, LIGHT_BARBELL, {
    view: { yaw: 44, pitch: 26 },
    base: {
      ...createStance({ hipX: -32, kneeFlexion: 38, torsoPitch: 52 }),
      arms: { grip: 'supinated' },
    },
    start: { arms: { reach: { angle: -5, halfWidth: 23 } } },
    end: { arms: { onTorso: [14, 25, 23] } },
  }),
  'yates-row': compose(BENT_OVER_ROW, BARBELL, {
    rules: [],
    base: createStance({ hipX: -24, kneeFlexion: 34, torsoPitch: 33 }),
    start: { arms: { reach: { angle: -1, halfWidth: 23 } } },
    end: { arms: { onTorso: [13, 19, 23] } },
  }),
  'seal-row': compose(SEAL_ROW, BARBELL, { base: { arms: { grip: 'pronated' } } }),
  'trap-bar-row': compose(HINGED, TRAP_BAR, {
    view: { yaw: 56, pitch: 28 },
    start: { arms: { reach: { angle: -6, halfWidth: 31 }, protraction: 3 } },
    end: { arms: { target: [0, 82, 31], jointDirection: [-1, 1, 0.3] } },
  }),
  'smith-machine-row': compose(BENT_OVER_ROW, SMITH_MACHINE, {
    view: { yaw: -44, pitch: 12 },
    base: createStance({ hipX: -33, kneeFlexion: 34, torsoPitch: 56 }),
    start: { arms: { target: [2, 50, 28] } },
    end: { arms: { target: [2, 90, 28] } },
  }),
};
