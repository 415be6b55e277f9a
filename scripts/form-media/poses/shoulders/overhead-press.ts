import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS, LIGHT_BARBELL } from '../../presets/implements';
import { SEATED_WITH_BACKREST, STANDING } from '../../presets/positions';

export const BARBELL_PRESS: Illustration = compose(LIGHT_BARBELL, {
  view: 'front-quarter',
  base: { arms: { grip: 'pronated', distalAngle: 180 } },
  start: { arms: { onTorso: [12, 52, 30] } },
  end: { arms: { reach: { angle: 179, halfWidth: 30 }, shrug: 2.5 } },
});

export const DUMBBELL_PRESS: Illustration = compose(DUMBBELLS, {
  view: { yaw: 62, pitch: 8 },
  rules: ['verticalForearm'],
  base: { arms: { grip: 'pronated' } },
  start: { arms: { angles: [[40, 58], 180] } },
  end: {
    arms: {
      angles: [
        [178, 10],
        [180, -4],
      ],
      shrug: 2.5,
    },
  },
});

export const POSES: PoseSet = {
  'overhead-press': compose(STANDING, BARBELL_PRESS),
  'dumbbell-shoulder-press': compose(SEATED_WITH_BACKREST, DUMBBELL_PRESS),
};
