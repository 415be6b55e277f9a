import { BENCH_HEIGHT } from '../../equipment/benches';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { HINGED } from '../../presets/positions';
import { isolateRightArm, poseArms } from '../chest/arm-poses';

const KICKBACK: Illustration = {
  rules: ['fixedElbow'],
  start: poseArms([-90, 5], [0, 2]),
  end: poseArms([-94, 5]),
};

export const POSES: PoseSet = {
  'dumbbell-triceps-kickback': compose(
    KICKBACK,
    RIGHT_DUMBBELL,
    isolateRightArm({ target: [54, BENCH_HEIGHT, -16], hand: 'flat' }),
    {
      supports: [{ type: 'bench', fromX: -44, toX: 76, z: -12 }],
      base: {
        position: [0, 91.5],
        torsoPitch: 79,
        neckFlexion: -10,
        rightLeg: { target: [-8, 0, 20] },
        leftLeg: { angles: [10, -91], plantarFlexion: 55 },
      },
    },
  ),
  'cable-triceps-kickback': compose(
    HINGED,
    KICKBACK,
    isolateRightArm({ fromRoot: [-12, -48, -5] }),
    {
      equipment: [{ type: 'cable', pulley: [58, 16, 24], side: 'right' }],
    },
  ),
};
