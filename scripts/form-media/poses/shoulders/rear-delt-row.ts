import { POSES as REAR_DELT_POSES } from './rear-delt';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS, LIGHT_BARBELL } from '../../presets/implements';
import { createStance } from '../../presets/positions';
import { createAnchoredBand } from '../back/bands';
import { createBackwardLean, RING_ROW } from '../back/inverted-row';

const REAR_DELT_ROW: Illustration = {
  view: { yaw: 56, pitch: 20 },
  base: {
    ...createStance({ hipX: -35, kneeFlexion: 34, torsoPitch: 74 }),
    arms: { grip: 'pronated' },
  },
  start: { arms: { reach: { angle: 0, halfWidth: 44 }, protraction: 3 } },
  end: { arms: { onTorso: [16, 45, 44], jointDirection: [0, 1, 0.7], protraction: -2 } },
};

export const POSES: PoseSet = {
  'dumbbell-rear-delt-row': compose(REAR_DELT_ROW, DUMBBELLS, {
    start: { arms: { reach: { angle: 0, halfWidth: 22 } } },
    end: { arms: { angles: [[0, 90], 0] } },
  }),
  'barbell-rear-delt-row': compose(REAR_DELT_ROW, LIGHT_BARBELL),
  'band-face-pull': compose(REAR_DELT_POSES['face-pull'] ?? {}, createAnchoredBand(104, 164)),
  'ring-face-pull': compose(RING_ROW, {
    thumbnail: 'end',
    supports: [{ type: 'ring', anchor: [22, 206, 24], side: 'both' }],
    base: { arms: { grip: 'pronated' } },
    start: { ...createBackwardLean(44), arms: { reach: { angle: 130, halfWidth: 20 } } },
    end: {
      ...createBackwardLean(22),
      arms: { onTorso: [10, 69, 27], jointDirection: [-0.4, 0, 1] },
    },
  }),
};
