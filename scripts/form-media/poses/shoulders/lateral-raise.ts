import { compose, type Illustration, type PoseSet } from '../../illustration';
import { isolateRightArm, poseArms } from '../../presets/arms';
import { BAND_UNDER_FEET } from '../../presets/bands';
import { createInclineBench, SEATED } from '../../presets/benches';
import { DUMBBELLS, RIGHT_DUMBBELL } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { createCablePair } from '../../presets/machine-parts';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';
import { STANDING } from '../../presets/standing';

const LATERAL_RAISE: Illustration = {
  view: 'front',
  base: { arms: { thumbDirection: [1, 0, 0] } },
  start: poseArms([0, 12], [12, 10]),
  end: poseArms([60, 84], [90, 80]),
};

const STANDING_RAISE = compose(STANDING, LATERAL_RAISE);
const ONE_ARM_RAISE = compose(STANDING_RAISE, isolateRightArm());

/** The left hand holds an upright at z = -40. */
const LEAN_AWAY_RAISE = compose(ONE_ARM_RAISE, {
  base: {
    position: [-4, 88, 20],
    torsoRoll: 20,
    leftArm: { target: [-4, 132, -43], jointDirection: [0, -1, 0] },
    leftLeg: { target: [0, 0, -14] },
    rightLeg: { target: [0, 0, 0] },
  },
  start: {
    rightArm: {
      angles: [
        [0, 0],
        [10, 0],
      ],
    },
  },
  end: {
    rightArm: {
      angles: [
        [170, 80],
        [140, 80],
      ],
    },
  },
});

const ARM_PAD = { segment: 'upperArm', face: 'outer', distance: 25, gap: 5 } as const;
const MACHINE_PIVOT = [-24, 103, 18] as const;

export const POSES: PoseSet = {
  'lateral-raise': compose(STANDING, LATERAL_RAISE, DUMBBELLS),
  'seated-lateral-raise': compose(SEATED, LATERAL_RAISE, DUMBBELLS, {
    view: { yaw: 64, pitch: 8 },
    base: { legs: { target: [50, 0, 14] } },
  }),
  'single-arm-lateral-raise': compose(ONE_ARM_RAISE, RIGHT_DUMBBELL, {
    supports: [{ type: 'post', top: [12, 184, -54] }],
    base: { leftArm: { target: [13, 126, -53], jointDirection: [0, -1, 0] } },
  }),
  'lean-away-lateral-raise': compose(LEAN_AWAY_RAISE, RIGHT_DUMBBELL, {
    supports: [{ type: 'post', top: [-5, 184, -43] }],
  }),
  'side-lying-lateral-raise': compose(RIGHT_DUMBBELL, {
    view: { yaw: 84, pitch: 8 },
    highlightedSide: 'right',
    supports: [
      { type: 'pad', from: [0, 44, -6], to: [0, 96, -76], hasPost: true },
      { type: 'pad', from: [0, 43, -4], to: [0, 43, 30], hasPost: true },
    ],
    base: {
      position: [0, 59],
      torsoRoll: -49,
      leftArm: { onTorso: [14, 70, 14], space: 'torso', jointDirection: [1, 0, 0.2] },
      rightArm: { space: 'torso', thumbDirection: [1, 0, 0] },
      leftLeg: { target: [24, 0, 48] },
      rightLeg: { target: [0, 0, 68] },
    },
    start: { rightArm: { angles: [[4, 8]] } },
    end: {
      rightArm: {
        angles: [
          [0, 90],
          [60, 82],
        ],
      },
    },
  }),
  'lu-raise': compose(STANDING_RAISE, {
    framing: 'upperBody',
    equipment: [
      {
        type: 'plate',
        at: locateFromHand(-3, -7, 2),
        radius: 12,
        side: 'both',
        onlyIn: 'start',
      },
      {
        type: 'plate',
        at: locateFromHand(-3, 7, -3),
        radius: 12,
        side: 'both',
        onlyIn: 'end',
      },
    ],
    end: {
      arms: {
        angles: [
          [178, 6],
          [178, -13],
        ],
        shrug: 3,
      },
    },
  }),
  'cable-lateral-raise': compose(ONE_ARM_RAISE, {
    equipment: [{ type: 'cable', pulley: [26, 16, -52], side: 'right' }],
    start: {
      rightArm: {
        angles: [
          [20, -6],
          [22, -22],
        ],
        protraction: 3,
      },
    },
  }),
  'behind-the-back-cable-lateral-raise': compose(ONE_ARM_RAISE, {
    view: 'back',
    equipment: [{ type: 'cable', pulley: [-40, 16, -52], side: 'right' }],
    start: {
      rightArm: {
        angles: [
          [-22, 0],
          [-16, -22],
        ],
      },
    },
  }),
  'egyptian-lateral-raise': compose(LEAN_AWAY_RAISE, {
    equipment: [{ type: 'cable', pulley: [-14, 16, -34], towerTop: [-1, 150, -59], side: 'right' }],
    view: { yaw: 80, pitch: 4 },
    base: { leftLeg: { target: [13, 0, -11] }, rightLeg: { target: [-29, 0, 8] } },
    start: {
      rightArm: {
        angles: [
          [16, -8],
          [26, -16],
        ],
      },
    },
    end: {
      rightArm: {
        angles: [
          [112, 58],
          [108, 54],
        ],
      },
    },
  }),
  'machine-lateral-raise': compose(createInclineBench(90), {
    view: { yaw: 82, pitch: 12 },
    equipment: [
      { type: 'roller', at: ARM_PAD, axis: [1, 0], width: 24, side: 'both' },
      { type: 'roller', at: MACHINE_PIVOT, axis: [1, 0], radius: 10, width: 5, side: 'both' },
      mirrorItem(createBar(MACHINE_PIVOT, { ...ARM_PAD, offset: [-24, 0] }, ARM_PAD)),
      createBeam(MACHINE_PIVOT, [-26, 103, -68]),
      { type: 'post', top: [-26, 103] },
      { type: 'weightStack', x: -24, z: -84, height: 150 },
    ],
    start: poseArms([2, 12], 84),
    end: {
      arms: {
        angles: [
          [30, 84],
          [88, 4],
        ],
        grip: 'pronated',
      },
    },
  }),
  'band-lateral-raise': compose(STANDING_RAISE, { equipment: [BAND_UNDER_FEET] }),
  'landmine-lateral-raise': compose(ONE_ARM_RAISE, {
    view: { yaw: -70, pitch: 8 },
    framing: 'figure',
    equipment: [{ type: 'landmine', pivot: [-10, 5, 190], side: 'right' }],
    start: { rightArm: { target: [28, 95, -7], protraction: 5, jointDirection: [1, 0, 1] } },
    end: { rightArm: { target: [44, 164, 54] } },
  }),
  'cable-y-raise': compose(STANDING_RAISE, createCablePair([36, 16, -66]), {
    framing: 'scene',
    start: {
      rightArm: { reach: { angle: 28, halfWidth: -6 } },
      leftArm: { reach: { angle: 21, halfWidth: -6 } },
      arms: { protraction: 4 },
    },
    end: poseArms([152, 40]),
  }),
  'dumbbell-scaption': compose(STANDING_RAISE, DUMBBELLS, {
    view: { yaw: 76, pitch: 14 },
    end: { arms: { angles: [[90, 50]], thumbDirection: [0, 1, 0] } },
  }),
};
