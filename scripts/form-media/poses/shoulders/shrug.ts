import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS } from '../../presets/implements';
import { STANDING } from '../../presets/positions';

export const SHRUG: Illustration = compose(STANDING, {
  view: 'back',
  rules: ['straightArms'],
  base: { arms: { reach: { angle: 0, halfWidth: 30 } } },
  start: { arms: { shrug: -2 } },
  end: { arms: { shrug: 7 } },
});

export const POSES: PoseSet = { 'dumbbell-shrug': compose(SHRUG, DUMBBELLS) };
