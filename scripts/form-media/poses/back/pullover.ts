import { compose, type Illustration, type PoseSet } from '../../illustration';
import { poseArms } from '../../presets/arms';
import { createAnchoredBand } from '../../presets/bands';
import { createInclineBench, SUPINE_ON_BENCH } from '../../presets/benches';
import { LIGHT_BARBELL } from '../../presets/implements';
import { createBar, createBeam } from '../../presets/parts';
import { createStance } from '../../presets/standing';

const STRAIGHT_ARM_PULLDOWN: Illustration = {
  view: { yaw: -33, pitch: 10 },
  thumbnail: 'start',
  rules: ['straightArms'],
  base: {
    ...createStance({ hipX: -22, kneeFlexion: 26, torsoPitch: 30 }),
    arms: { grip: 'pronated' },
  },
  start: { arms: { reach: { angle: 128, halfWidth: 23 }, shrug: 2 } },
  end: { arms: { reach: { angle: 0, halfWidth: 23 } } },
};

const SHOULDER_PIVOT = { landmark: 'shoulder', frame: 'start', z: -36 } as const;
const ELBOW_PAD = { segment: 'upperArm', face: 'back', distance: 26, gap: 4 } as const;

export const POSES: PoseSet = {
  'straight-arm-pulldown': compose(STRAIGHT_ARM_PULLDOWN, {
    equipment: [{ type: 'cable', pulley: [90, 202], attachment: 'bar' }],
  }),
  'band-straight-arm-pulldown': compose(STRAIGHT_ARM_PULLDOWN, createAnchoredBand(104, 198), {
    end: { arms: { reach: { angle: -10, halfWidth: 25 } } },
  }),
  'machine-pullover': compose(createInclineBench(78), {
    view: { yaw: 4, pitch: 4 },
    thumbnail: 'start',
    equipment: [
      { type: 'roller', at: ELBOW_PAD, radius: 5, width: 16, side: 'both' },
      { type: 'lever', pivot: SHOULDER_PIVOT, to: ELBOW_PAD, side: 'left' },
      { type: 'roller', at: SHOULDER_PIVOT, radius: 22, width: 3 },
      createBar(
        { ...ELBOW_PAD, z: -36 },
        { landmark: 'hand', z: -36 },
        { landmark: 'hand', z: 34 },
      ),
      createBeam(SHOULDER_PIVOT, [-60, 102, -20]),
      { type: 'weightStack', x: -76, z: -16, height: 160 },
    ],
    base: { arms: { grip: 'pronated' } },
    start: poseArms([148, 6], 212),
    end: poseArms([14, 6], 82),
  }),
  'barbell-pullover': compose(SUPINE_ON_BENCH, LIGHT_BARBELL, {
    supports: [{ type: 'bench', fromX: -76, toX: 14 }],
    base: { arms: { grip: 'pronated' } },
    start: poseArms(140, 205),
    end: { arms: { angles: [240, 305], shrug: 2 } },
  }),
};
