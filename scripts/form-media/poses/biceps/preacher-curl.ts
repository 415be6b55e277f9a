import { compose, type Illustration, type PoseSet } from '../../illustration';
import { EZ_BAR, LIGHT_BARBELL, RIGHT_DUMBBELL } from '../../presets/implements';
import { SEATED } from '../../presets/positions';
import { CURL } from '../arms/curl';
import { isolateRightArm, NEUTRAL_GRIP, poseArms } from '../chest/arm-poses';

const ELBOW_PIVOT = { landmark: 'elbow', frame: 'start', z: 33 } as const;

export const PREACHER_CURL: Illustration = compose(SEATED, CURL, {
  view: { yaw: 20, pitch: 10 },
  supports: [{ type: 'seat', backLength: 0 }, { type: 'preacherBench' }],
  base: { torsoPitch: 14, neckFlexion: -6 },
  start: poseArms(50, 64),
  end: poseArms(50, 164),
});

/** Levers that pivot in line with the elbows, and a weight stack ahead of the figure. */
export const ELBOW_LEVER_MACHINE: Illustration = {
  equipment: [
    { type: 'handles' },
    { type: 'lever', pivot: ELBOW_PIVOT, to: 'hand', side: 'both' },
    { type: 'beam', points: [ELBOW_PIVOT, { ...ELBOW_PIVOT, z: -33 }, [76, 50, -33]] },
    { type: 'weightStack', x: 92, z: -33, height: 132 },
  ],
};

const SINGLE_ARM_PREACHER_CURL = compose(
  PREACHER_CURL,
  RIGHT_DUMBBELL,
  isolateRightArm({ angles: [50, 54] }),
  { end: poseArms(50, 146) },
);
const BAR_VIEW: Illustration = { view: { yaw: 54, pitch: 14 } };

export const POSES: PoseSet = {
  'ez-bar-preacher-curl': compose(PREACHER_CURL, EZ_BAR, BAR_VIEW),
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
