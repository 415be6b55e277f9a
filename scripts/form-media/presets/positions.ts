import { BACK_DEPTH, BENCH_HEIGHT, SEAT_DEPTH } from '../equipment/benches';
import { ROLLER_RADIUS } from '../equipment/primitives';
import { WORLD } from '../geometry/basis';
import { toRadians } from '../geometry/vector';
import { compose, type Illustration } from '../illustration';
import { DIMENSIONS } from '../rig/dimensions';
import { plantFoot } from '../rig/leg';
import type { Pose } from '../rig/pose';

export const SEATED_HIP_HEIGHT = BENCH_HEIGHT + SEAT_DEPTH;
export const PULL_UP_BAR_HEIGHT = 222;
const KNEELING_KNEE_HEIGHT = 5.5;

/** Returns a stance with the mid-foot at x = 0, and the hip as high as `kneeFlexion` allows. */
export function createStance({
  hipX,
  kneeFlexion,
  torsoPitch,
}: Record<'hipX' | 'kneeFlexion' | 'torsoPitch', number>): Pose {
  const legLength = (DIMENSIONS.thigh + DIMENSIONS.shin) * Math.cos(toRadians(kneeFlexion / 2));
  const hipHeight =
    DIMENSIONS.ankleHeight +
    Math.sqrt(Math.max(0, legLength ** 2 - (hipX + DIMENSIONS.ankleToMidFoot) ** 2));
  return {
    anchor: 'hip',
    position: [hipX, hipHeight],
    torsoPitch,
    neckFlexion: -torsoPitch / 5,
    legs: { target: [0, 0] },
  };
}

/** Returns a straight, face-down body on its toes, which rest at x = 6 on a surface at `footHeight`. */
export function createPlank(torsoPitch: number, footHeight = 0): Pose {
  const legs = { target: [0, footHeight, 9], heelRaise: 72 } as const;
  const { foot } = plantFoot(legs, { ...WORLD, origin: [0, footHeight, 0] });
  return { anchor: 'ankles', position: foot.origin, torsoPitch, legs };
}

/** Returns a figure on a bench whose backrest is `incline` degrees above horizontal. */
export function createInclineBench(incline: number): Illustration {
  return {
    supports: [{ type: 'seat' }],
    base: {
      position: [0, SEATED_HIP_HEIGHT],
      torsoPitch: incline - 90,
      neckFlexion: incline < 60 ? -10 : 0,
      legs: { target: [50, 0, 20] },
    },
  };
}

export const STANDING: Illustration = { base: { position: [-4, 94.2], legs: { target: [0, 0] } } };

export const HINGED: Illustration = {
  base: createStance({ hipX: -35, kneeFlexion: 38, torsoPitch: 65 }),
};

/** Right foot forward. */
export const SPLIT_STANCE: Illustration = {
  base: {
    position: [-2, 90],
    rightLeg: { target: [28, 0] },
    leftLeg: { target: [-34, 0], heelRaise: 25 },
  },
};

export const SEATED: Illustration = compose(createInclineBench(90), {
  supports: [{ type: 'bench', fromX: -42, toX: 24 }],
});

export const SEATED_WITH_BACKREST: Illustration = createInclineBench(82);

export const SUPINE_ON_BENCH: Illustration = {
  supports: [{ type: 'bench', fromX: -88, toX: 14 }],
  base: {
    position: [0, BENCH_HEIGHT + BACK_DEPTH],
    torsoPitch: -90,
    neckFlexion: -13,
    legs: { target: [42, 0, 22] },
  },
};

export const SUPINE_ON_INCLINE: Illustration = createInclineBench(35);

const DECLINE_ROLLER = {
  segment: 'shin',
  face: 'front',
  distance: 35,
  gap: ROLLER_RADIUS,
} as const;

export const SUPINE_ON_DECLINE: Illustration = {
  supports: [
    { type: 'pad', from: [-80, 30], to: [14, 60.5], hasPost: true },
    { type: 'beam', points: [[10, 55], [34, 76], DECLINE_ROLLER] },
    { type: 'post', top: [10, 54] },
    { type: 'roller', at: [34, 76] },
    { type: 'roller', at: DECLINE_ROLLER },
  ],
  base: {
    position: [0, 68.5],
    torsoPitch: -108,
    neckFlexion: -10,
    legs: { angles: [118, 30], plantarFlexion: 0 },
  },
};

export const PRONE_ON_INCLINE: Illustration = {
  supports: [
    { type: 'pad', from: [4, 66], to: [50, 104.5], hasPost: true },
    {
      type: 'beam',
      points: [
        [12, 64],
        [30, 30],
      ],
    },
  ],
  base: { position: [0, 78], torsoPitch: 50, legs: { target: [-44, 0, 16], heelRaise: 42 } },
};

export const PRONE_ON_BENCH: Illustration = {
  supports: [{ type: 'bench', fromX: -42, toX: 56 }],
  base: {
    position: [0, BENCH_HEIGHT + 9.5],
    torsoPitch: 86,
    legs: { angles: [-88], plantarFlexion: 30 },
  },
};

/** Knees bent and feet flat. */
export const SUPINE_ON_FLOOR: Illustration = {
  base: {
    position: [0, BACK_DEPTH],
    torsoPitch: -90,
    neckFlexion: -13,
    arms: {
      angles: [
        [80, 10],
        [87, 6],
      ],
    },
    legs: { target: [58, 0] },
  },
};

export const PRONE_ON_FLOOR: Illustration = {
  base: {
    position: [0, 10.5],
    torsoPitch: 86,
    neckFlexion: -10,
    arms: { angles: [[82, 10]] },
    legs: { angles: [-87, -92], plantarFlexion: 68 },
  },
};

/** Returns the hip and legs of a figure kneeling at x = 0. A positive `thighAngle` sits back. */
export function createKneel(thighAngle: number): Pose {
  const radians = toRadians(thighAngle);
  return {
    anchor: 'hip',
    position: [
      -DIMENSIONS.thigh * Math.sin(radians),
      KNEELING_KNEE_HEIGHT + DIMENSIONS.thigh * Math.cos(radians),
    ],
    legs: { angles: [[thighAngle, 4], -91], plantarFlexion: 68 },
  };
}

export const KNEELING: Illustration = { base: createKneel(0) };

/** Right foot forward, left knee down. */
export const HALF_KNEELING: Illustration = {
  base: { ...createKneel(0), rightLeg: { target: [50, 0], plantarFlexion: undefined } },
};

export const QUADRUPED: Illustration = {
  base: { ...createKneel(0), torsoPitch: 79, arms: { target: [50, 0, 21], hand: 'flat' } },
};

export const HANGING: Illustration = {
  supports: [{ type: 'pullUpBar' }],
  base: {
    anchor: 'shoulders',
    position: [0, PULL_UP_BAR_HEIGHT - 65.3],
    arms: { target: [0, PULL_UP_BAR_HEIGHT, 34], grip: 'pronated', shrug: 3 },
    legs: { angles: [2, -6], plantarFlexion: 35 },
  },
};

/** On the left side, facing the camera, with the right limbs on top. */
export const SIDE_LYING: Illustration = {
  view: 'front',
  base: {
    position: [0, 17],
    torsoRoll: -80,
    leftArm: { angles: [[0, 90]] },
    rightArm: { onTorso: [5, 16, 17], jointDirection: [-1, 1] },
    leftLeg: { angles: [[0, -87]] },
    rightLeg: { angles: [[0, 83]] },
  },
};
