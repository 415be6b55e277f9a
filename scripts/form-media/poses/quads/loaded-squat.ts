import { compose, type PoseSet } from '../../illustration';
import { DUMBBELLS, GOBLET_DUMBBELL } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { createBar, mirrorItem } from '../../presets/parts';
import { UPRIGHT_SQUAT } from '../../presets/squats';

const FRONT_LOADED_SQUAT = compose(UPRIGHT_SQUAT, {
  view: { yaw: 56, pitch: 10 },
  base: { arms: { space: 'torso', jointDirection: [0.2, -1, 0.2] } },
});

export const POSES: PoseSet = {
  'goblet-squat': compose(UPRIGHT_SQUAT, GOBLET_DUMBBELL),
  'kettlebell-goblet-squat': compose(FRONT_LOADED_SQUAT, {
    equipment: [{ type: 'kettlebell', at: locateFromHand(1, 6), axis: [0.2, -1] }],
    base: { arms: { onTorso: [24, 47, 9.5] } },
  }),
  'dumbbell-squat': compose(UPRIGHT_SQUAT, DUMBBELLS, {
    view: { yaw: 34, pitch: 8 },
    base: {
      arms: { reach: { angle: 0, halfWidth: 30 } },
      legs: { target: [0, 0, 14], toeOut: 10, jointDirection: [1, 0.4, 0.15] },
    },
    end: { position: [-30, 48], torsoPitch: 33 },
  }),
  'dumbbell-front-squat': compose(FRONT_LOADED_SQUAT, DUMBBELLS, {
    view: { yaw: 64, pitch: 10 },
    base: {
      arms: {
        angles: [
          [60, 4],
          [213, 2],
        ],
      },
    },
  }),
  'double-kettlebell-front-squat': compose(FRONT_LOADED_SQUAT, {
    equipment: [{ type: 'kettlebell', side: 'both', axis: [-0.1, -0.5, 1] }],
    base: { arms: { onTorso: [19, 51, 8] } },
  }),
  'cyclist-squat': compose(GOBLET_DUMBBELL, {
    supports: [
      mirrorItem(
        createBar([-4, 3, 9], [-15, 5, 9], [-15, 8.4, 9], [5, 1.5, 9], [-15, 1.5, 9], [-15, 5, 9]),
      ),
    ],
    base: { legs: { target: [0, 5, 9], footPitch: 20, toeOut: 4 } },
    start: { position: [-3, 101.3] },
    end: { position: [-13, 39], torsoPitch: 7, neckFlexion: -6 },
  }),
  'band-squat': compose(FRONT_LOADED_SQUAT, {
    equipment: [
      {
        type: 'band',
        points: [
          [0, 1.2, 0],
          { landmark: 'sole', offset: [0, 1.2, 8] },
          { segment: 'thigh', face: 'outer', distance: 31, gap: 3.5, offset: [4, 0] },
          'hand',
          { segment: 'torso', face: 'front', distance: 53, gap: 3 },
        ],
        side: 'both',
      },
    ],
    base: { arms: { onTorso: [13, 54, 21], jointDirection: [1, -0.7, -0.1] } },
  }),
};
