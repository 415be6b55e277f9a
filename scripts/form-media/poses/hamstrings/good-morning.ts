import { compose, type Illustration, type PoseSet } from '../../illustration';
import { SEATED } from '../../presets/benches';
import { BAR_ON_BACK, LIGHT_BARBELL } from '../../presets/implements';
import { createStance } from '../../presets/standing';

const GOOD_MORNING: Illustration = {
  start: createStance({ hipX: -2, kneeFlexion: 12, torsoPitch: 8 }),
  end: createStance({ hipX: -33, kneeFlexion: 24, torsoPitch: 76 }),
};

export const POSES: PoseSet = {
  'good-morning': compose(GOOD_MORNING, BAR_ON_BACK),
  'seated-good-morning': compose(SEATED, BAR_ON_BACK, LIGHT_BARBELL, {
    view: { yaw: -14, pitch: 4 },
    base: { legs: { target: [52, 0, 36], toeOut: 20, jointDirection: [1, 1, 0.7] } },
    start: { torsoPitch: 5 },
    end: { torsoPitch: 54, neckFlexion: -14 },
  }),
  'band-good-morning': compose(GOOD_MORNING, {
    equipment: [
      {
        type: 'band',
        points: [
          [2, 1.2, 0],
          { landmark: 'sole', offset: [2, 1.2, 7] },
          'hand',
          { segment: 'torso', face: 'front', distance: 57, gap: 5, z: 10 },
          { segment: 'torso', face: 'back', distance: 59, gap: 1, z: 7 },
          { segment: 'torso', face: 'back', distance: 59, gap: 2 },
        ],
        side: 'both',
      },
    ],
    base: { arms: { onTorso: [18, 44, 14], space: 'torso', jointDirection: [0, -1, 0.5] } },
  }),
};
