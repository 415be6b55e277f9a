import { FULL_SQUAT } from './clean';
import { ARM_OVERHEAD, FREE_ARM } from './dumbbell-power-lifts';
import type { Equipment } from '../../equipment/build-equipment';
import type { LandmarkLocation } from '../../equipment/locations';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { STANDING } from '../../presets/positions';
import type { Pose } from '../../rig/pose';

/** Left foot forward. */
const STRIDE: Pose = {
  position: [-4, 90.5],
  torsoPitch: 2,
  leftLeg: { target: [27, 0, -10], toeOut: 4 },
  rightLeg: { target: [-34, 0, 10], heelRaise: 34 },
};

export const CARRY: Illustration = compose(STANDING, { view: { yaw: 40, pitch: 8 }, end: STRIDE });

const YOKE_HALF_WIDTH = 52;

function getYokePoint(x: number, y: number, z = YOKE_HALF_WIDTH): LandmarkLocation {
  return { landmark: 'shoulder', offset: [x - 11, y], z };
}

const YOKE_CARRY: Illustration = compose(CARRY, {
  view: { yaw: 62, pitch: 8 },
  equipment: [
    {
      type: 'beam',
      points: [getYokePoint(0, 6, 0), getYokePoint(0, 6)],
      width: 7,
      tone: 'light',
      side: 'both',
    },
    { type: 'beam', points: [getYokePoint(0, 32), getYokePoint(0, -127)], width: 6, side: 'both' },
    {
      type: 'beam',
      points: [
        getYokePoint(-36, -102),
        getYokePoint(-36, -127),
        getYokePoint(36, -127),
        getYokePoint(36, -102),
      ],
      side: 'both',
    },
    ...[-36, 36].flatMap((x) =>
      [-121, -115].map(
        (y) => ({ type: 'plate', at: getYokePoint(x, y), axis: [0, 1], side: 'both' }) as const,
      ),
    ),
  ],
  base: {
    arms: {
      fromRoot: [-10, -22, YOKE_HALF_WIDTH - 22],
      jointDirection: [0, -1, -0.3],
      thumbDirection: [0, 1, 0],
    },
  },
  start: { position: [-14, 80.5], torsoPitch: 10, legs: FULL_SQUAT.legs },
});

export function getHandOffset(x: number, y: number, z = 0): LandmarkLocation {
  return { landmark: 'hand', offset: [x, y, z] };
}

const SANDBAG: Equipment[] = [
  {
    type: 'beam',
    points: [
      getHandOffset(-18, -14, 5),
      getHandOffset(-8, -14, 5),
      getHandOffset(-8, 14, 4),
      getHandOffset(-15, 14, 4),
      getHandOffset(-18, -14, 5),
    ],
    width: 22,
    tone: 'light',
    side: 'both',
  },
  {
    type: 'beam',
    points: [getHandOffset(-15, 32), getHandOffset(-11, 25), getHandOffset(-7, 32)],
    width: 6,
    tone: 'light',
  },
  { type: 'roller', at: getHandOffset(-11, 26.5), axis: [0, 1], radius: 5, width: 1.6 },
];

export const POSES: PoseSet = {
  'yoke-carry': YOKE_CARRY,
  'sandbag-carry': compose(CARRY, {
    view: { yaw: -24, pitch: 6 },
    equipment: SANDBAG,
    base: { arms: { jointDirection: [0, -0.4, 1], protraction: 4 } },
    start: { ...FULL_SQUAT, position: [-30, 46], torsoPitch: 16, arms: { onTorso: [42, 40, 10] } },
    end: { torsoPitch: -6, arms: { onTorso: [42, 31, 10] } },
  }),
  'overhead-carry': compose(CARRY, RIGHT_DUMBBELL, {
    highlightedSide: 'right',
    base: { rightArm: ARM_OVERHEAD, leftArm: { ...FREE_ARM, angles: [[0, 14]] } },
  }),
};
