import { FULL_SQUAT } from './clean';
import type { Equipment } from '../../equipment/build-equipment';
import type { LandmarkLocation } from '../../equipment/locations';
import { compose, type PoseSet } from '../../illustration';
import { ARM_OVERHEAD, FREE_ARM } from '../../presets/arms';
import { RIGHT_DUMBBELL } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { createBeam, mirrorItem } from '../../presets/parts';
import { CARRY } from '../../presets/standing';

const YOKE_HALF_WIDTH = 52;

function locateOnYoke(x: number, y: number, z = YOKE_HALF_WIDTH): LandmarkLocation {
  return { landmark: 'shoulder', offset: [x - 11, y], z };
}

const YOKE_CARRY = compose(CARRY, {
  view: { yaw: 62, pitch: 8 },
  equipment: [
    {
      type: 'beam',
      points: [locateOnYoke(0, 6, 0), locateOnYoke(0, 6)],
      width: 7,
      tone: 'light',
      side: 'both',
    },
    { type: 'beam', points: [locateOnYoke(0, 32), locateOnYoke(0, -127)], width: 6, side: 'both' },
    mirrorItem(
      createBeam(
        locateOnYoke(-36, -102),
        locateOnYoke(-36, -127),
        locateOnYoke(36, -127),
        locateOnYoke(36, -102),
      ),
    ),
    ...[-36, 36].flatMap((x) =>
      [-121, -115].map(
        (y) => ({ type: 'plate', at: locateOnYoke(x, y), axis: [0, 1], side: 'both' }) as const,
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

const SANDBAG: Equipment[] = [
  {
    type: 'beam',
    points: [
      locateFromHand(-18, -14, 5),
      locateFromHand(-8, -14, 5),
      locateFromHand(-8, 14, 4),
      locateFromHand(-15, 14, 4),
      locateFromHand(-18, -14, 5),
    ],
    width: 22,
    tone: 'light',
    side: 'both',
  },
  {
    type: 'beam',
    points: [locateFromHand(-15, 32), locateFromHand(-11, 25), locateFromHand(-7, 32)],
    width: 6,
    tone: 'light',
  },
  { type: 'roller', at: locateFromHand(-11, 26.5), axis: [0, 1], radius: 5, width: 1.6 },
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
