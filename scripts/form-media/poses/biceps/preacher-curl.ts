import { compose, type Illustration, type PoseSet } from '../../illustration';
import { isolateRightArm, NEUTRAL_GRIP, poseArms } from '../../presets/arms';
import { ELBOW_LEVER_MACHINE, PREACHER_CURL } from '../../presets/curls';
import { EZ_BAR, LIGHT_BARBELL, RIGHT_DUMBBELL } from '../../presets/implements';

const SINGLE_ARM_PREACHER_CURL = compose(
  PREACHER_CURL,
  RIGHT_DUMBBELL,
  isolateRightArm({ angles: [50, 54] }),
  { end: poseArms(50, 146) },
);

const BAR_VIEW: Illustration = { view: { yaw: 54, pitch: 14 } };

export const POSES: PoseSet = {
  'ez-bar-preacher-curl': compose(PREACHER_CURL, EZ_BAR),
  'barbell-preacher-curl': compose(PREACHER_CURL, LIGHT_BARBELL, BAR_VIEW),
  'dumbbell-preacher-curl': SINGLE_ARM_PREACHER_CURL,
  'preacher-hammer-curl': compose(SINGLE_ARM_PREACHER_CURL, NEUTRAL_GRIP),
  'machine-preacher-curl': compose(PREACHER_CURL, ELBOW_LEVER_MACHINE),
  'machine-biceps-curl': compose(PREACHER_CURL, ELBOW_LEVER_MACHINE, {
    supports: [{ type: 'seat' }, { type: 'preacherBench' }],
    base: { torsoPitch: -4, neckFlexion: 0 },
    start: poseArms(72, 82),
    end: poseArms(72, 192),
  }),
  'cable-preacher-curl': compose(PREACHER_CURL, {
    equipment: [{ type: 'cable', pulley: [104, 14], attachment: 'bar' }],
  }),
};
