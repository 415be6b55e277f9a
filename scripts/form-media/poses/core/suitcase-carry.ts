import { compose, type PoseSet } from '../../illustration';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { CARRY } from '../full-body/carry';
import { FREE_ARM } from '../full-body/dumbbell-power-lifts';

export const POSES: PoseSet = {
  'suitcase-carry': compose(CARRY, RIGHT_DUMBBELL, {
    view: 'front-quarter',
    base: { rightArm: { angles: [[0, 10]] }, leftArm: FREE_ARM },
  }),
};
