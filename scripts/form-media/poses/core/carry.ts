import { compose, type PoseSet } from '../../illustration';
import { FREE_ARM } from '../../presets/arms';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { CARRY } from '../../presets/standing';

export const POSES: PoseSet = {
  'suitcase-carry': compose(CARRY, RIGHT_DUMBBELL, {
    view: 'front-quarter',
    base: { rightArm: { angles: [[0, 10]] }, leftArm: FREE_ARM },
  }),
};
