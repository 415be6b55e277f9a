import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS } from '../../presets/implements';
import { STANDING } from '../../presets/positions';

export const LATERAL_RAISE: Illustration = {
  view: 'front',
  base: { arms: { thumbDirection: [1, 0, 0] } },
  start: {
    arms: {
      angles: [
        [0, 12],
        [12, 10],
      ],
    },
  },
  end: {
    arms: {
      angles: [
        [60, 84],
        [90, 80],
      ],
    },
  },
};

export const POSES: PoseSet = { 'lateral-raise': compose(STANDING, LATERAL_RAISE, DUMBBELLS) };
