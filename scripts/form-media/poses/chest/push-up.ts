import { BENCH_HEIGHT } from '../../equipment/benches';
import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { isolateRightArm } from '../../presets/arms';
import { PUSH_UP } from '../../presets/calisthenics';
import { createPlank } from '../../presets/floor';
import type { Pose } from '../../rig/pose';

/** Looks under a plank from ahead, where the near arm does not hide the chest. */
const CHEST_VIEW: Illustration = { view: { yaw: 38, pitch: 4 } };

function createKneePlank(torsoPitch: number): Pose {
  return {
    anchor: 'knees',
    position: [0, 6],
    torsoPitch,
    legs: { angles: [-torsoPitch, -112], plantarFlexion: 45 },
  };
}

export const POSES: PoseSet = {
  'push-up': compose(PUSH_UP, { view: { yaw: 34 } }),
  'knee-push-up': compose(PUSH_UP, {
    base: { arms: { target: [75, 0, 27] } },
    start: createKneePlank(56.2),
    end: createKneePlank(81),
  }),
  'incline-push-up': compose(PUSH_UP, {
    supports: [{ type: 'bench', fromX: 126, toX: 156, width: 96 }],
    base: { arms: { target: [132, BENCH_HEIGHT, 27] } },
    start: createPlank(53.2),
    end: createPlank(68),
  }),
  'decline-push-up': compose(PUSH_UP, CHEST_VIEW, {
    supports: [{ type: 'bench', fromX: -12, toX: 18, width: 80 }],
    base: { neckFlexion: -16, arms: { target: [134, 0, 27] } },
    start: createPlank(91, BENCH_HEIGHT),
    end: createPlank(104.5, BENCH_HEIGHT),
  }),
  'wall-push-up': {
    rules: ['straightBody'],
    thumbnail: 'start',
    supports: [{ type: 'wall', x: 78 }],
    view: { yaw: 0 },
    base: {
      anchor: 'ankles',
      position: [-7.5, 7.3],
      legs: { target: [0, 0] },
      arms: { target: [78, 130, 26], hand: 'flat', fingerDirection: [0, 1] },
    },
    start: { torsoPitch: 12 },
    end: { torsoPitch: 25 },
  },
  'wide-push-up': compose(PUSH_UP, {
    view: { yaw: 62, pitch: 8 },
    base: { arms: { target: [132, 0, 46], fingerDirection: [1, 0, 0.5], distalAngle: 0 } },
    start: createPlank(75.4),
  }),
  'deficit-push-up': compose(PUSH_UP, {
    view: { yaw: 46, pitch: 8 },
    supports: [{ type: 'box', fromX: 120, toX: 146, height: 14, z: 32, width: 16, side: 'both' }],
    base: { arms: { target: [126, 14, 32] } },
    start: createPlank(66.7),
    end: createPlank(87),
  }),
  'weighted-push-up': compose(PUSH_UP, {
    view: { yaw: 24, pitch: 14 },
    equipment: [
      { type: 'plate', at: { segment: 'torso', face: 'back', distance: 36, gap: 3 }, radius: 20 },
    ],
  }),
  'archer-push-up': compose(PUSH_UP, {
    view: { yaw: 78, pitch: 14 },
    base: {
      arms: { target: [136, 0, 54], fingerDirection: [0.3, 0, 1], jointDirection: [-1, 1, 0.4] },
    },
    start: createPlank(77.7),
    end: {
      ...createPlank(87),
      torsoYaw: 7,
      rightLeg: { target: [-1, 0, 9] },
      leftLeg: { target: [1, 0, -9] },
    },
  }),
  'clap-push-up': compose(reverseFrames(PUSH_UP), {
    view: { yaw: 44, pitch: 8 },
    thumbnail: 'end',
    end: {
      ...createPlank(63),
      arms: {
        fromRoot: [16, -42, -18],
        hand: 'open',
        wristFlexion: -30,
        jointDirection: [-1, 0, 0.8],
      },
    },
  }),
  'one-arm-push-up': compose(
    PUSH_UP,
    isolateRightArm({ onTorso: [-15, 12, 2], hand: 'fist', jointDirection: [0, 0.1, 1] }),
    {
      view: { yaw: 42, pitch: 22 },
      // `straightBody` would measure the abduction of the legs as a hip angle.
      rules: [],
      base: { arms: { target: [124, 0, 16], jointDirection: [-1, 0.3, 0.5] } },
      start: { position: [3, 16], legs: { target: [0, 0, 34] } },
      end: { position: [3, 16.5], torsoPitch: 85.5, legs: { target: [0, 0, 34] } },
    },
  ),
  'spiderman-push-up': compose(PUSH_UP, {
    view: { yaw: 34, pitch: 17 },
    rules: [],
    end: {
      torsoPitch: 86.5,
      rightLeg: {
        angles: [
          [85, 68],
          [-88, -14],
        ],
        plantarFlexion: 25,
      },
    },
  }),
  'hindu-push-up': {
    view: { yaw: 22, pitch: 5 },
    base: { arms: { target: [122, 0, 25], hand: 'flat' }, legs: { target: [0, 0, 11] } },
    start: { position: [50, 80.6], torsoPitch: 137.5, neckFlexion: 10, legs: { heelRaise: 25 } },
    end: {
      anchor: 'shoulders',
      position: [124, 59.4],
      torsoPitch: 62,
      spineFlexion: -44,
      neckFlexion: -15,
      legs: { heelRaise: 72 },
    },
  },
  'scapular-push-up': compose(PUSH_UP, CHEST_VIEW, {
    rules: ['straightBody', 'straightArms'],
    thumbnail: 'end',
    base: { arms: { target: [137, 0, 21] } },
    start: { ...createPlank(73.9), arms: { protraction: -4.5 } },
    end: { ...createPlank(69.7), arms: { protraction: 5.5 } },
  }),
};
