import { compose, type Illustration, type PoseSet } from '../../illustration';
import { isolateRightArm, poseArms } from '../../presets/arms';
import { KNEELING_ON_BENCH } from '../../presets/benches';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { HINGED } from '../../presets/standing';

const KICKBACK: Illustration = {
  rules: ['fixedElbow'],
  start: poseArms([-90, 5], [0, 2]),
  end: poseArms([-94, 5]),
};

export const POSES: PoseSet = {
  'dumbbell-triceps-kickback': compose(KNEELING_ON_BENCH, KICKBACK, RIGHT_DUMBBELL, {
    highlightedSide: 'right',
  }),
  'cable-triceps-kickback': compose(
    HINGED,
    KICKBACK,
    isolateRightArm({ fromRoot: [-12, -48, -5] }),
    {
      equipment: [{ type: 'cable', pulley: [58, 16, 24], side: 'right' }],
    },
  ),
};
