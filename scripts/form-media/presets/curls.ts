import { poseArms } from './arms';
import { SEATED } from './benches';
import { createBeam } from './parts';
import { STANDING } from './standing';
import { compose, type Illustration } from '../illustration';

export const CURL: Illustration = {
  view: 'front-quarter',
  rules: ['fixedElbow'],
  base: { arms: { grip: 'supinated' } },
  start: poseArms([5, 6], [20, 6]),
  end: poseArms([13, 6], [132, 6]),
};

export const STANDING_CURL = compose(STANDING, CURL);
const ELBOW_PIVOT = { landmark: 'elbow', frame: 'start', z: 33 } as const;

export const PREACHER_CURL = compose(SEATED, CURL, {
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
    createBeam(ELBOW_PIVOT, { ...ELBOW_PIVOT, z: -33 }, [76, 50, -33]),
    { type: 'weightStack', x: 92, z: -33, height: 132 },
  ],
};
