import { createNarrowCurl, STANDING_CURL } from './barbell-curl';
import { compose, type PoseSet } from '../../illustration';
import { SPLIT_STANCE, STANDING, SUPINE_ON_FLOOR } from '../../presets/positions';
import { CURL } from '../arms/curl';
import { isolateRightArm, NEUTRAL_GRIP, poseArms } from '../chest/arm-poses';
import { createCablePair } from '../chest/cable-fly';

const LOW_PULLEY = [64, 14] as const;
const CABLE_VIEW = { yaw: 34, pitch: 8 };

export const POSES: PoseSet = {
  'cable-curl': compose(STANDING_CURL, {
    view: CABLE_VIEW,
    equipment: [{ type: 'cable', pulley: LOW_PULLEY, attachment: 'bar' }],
  }),
  'single-arm-cable-curl': compose(STANDING_CURL, isolateRightArm(), {
    view: CABLE_VIEW,
    equipment: [{ type: 'cable', pulley: [76, 14, 22], side: 'right' }],
  }),
  'cable-hammer-curl': compose(createNarrowCurl(14), NEUTRAL_GRIP, {
    view: CABLE_VIEW,
    equipment: [{ type: 'cable', pulley: LOW_PULLEY, attachment: 'rope' }],
  }),
  'bayesian-curl': compose(SPLIT_STANCE, CURL, isolateRightArm(), {
    view: { yaw: 16, pitch: 4 },
    equipment: [{ type: 'cable', pulley: [-80, 16, 26], side: 'right' }],
    base: { torsoPitch: 10 },
    start: poseArms([-32, 7], [-28, 7]),
    end: poseArms([-24, 7], [104, 7]),
  }),
  'high-cable-curl': compose(STANDING, createCablePair([4, 176, 104]), {
    view: 'front',
    rules: ['fixedElbow'],
    base: { arms: { thumbDirection: [-1, 0, 0] } },
    start: poseArms([170, 84], [170, 72]),
    end: poseArms([170, 82], [180, -42]),
  }),
  'lying-cable-curl': compose(SUPINE_ON_FLOOR, CURL, {
    view: { yaw: 14, pitch: 16 },
    equipment: [{ type: 'cable', pulley: [108, 26], attachment: 'bar' }],
    base: { legs: { angles: [[87, 4]], plantarFlexion: 5 } },
    start: poseArms([90, 5], [114, 2]),
    end: poseArms([86, 5], [212, 2]),
  }),
};
