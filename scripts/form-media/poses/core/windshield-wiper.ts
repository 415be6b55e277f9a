import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANGING } from '../../presets/calisthenics';
import { SUPINE_ON_FLOOR } from '../../presets/floor';

/** Returns frames that rotate the pelvis and legs by `spin` degrees to each side under a fixed chest. */
function createLegSweep(spin: number): Illustration {
  return {
    base: { legs: { angles: [[88, -2]], space: 'torso', plantarFlexion: 35 } },
    start: { torsoSpin: spin, spineTwist: -spin },
    end: { torsoSpin: -spin, spineTwist: spin },
  };
}

export const POSES: PoseSet = {
  'lying-windshield-wiper': compose(SUPINE_ON_FLOOR, createLegSweep(58), {
    view: { yaw: -90, pitch: 42 },
    base: {
      position: [0, 16],
      torsoPitch: -94,
      neckFlexion: -8,
      arms: { angles: [[0, 84]], hand: 'open', thumbDirection: [-1, 0, 0] },
    },
  }),
  'hanging-windshield-wiper': compose(HANGING, createLegSweep(48), {
    view: { yaw: -90, pitch: 28 },
    framing: 'figure',
    base: { position: [-20, 165.5], torsoPitch: -98, neckFlexion: 25 },
  }),
};
