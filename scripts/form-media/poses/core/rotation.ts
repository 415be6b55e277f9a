import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANDS_BEHIND_HEAD } from '../../presets/arms';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { STANDING } from '../../presets/positions';

export const RUSSIAN_TWIST: Illustration = {
  view: { yaw: 80, pitch: 28 },
  base: {
    position: [0, 12],
    torsoPitch: -42,
    spineFlexion: 14,
    arms: { onTorso: [42, 34, 4] },
    legs: { target: [76, 0, 10] },
  },
  start: { spineTwist: 58 },
  end: { spineTwist: -58 },
};

export const POSES: PoseSet = {
  'russian-twist': RUSSIAN_TWIST,
  'cable-woodchop': {
    view: 'front',
    equipment: [{ type: 'cable', pulley: [20, 196, 88] }],
    base: { legs: { target: [0, 0, 28] } },
    start: { position: [-4, 91, 4], torsoYaw: 15, spineTwist: 38, arms: { onTorso: [52, 72, 4] } },
    end: {
      position: [-10, 84, -8],
      torsoYaw: -22,
      torsoPitch: 16,
      spineTwist: -40,
      arms: { onTorso: [46, 14, 4] },
      rightLeg: { heelRaise: 25, toeOut: -20 },
    },
  },
  'dumbbell-side-bend': compose(STANDING, RIGHT_DUMBBELL, {
    view: 'front',
    base: { leftArm: HANDS_BEHIND_HEAD },
    start: { rightArm: { angles: [[0, 9]] } },
    end: { spineSideBend: 32, rightArm: { angles: [0] } },
  }),
};
