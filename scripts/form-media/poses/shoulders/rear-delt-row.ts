import { compose, type Illustration, type PoseSet } from '../../illustration';
import { poseArms } from '../../presets/arms';
import { createAnchoredBand } from '../../presets/bands';
import { createBackwardLean, RING_ROW } from '../../presets/calisthenics';
import { DUMBBELLS, LIGHT_BARBELL } from '../../presets/implements';
import { createStance, SPLIT_STANCE } from '../../presets/standing';

const FACE_PULL = compose(SPLIT_STANCE, {
  view: { yaw: -32, pitch: 8 },
  equipment: [{ type: 'cable', pulley: [108, 172], attachment: 'rope' }],
  base: { torsoPitch: -4 },
  start: { arms: { reach: { angle: 106, halfWidth: 9 }, protraction: 2 } },
  end: { arms: { onTorso: [10, 70, 27], jointDirection: [-0.4, 0, 1], protraction: -2 } },
});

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
  'face-pull': compose(FACE_PULL, { framing: 'upperBody' }),
  'dumbbell-rear-delt-row': compose(REAR_DELT_ROW, DUMBBELLS, {
    start: { arms: { reach: { angle: 0, halfWidth: 22 } } },
    end: poseArms([0, 90], 0),
  }),
  'barbell-rear-delt-row': compose(REAR_DELT_ROW, LIGHT_BARBELL),
  'band-face-pull': compose(FACE_PULL, createAnchoredBand(104, 164)),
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
