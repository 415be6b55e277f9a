import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS, LIGHT_BARBELL } from '../../presets/implements';
import { STANDING } from '../../presets/positions';

export const CURL: Illustration = {
  view: 'front-quarter',
  thumbnail: 'start',
  rules: ['fixedElbow'],
  base: { arms: { grip: 'supinated' } },
  start: {
    arms: {
      angles: [
        [5, 6],
        [20, 6],
      ],
    },
  },
  end: {
    arms: {
      angles: [
        [13, 6],
        [140, 6],
      ],
    },
  },
};

export const POSES: PoseSet = {
  'barbell-curl': compose(STANDING, CURL, LIGHT_BARBELL),
  'dumbbell-curl': compose(STANDING, CURL, DUMBBELLS),
  'hammer-curl': compose(STANDING, CURL, DUMBBELLS, {
    base: { arms: { grip: 'neutral' } },
    end: {
      arms: {
        angles: [
          [13, 6],
          [125, 6],
        ],
      },
    },
  }),
};
