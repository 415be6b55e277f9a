import { createNarrowCurl } from './barbell-curl';
import { compose, type PoseSet } from '../../illustration';
import { isolateRightArm, NEUTRAL_GRIP, poseArms } from '../../presets/arms';
import { CURL, STANDING_CURL } from '../../presets/curls';
import { SUPINE_ON_FLOOR } from '../../presets/floor';
import { createCablePair } from '../../presets/machine-parts';
import { SPLIT_STANCE, STANDING } from '../../presets/standing';

const LOW_PULLEY = [64, 14] as const;
const CABLE_VIEW = { yaw: 16, pitch: 4 };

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
  'high-cable-curl': compose(STANDING, createCablePair([4, 174, 98]), {
    view: 'front',
    thumbnail: 'start',
    rules: ['fixedElbow'],
    base: { arms: { thumbDirection: [-1, 0, 0] } },
    start: poseArms([170, 84], [170, 72]),
    end: poseArms([170, 82], [180, -42]),
  }),
  'lying-cable-curl': compose(SUPINE_ON_FLOOR, CURL, {
    view: { yaw: 6, pitch: 14 },
    framing: 'figure',
    equipment: [{ type: 'cable', pulley: [92, 40], towerTop: [112, 100], attachment: 'bar' }],
    base: { legs: { target: [80, 0, 16] } },
    start: poseArms([96, 5], [126, 2]),
    end: poseArms([90, 5], [204, 2]),
  }),
};
