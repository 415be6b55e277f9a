import { compose, type PoseSet } from '../../illustration';
import { SUPINE_ON_BENCH } from '../../presets/benches';
import { SUPINE_ON_FLOOR } from '../../presets/floor';
import { alternateLegs, LEG_HOVERING } from '../../presets/legs';
import type { View } from '../../render/camera';
import type { ArmPose, LegPose } from '../../rig/pose';

/** High enough to show the abdomen of a supine figure, and low enough to show its gap to the floor. */
export const SUPINE_VIEW: View = { yaw: 8, pitch: 12 };

export const SUPINE = compose(SUPINE_ON_FLOOR, { view: SUPINE_VIEW });
export const ARM_OVERHEAD_ON_FLOOR: ArmPose = { angles: [[276, 16]], hand: 'open' };
const LEG_VERTICAL: LegPose = { angles: [178], plantarFlexion: 35 };
const KNEE_OVER_HIP: LegPose = { angles: [178, 90] };

export const POSES: PoseSet = {
  'lying-leg-raise': compose(SUPINE, {
    start: { legs: LEG_HOVERING },
    end: { legs: LEG_VERTICAL },
  }),
  'lying-knee-raise': compose(SUPINE, {
    start: { legs: LEG_HOVERING },
    end: { legs: { angles: [198, 92] } },
  }),
  'flutter-kick': compose(
    SUPINE,
    alternateLegs({ ...LEG_HOVERING, angles: [99] }, { ...LEG_HOVERING, angles: [118] }),
  ),
  'scissor-kick': compose(SUPINE, alternateLegs(LEG_VERTICAL, LEG_HOVERING)),
  'dead-bug': compose(SUPINE, {
    base: { arms: { angles: [180], hand: 'open' }, legs: KNEE_OVER_HIP },
    end: { leftArm: { angles: [256] }, rightLeg: LEG_HOVERING },
  }),
  'reverse-crunch': compose(SUPINE, {
    base: { anchor: 'shoulders', position: [-50, 12] },
    start: { legs: KNEE_OVER_HIP },
    end: { torsoPitch: -142, spineFlexion: 46, neckFlexion: -4, legs: { angles: [222, 128] } },
  }),
  'decline-reverse-crunch': {
    view: { yaw: 6, pitch: 30 },
    supports: [
      { type: 'pad', from: [-95, 72], to: [20, 38] },
      { type: 'post', top: [-78, 60] },
      { type: 'post', top: [6, 35] },
    ],
    base: {
      anchor: 'shoulders',
      position: [-48.6, 70.8],
      neckFlexion: -8,
      arms: { target: [-86, 71, 15], jointDirection: [0.2, -0.1, 1] },
    },
    start: { torsoPitch: -73.5, legs: { angles: [158, 72] } },
    end: { torsoPitch: -130, spineFlexion: 52, legs: { angles: [222, 124] } },
  },
  'dragon-flag': compose(SUPINE_ON_BENCH, {
    view: { yaw: -8, pitch: 24 },
    rules: ['straightBody'],
    base: {
      anchor: 'shoulders',
      position: [-48, 56.5],
      arms: { target: [-82, 44, 15], jointDirection: [0, 0.15, 1] },
      legs: { angles: [0], space: 'torso', plantarFlexion: 45 },
    },
    start: { torsoPitch: -152, neckFlexion: 48 },
    end: { torsoPitch: -110, neckFlexion: 10 },
  }),
};
