import type { Equipment } from '../../equipment/build-equipment';
import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { DIP_BELT } from '../../presets/accessories';
import { HANGING, PULL_UP_BAR_HEIGHT } from '../../presets/calisthenics';
import { ASSIST_PAD, ASSIST_PAD_CONTACT } from '../../presets/machine-parts';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';
import { DIMENSIONS } from '../../rig/dimensions';
import type { ArmPose } from '../../rig/pose';

const PULL_UP = compose(HANGING, {
  view: 'back',
  end: {
    position: [-14, PULL_UP_BAR_HEIGHT - 7],
    torsoPitch: -10,
    arms: { shrug: -1, distalAngle: 180 },
  },
});

const ASSISTED_PULL_UP = compose(PULL_UP, {
  view: 'back-quarter',
  supports: [
    ASSIST_PAD,
    createBeam({ ...ASSIST_PAD_CONTACT, gap: 8 }, [62, 88, -12]),
    mirrorItem(
      createBar([0, PULL_UP_BAR_HEIGHT, 46], [0, PULL_UP_BAR_HEIGHT, 22], [72, PULL_UP_BAR_HEIGHT]),
    ),
    { type: 'weightStack', x: 72, height: PULL_UP_BAR_HEIGHT, raisedIn: 'start' },
  ],
  base: { legs: { angles: [0, -90] } },
});

const ARM_LENGTH = DIMENSIONS.upperArm + DIMENSIONS.forearm + DIMENSIONS.wristToGrip;

/** Returns the shoulder anchor's height in a straight-arm hang with the hands at z = ±`halfWidth`. */
export function getHangHeight(
  halfWidth: number,
  shrug = 3,
  gripHeight = PULL_UP_BAR_HEIGHT,
): number {
  const outwardOffset = halfWidth - DIMENSIONS.shoulderHalfWidth;
  return gripHeight - shrug - Math.sqrt(ARM_LENGTH ** 2 - outwardOffset ** 2);
}

function createPullUp(halfWidth: number, grip: ArmPose['grip']): Illustration {
  return compose(PULL_UP, {
    view: 'back-quarter',
    base: {
      position: [0, getHangHeight(halfWidth)],
      arms: { target: [0, PULL_UP_BAR_HEIGHT, halfWidth], grip },
    },
  });
}

const CHIN_UP = createPullUp(21, 'supinated');

const WEIGHTED_HANG: Illustration = {
  view: { yaw: -38, pitch: 8 },
  equipment: DIP_BELT,
  base: { legs: { angles: [[-6, 5], -50] } },
  end: { torsoPitch: -4 },
};

const ASSIST_BAND: Equipment = {
  type: 'band',
  points: [
    [0, PULL_UP_BAR_HEIGHT, 6],
    { landmark: 'sole', offset: [0, -1, 7] },
    { landmark: 'sole', offset: [0, -1, -7] },
    [0, PULL_UP_BAR_HEIGHT, 4],
  ],
  side: 'right',
};

export const POSES: PoseSet = {
  'pull-up': compose(PULL_UP, { framing: 'upperBody' }),
  'assisted-pull-up': compose(ASSISTED_PULL_UP, { view: { yaw: -60, pitch: 8 } }),
  'chin-up': compose(CHIN_UP, { framing: 'upperBody' }),
  'neutral-grip-pull-up': compose(createPullUp(23, 'neutral'), {
    view: { yaw: -56, pitch: 20 },
    framing: 'upperBody',
    supports: [
      { type: 'pullUpBar', at: [22, PULL_UP_BAR_HEIGHT] },
      mirrorItem(createBar([22, PULL_UP_BAR_HEIGHT, 23], [-16, PULL_UP_BAR_HEIGHT, 23])),
    ],
  }),
  'wide-grip-pull-up': compose(createPullUp(49, 'pronated'), {
    view: 'back',
    framing: 'upperBody',
  }),
  'close-grip-pull-up': compose(createPullUp(9, 'pronated'), {
    view: { yaw: -62, pitch: 8 },
    framing: 'upperBody',
    end: {
      position: [-18, PULL_UP_BAR_HEIGHT - 7],
      torsoPitch: -14,
      arms: { distalAngle: [180, -20] },
    },
  }),
  'weighted-pull-up': compose(PULL_UP, WEIGHTED_HANG),
  'weighted-chin-up': compose(CHIN_UP, WEIGHTED_HANG),
  'assisted-chin-up': compose(ASSISTED_PULL_UP, {
    base: {
      position: [0, getHangHeight(23)],
      arms: { target: [0, PULL_UP_BAR_HEIGHT, 23], grip: 'supinated' },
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
    framing: 'upperBody',
    rules: ['straightArms'],
    base: { legs: { angles: [6, -40] } },
    start: { position: [0, getHangHeight(34, 8)], arms: { shrug: 8 } },
    end: { position: [0, getHangHeight(34, -4)], torsoPitch: -4, arms: { shrug: -4 } },
  }),
  'chest-to-bar-pull-up': compose(createPullUp(39, 'pronated'), {
    view: { yaw: -20, pitch: 4 },
    end: {
      position: [-17, PULL_UP_BAR_HEIGHT + 2],
      torsoPitch: -12,
      spineFlexion: -14,
      arms: { distalAngle: 130, protraction: -2 },
    },
  }),
  'kipping-pull-up': compose(PULL_UP, {
    view: { yaw: -20, pitch: 4 },
    start: {
      position: [20, PULL_UP_BAR_HEIGHT - 62],
      torsoPitch: 10,
      spineFlexion: -26,
      neckFlexion: 16,
      legs: { angles: [-20, -52] },
    },
    end: {
      position: [-20, PULL_UP_BAR_HEIGHT - 6],
      torsoPitch: -28,
      spineFlexion: 14,
      legs: { angles: [44, 38] },
    },
  }),
  'archer-pull-up': compose(createPullUp(52, 'pronated'), {
    view: 'back',
    framing: 'upperBody',
    end: { position: [-14, PULL_UP_BAR_HEIGHT - 7, 29] },
  }),
  'commando-pull-up': compose(PULL_UP, {
    view: { yaw: -24, pitch: 6 },
    supports: [
      createBar([-64, PULL_UP_BAR_HEIGHT], [64, PULL_UP_BAR_HEIGHT]),
      { type: 'post', top: [-64, PULL_UP_BAR_HEIGHT + 4] },
      { type: 'post', top: [64, PULL_UP_BAR_HEIGHT + 4] },
    ],
    base: {
      position: [-6, PULL_UP_BAR_HEIGHT - 62.5],
      arms: { grip: 'neutral' },
      rightArm: { target: [-3, PULL_UP_BAR_HEIGHT, 0] },
      leftArm: { target: [7, PULL_UP_BAR_HEIGHT, 0] },
    },
    end: { position: [-20, PULL_UP_BAR_HEIGHT - 11, -11], neckSideBend: -10 },
  }),
  'l-sit-pull-up': compose(createPullUp(28, 'pronated'), {
    view: { yaw: -14, pitch: 4 },
    base: { legs: { angles: [91] } },
  }),
};
