import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { locateFromHand } from '../../presets/locations';

const WOODCHOP: Illustration = {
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
};

const UPWARD_CHOP = compose(reverseFrames(WOODCHOP), {
  start: { rightLeg: { heelRaise: 0, toeOut: 10 } },
  end: { leftLeg: { heelRaise: 30, toeOut: -30 } },
});

export const POSES: PoseSet = {
  'cable-woodchop': WOODCHOP,
  'low-to-high-cable-woodchop': compose(UPWARD_CHOP, {
    equipment: [{ type: 'cable', pulley: [34, 14, -96] }],
  }),
  'dumbbell-woodchop': compose(WOODCHOP, {
    equipment: [{ type: 'dumbbell', axis: [0, 0.7, -0.7] }],
    start: { arms: { onTorso: [50, 78, 4] } },
    end: { position: [-20, 74, -6], torsoPitch: 36, arms: { onTorso: [48, 14, 4] } },
  }),
  'landmine-rotation': compose(WOODCHOP, {
    view: { yaw: 56, pitch: 8 },
    equipment: [{ type: 'landmine', pivot: [166, 6] }],
    start: {
      position: [-4, 91],
      torsoYaw: 0,
      torsoPitch: 6,
      spineTwist: 0,
      arms: { target: [54, 166, 4] },
    },
    end: {
      position: [-4, 86, 4],
      torsoYaw: 24,
      torsoPitch: 12,
      spineTwist: 38,
      rightArm: { target: [4, 104, 50] },
      leftArm: { target: [10, 101, 47] },
      rightLeg: { heelRaise: 0, toeOut: 20 },
      leftLeg: { heelRaise: 28, toeOut: -30 },
    },
  }),
  'medicine-ball-rotational-throw': compose(UPWARD_CHOP, {
    view: { yaw: 98 },
    supports: [{ type: 'box', fromX: -30, toX: 60, height: 190, z: 118, width: 6 }],
    equipment: [
      { type: 'medicineBall', onlyIn: 'start' },
      { type: 'medicineBall', at: locateFromHand(0, 4, 28), onlyIn: 'end' },
    ],
    base: { arms: { hand: 'open' } },
    start: { arms: { onTorso: [32, 12, 15] } },
    end: { torsoYaw: 32, arms: { onTorso: [58, 36, 13] } },
  }),
};
