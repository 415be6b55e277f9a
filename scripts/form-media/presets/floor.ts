import { BACK_DEPTH } from '../equipment/benches';
import { WORLD } from '../geometry/basis';
import { toRadians } from '../geometry/vector';
import { compose, type Illustration } from '../illustration';
import { DIMENSIONS } from '../rig/dimensions';
import { plantFoot } from '../rig/leg';
import type { Pose } from '../rig/pose';

const KNEELING_KNEE_HEIGHT = 5.5;

/** Returns a straight, face-down body on its toes, which rest at x = 6 on a surface at `footHeight`. */
export function createPlank(torsoPitch: number, footHeight = 0): Pose {
  const legs = { target: [0, footHeight, 9], heelRaise: 72 } as const;
  const { foot } = plantFoot(legs, { ...WORLD, origin: [0, footHeight, 0] });
  return { anchor: 'ankles', position: foot.origin, torsoPitch, legs };
}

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

export const SEATED_ON_FLOOR: Illustration = {
  base: {
    position: [0, 11],
    legs: {
      angles: [
        [88, 3],
        [87, 3],
      ],
      plantarFlexion: 5,
    },
  },
};

/** On the hands and toes, with the knees above the floor. */
export const BEAR_POSITION = compose(QUADRUPED, {
  base: {
    position: [0, 58],
    torsoPitch: 89,
    neckFlexion: -8,
    legs: { target: [-48.5, 0, 11], heelRaise: 72, plantarFlexion: undefined },
  },
});

/** Returns a supine torso that rises `incline` degrees from the shoulders, with the head on the floor. */
export function createBridge(incline: number): Pose {
  return {
    anchor: 'shoulders',
    position: [-50, 12],
    torsoPitch: -90 - incline,
    neckFlexion: incline * 1.5 - 13,
  };
}

/** Returns a body that is straight from the knees up, kneeling at x = 0 on a 4 cm pad. */
export function createKneelingLean(torsoPitch: number): Pose {
  return {
    anchor: 'knees',
    position: [0, 9.5],
    torsoPitch,
    legs: { angles: [-torsoPitch, -89], plantarFlexion: 62 },
  };
}

export const KNEELING_ON_PAD: Illustration = {
  supports: [{ type: 'box', fromX: -66, toX: 16, height: 4 }],
  start: createKneelingLean(0),
};
