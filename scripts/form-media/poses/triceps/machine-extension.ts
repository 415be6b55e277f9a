import { compose, type PoseSet } from '../../illustration';
import { NEUTRAL_GRIP, poseArms } from '../../presets/arms';
import { ELBOW_LEVER_MACHINE, PREACHER_CURL } from '../../presets/curls';

export const POSES: PoseSet = {
  'machine-triceps-extension': compose(PREACHER_CURL, ELBOW_LEVER_MACHINE, NEUTRAL_GRIP, {
    view: { yaw: 14, pitch: 10 },
    start: poseArms(60, 172),
    end: poseArms(60, 64),
  }),
};
