import { createGripBar } from './machine-parts';
import { POSES as VERTICAL_PULLS, PULL_UP } from './vertical-pull';
import type { Equipment } from '../../equipment/build-equipment';
import type { Location } from '../../equipment/locations';
import { createUnitCircle } from '../../geometry/mesh';
import type { Point } from '../../geometry/vector';
import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { PULL_UP_BAR_HEIGHT as BAR_HEIGHT } from '../../presets/positions';
import { DIMENSIONS } from '../../rig/dimensions';
import type { ArmPose } from '../../rig/pose';

const ARM_LENGTH = DIMENSIONS.upperArm + DIMENSIONS.forearm + DIMENSIONS.wristToGrip;

/** Returns the shoulder anchor's height in a straight-arm hang with the hands at z = ±`halfWidth`. */
export function getHangHeight(halfWidth: number, shrug = 3, gripHeight = BAR_HEIGHT): number {
  const outwardOffset = halfWidth - DIMENSIONS.shoulderHalfWidth;
  return gripHeight - shrug - Math.sqrt(ARM_LENGTH ** 2 - outwardOffset ** 2);
}

export function createPullUp(halfWidth: number, grip: ArmPose['grip']): Illustration {
  return compose(PULL_UP, {
    view: 'back-quarter',
    base: {
      position: [0, getHangHeight(halfWidth)],
      arms: { target: [0, BAR_HEIGHT, halfWidth], grip },
    },
  });
}

function offsetFromHip(offset: Point): Location {
  return { landmark: 'hip', offset };
}

const CHIN_UP = createPullUp(21, 'supinated');

const BELT_PLATE = offsetFromHip([15, -38]);
const BELT: Equipment = {
  type: 'beam',
  points: createUnitCircle(14).map(([cosine, sine]) =>
    offsetFromHip([cosine * 10 - 1, 9 - cosine * 3, sine * 14]),
  ),
  width: 6,
};

const DIP_BELT: Illustration = {
  view: { yaw: -38, pitch: 8 },
  equipment: [
    BELT,
    { type: 'band', points: [offsetFromHip([9, 6, 9]), offsetFromHip([15, -38, 4])], side: 'both' },
    { type: 'plate', at: BELT_PLATE, axis: [0, 0, 1] },
  ],
  base: { legs: { angles: [[-6, 5], -50] } },
  end: { torsoPitch: -4 },
};

const ASSIST_BAND: Equipment = {
  type: 'band',
  points: [
    [0, BAR_HEIGHT, 6],
    { landmark: 'sole', offset: [0, -1, 7] },
    { landmark: 'sole', offset: [0, -1, -7] },
    [0, BAR_HEIGHT, 4],
  ],
  side: 'right',
};

export const POSES: PoseSet = {
  'chin-up': CHIN_UP,
  'neutral-grip-pull-up': compose(createPullUp(23, 'neutral'), {
    view: { yaw: -56, pitch: 20 },
    supports: [
      { type: 'pullUpBar', at: [22, BAR_HEIGHT] },
      { ...createGripBar([22, BAR_HEIGHT, 23], [-16, BAR_HEIGHT, 23]), side: 'both' },
    ],
  }),
  'wide-grip-pull-up': compose(createPullUp(49, 'pronated'), { view: 'back' }),
  'close-grip-pull-up': compose(createPullUp(9, 'pronated'), {
    view: { yaw: -62, pitch: 8 },
    end: { position: [-18, BAR_HEIGHT - 7], torsoPitch: -14, arms: { distalAngle: [180, -20] } },
  }),
  'weighted-pull-up': compose(PULL_UP, DIP_BELT),
  'weighted-chin-up': compose(CHIN_UP, DIP_BELT),
  'assisted-chin-up': compose(VERTICAL_PULLS['assisted-pull-up'] ?? {}, {
    base: {
      position: [0, getHangHeight(23)],
      arms: { target: [0, BAR_HEIGHT, 23], grip: 'supinated' },
    },
  }),
  'band-assisted-pull-up': compose(PULL_UP, {
    view: { yaw: -18, pitch: 4 },
    equipment: [ASSIST_BAND],
    base: { leftLeg: { angles: [4, -60] }, rightLeg: { angles: [18], plantarFlexion: 10 } },
    start: { position: [-7, getHangHeight(34) + 0.5], torsoPitch: -4 },
  }),
  'negative-pull-up': compose(reverseFrames(PULL_UP), {
    view: 'back-quarter',
    thumbnail: 'start',
    equipment: [{ type: 'box', fromX: 14, toX: 50, height: 50, width: 44 }],
    base: { legs: { angles: [0, -55] } },
  }),
  'scapular-pull-up': compose(PULL_UP, {
    rules: ['straightArms'],
    base: { legs: { angles: [6, -40] } },
    start: { position: [0, getHangHeight(34, 8)], arms: { shrug: 8 } },
    end: { position: [0, getHangHeight(34, -4)], torsoPitch: -4, arms: { shrug: -4 } },
  }),
  'chest-to-bar-pull-up': compose(createPullUp(39, 'pronated'), {
    view: { yaw: -20, pitch: 4 },
    end: {
      position: [-17, BAR_HEIGHT + 2],
      torsoPitch: -12,
      spineFlexion: -14,
      arms: { distalAngle: 130, protraction: -2 },
    },
  }),
  'kipping-pull-up': compose(PULL_UP, {
    view: { yaw: -20, pitch: 4 },
    start: {
      position: [20, BAR_HEIGHT - 62],
      torsoPitch: 10,
      spineFlexion: -26,
      neckFlexion: 16,
      legs: { angles: [-20, -52] },
    },
    end: {
      position: [-20, BAR_HEIGHT - 6],
      torsoPitch: -28,
      spineFlexion: 14,
      legs: { angles: [44, 38] },
    },
  }),
  'archer-pull-up': compose(createPullUp(52, 'pronated'), {
    view: 'back',
    end: { position: [-14, BAR_HEIGHT - 7, 29] },
  }),
  'commando-pull-up': compose(PULL_UP, {
    view: { yaw: -24, pitch: 6 },
    supports: [
      createGripBar([-64, BAR_HEIGHT], [64, BAR_HEIGHT]),
      { type: 'post', top: [-64, BAR_HEIGHT + 4] },
      { type: 'post', top: [64, BAR_HEIGHT + 4] },
    ],
    base: {
      position: [-6, BAR_HEIGHT - 62.5],
      arms: { grip: 'neutral' },
      rightArm: { target: [-3, BAR_HEIGHT, 0] },
      leftArm: { target: [7, BAR_HEIGHT, 0] },
    },
    end: { position: [-20, BAR_HEIGHT - 11, -11], neckSideBend: -10 },
  }),
  'l-sit-pull-up': compose(createPullUp(28, 'pronated'), {
    view: { yaw: -14, pitch: 4 },
    base: { legs: { angles: [91] } },
  }),
};
