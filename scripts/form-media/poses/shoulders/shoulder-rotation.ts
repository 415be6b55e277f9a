import { compose, type Illustration, type PoseSet } from '../../illustration';
import { isolateRightArm, poseArms } from '../../presets/arms';
import { BAND_BETWEEN_HANDS } from '../../presets/bands';
import { SIDE_LYING } from '../../presets/floor';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { createStance, STANDING } from '../../presets/standing';

/** The angles are the forearm's: 0 is straight ahead, and positive is outward. */
function createShoulderRotation(startAngle: number, endAngle: number): Illustration {
  return {
    view: { yaw: 82, pitch: 16 },
    rules: ['fixedElbow'],
    base: { arms: { space: 'torso', thumbDirection: [0, 1, 0] } },
    start: poseArms([8, 4], [92, startAngle]),
    end: poseArms([4, 4], [92, endAngle]),
  };
}

export const POSES: PoseSet = {
  'cable-external-rotation': compose(STANDING, createShoulderRotation(-55, 65), isolateRightArm(), {
    equipment: [{ type: 'cable', pulley: [24, 114, -66], side: 'right' }],
  }),
  'cable-internal-rotation': compose(STANDING, createShoulderRotation(55, -55), isolateRightArm(), {
    equipment: [{ type: 'cable', pulley: [18, 114, 92], side: 'right' }],
  }),
  'side-lying-external-rotation': compose(SIDE_LYING, RIGHT_DUMBBELL, {
    view: { yaw: 74, pitch: 18 },
    framing: 'upperBody',
    highlightedSide: 'right',
    rules: ['fixedElbow'],
    base: {
      leftArm: {
        angles: [
          [80, 80],
          [175, -12],
        ],
      },
      rightArm: { space: 'torso', thumbDirection: [0, 1, 0] },
    },
    start: {
      rightArm: {
        angles: [
          [8, 2],
          [90, -40],
        ],
      },
    },
    end: {
      rightArm: {
        angles: [
          [4, 2],
          [90, 74],
        ],
      },
    },
  }),
  'band-external-rotation': compose(STANDING, createShoulderRotation(-8, 56), {
    framing: 'upperBody',
    equipment: [BAND_BETWEEN_HANDS],
    base: { arms: { thumbDirection: [-0.4, 0, 1] } },
  }),
  'kettlebell-halo': compose(STANDING, {
    view: { yaw: 52, pitch: 6 },
    framing: 'upperBody',
    equipment: [
      {
        type: 'kettlebell',
        at: locateFromHand(0, -4),
        axis: [0, 1],
        onlyIn: 'start',
      },
      {
        type: 'kettlebell',
        at: locateFromHand(0, 1),
        axis: [-0.7, -0.7, 0.15],
        onlyIn: 'end',
      },
    ],
    start: { arms: { onTorso: [27, 34, 9], jointDirection: [0, -1, 0.3] } },
    end: {
      rightArm: { onTorso: [-8, 72, 23], jointDirection: [1, -0.3, 0.3] },
      leftArm: { onTorso: [-10, 82, -12], jointDirection: [0.3, 1, 0.6], shrug: 4 },
    },
  }),
  'wall-slide': {
    view: { yaw: 64, pitch: 10 },
    supports: [{ type: 'box', fromX: -32, toX: -26, height: 216, width: 140 }],
    base: {
      ...createStance({ hipX: -14, kneeFlexion: 14, torsoPitch: 0 }),
      arms: { hand: 'open', grip: 'pronated', protraction: -2 },
    },
    start: poseArms([-20, 64], [182, 4]),
    end: {
      arms: {
        angles: [
          [190, 36],
          [182, 18],
        ],
        shrug: 2,
      },
    },
  },
};
