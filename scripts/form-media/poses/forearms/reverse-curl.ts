import { compose, type PoseSet } from '../../illustration';
import { STANDING_CURL } from '../../presets/curls';
import { DUMBBELLS, EZ_BAR, LIGHT_BARBELL } from '../../presets/implements';

const REVERSE_CURL = compose(STANDING_CURL, {
  base: { arms: { grip: 'pronated' } },
});

export const POSES: PoseSet = {
  'barbell-reverse-curl': compose(REVERSE_CURL, LIGHT_BARBELL, { framing: 'upperBody' }),
  'ez-bar-reverse-curl': compose(REVERSE_CURL, EZ_BAR, {
    view: { yaw: 64, pitch: 10 },
    framing: 'upperBody',
  }),
  'dumbbell-reverse-curl': compose(REVERSE_CURL, DUMBBELLS, { framing: 'upperBody' }),
  'cable-reverse-curl': compose(REVERSE_CURL, {
    equipment: [{ type: 'cable', pulley: [70, 12], attachment: 'bar' }],
  }),
};
