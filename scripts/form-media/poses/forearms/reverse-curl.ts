import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS, EZ_BAR, LIGHT_BARBELL } from '../../presets/implements';
import { STANDING } from '../../presets/positions';
import { CURL } from '../arms/curl';

const REVERSE_CURL: Illustration = compose(STANDING, CURL, {
  base: { arms: { grip: 'pronated' } },
});

export const POSES: PoseSet = {
  'barbell-reverse-curl': compose(REVERSE_CURL, LIGHT_BARBELL),
  'ez-bar-reverse-curl': compose(REVERSE_CURL, EZ_BAR, { view: { yaw: 64, pitch: 10 } }),
  'dumbbell-reverse-curl': compose(REVERSE_CURL, DUMBBELLS),
  'cable-reverse-curl': compose(REVERSE_CURL, {
    equipment: [{ type: 'cable', pulley: [70, 12], attachment: 'bar' }],
  }),
};
