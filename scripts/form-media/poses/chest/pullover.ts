import { poseArms } from './arm-poses';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { SUPINE_ON_BENCH } from '../../presets/positions';

export const PULLOVER: Illustration = compose(SUPINE_ON_BENCH, {
  view: { yaw: -36, pitch: 8 },
  thumbnail: 'start',
  equipment: [{ type: 'dumbbell', at: { landmark: 'hand', offset: [-3, -7] }, axis: [0.2, 1] }],
  start: poseArms([172, -6], [182, -20]),
  end: poseArms([228, -6], [262, -20]),
});

export const POSES: PoseSet = { 'dumbbell-pullover': PULLOVER };
