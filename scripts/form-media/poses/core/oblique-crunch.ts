import { CRUNCH } from './crunch';
import { SUPINE } from './lying-leg-raise';
import { compose, type PoseSet } from '../../illustration';
import { alternateLegs, LEG_HOVERING } from '../../presets/legs';
import type { ArmPose } from '../../rig/pose';

const ARM_TO_HEEL: ArmPose = { angles: [[78, -3]] };
const ARM_BESIDE_HIP: ArmPose = { angles: [[82, 22]] };

export const POSES: PoseSet = {
  'bicycle-crunch': compose(
    CRUNCH,
    alternateLegs({ angles: [194, 88] }, { ...LEG_HOVERING, angles: [104] }),
    {
      view: { yaw: 28, pitch: 14 },
      thumbnail: 'start',
      start: { torsoPitch: -90, spineFlexion: 40, spineTwist: 30 },
      end: { torsoPitch: -90, spineFlexion: 40, spineTwist: -30 },
    },
  ),
  'oblique-crunch': compose(CRUNCH, {
    view: { yaw: 30, pitch: 42 },
    base: {
      position: [0, 17],
      torsoPitch: -95,
      torsoSpin: 72,
      spineTwist: -66,
      legs: { space: 'torso' },
      rightLeg: {
        angles: [
          [62, 19],
          [-35, -8],
        ],
      },
      leftLeg: {
        angles: [
          [62, -26],
          [-35, 8],
        ],
      },
    },
    end: { spineFlexion: 12, spineSideBend: -38 },
  }),
  'cross-body-crunch': compose(CRUNCH, {
    view: { yaw: 58, pitch: 46 },
    base: {
      rightLeg: { target: [21, 50, -14], plantarFlexion: 10, jointDirection: [0.2, 0.5, 1] },
    },
    end: { torsoPitch: -90, spineTwist: 38 },
  }),
  'heel-touch': compose(SUPINE, {
    view: { yaw: 14, pitch: 46 },
    base: {
      spineFlexion: 22,
      neckFlexion: 12,
      arms: { hand: 'open' },
      legs: { target: [42, 0, 17] },
    },
    start: { spineSideBend: 30, rightArm: ARM_TO_HEEL, leftArm: ARM_BESIDE_HIP },
    end: { spineSideBend: -30, rightArm: ARM_BESIDE_HIP, leftArm: ARM_TO_HEEL },
  }),
};
