import { compose, type Illustration, type PoseSet } from '../../illustration';
import { isolateRightArm, poseArms } from '../../presets/arms';
import { BAND_BETWEEN_HANDS } from '../../presets/bands';
import { PRONE_ON_INCLINE, SEATED } from '../../presets/benches';
import { SIDE_LYING } from '../../presets/floor';
import { DUMBBELLS, RIGHT_DUMBBELL } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { createCablePair, SEAT_AND_CHEST_PAD } from '../../presets/machine-parts';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';
import { HINGED, STANDING } from '../../presets/standing';

const REVERSE_FLY: Illustration = {
  view: { yaw: 62, pitch: 24 },
  base: { arms: { thumbDirection: [1, 0, 0] } },
  start: {
    arms: {
      angles: [
        [0, 4],
        [0, -10],
      ],
      protraction: 2,
    },
  },
  end: {
    arms: {
      angles: [
        [0, 90],
        [10, 72],
      ],
      protraction: -2,
    },
  },
};

const UPRIGHT_REVERSE_FLY: Illustration = {
  view: { yaw: -62, pitch: 20 },
  base: { arms: { thumbDirection: [0, 1, 0] } },
  start: { arms: { reach: { angle: 90, halfWidth: 14 }, protraction: 2 } },
  end: {
    arms: {
      angles: [
        [90, 88],
        [90, 76],
      ],
      protraction: -2,
    },
  },
};

const FLY_PIVOT = [6, 168, 16] as const;

export const POSES: PoseSet = {
  'reverse-fly': compose(HINGED, REVERSE_FLY, DUMBBELLS, { view: { yaw: 74, pitch: 12 } }),
  'seated-reverse-fly': compose(SEATED, REVERSE_FLY, DUMBBELLS, {
    view: { yaw: 66, pitch: 18 },
    supports: [{ type: 'bench', fromX: -60, toX: 12 }],
    base: { torsoPitch: 52, spineFlexion: 18, neckFlexion: -10, legs: { target: [62, 0, 11] } },
    start: poseArms([-6, 8], [-6, 2]),
  }),
  'chest-supported-reverse-fly': compose(PRONE_ON_INCLINE, REVERSE_FLY, DUMBBELLS, {
    view: { yaw: -48, pitch: 16 },
    start: poseArms([4, 6], [8, 0]),
  }),
  'machine-reverse-fly': compose(SEATED, UPRIGHT_REVERSE_FLY, {
    view: { yaw: -50, pitch: 12 },
    supports: SEAT_AND_CHEST_PAD,
    equipment: [
      { type: 'handles' },
      mirrorItem(createBar(FLY_PIVOT, locateFromHand(0, 56), 'hand')),
      { type: 'roller', at: FLY_PIVOT, axis: [0, 1], radius: 8, width: 5, side: 'both' },
      mirrorItem(createBeam(FLY_PIVOT, [88, 168, 0])),
      { type: 'weightStack', x: 88, height: 168 },
    ],
  }),
  'cable-reverse-fly': compose(STANDING, UPRIGHT_REVERSE_FLY, createCablePair([100, 146, -48]), {
    view: { yaw: -52, pitch: 20 },
    start: {
      rightArm: { reach: { angle: 94, halfWidth: -8 } },
      leftArm: { reach: { angle: 85, halfWidth: -8 } },
    },
  }),
  'bent-over-cable-reverse-fly': compose(HINGED, REVERSE_FLY, createCablePair([18, 14, -84]), {
    view: { yaw: 74, pitch: 14 },
    start: {
      rightArm: { reach: { angle: 10, halfWidth: -4 } },
      leftArm: { reach: { angle: 1, halfWidth: -4 } },
    },
  }),
  'single-arm-cable-reverse-fly': compose(STANDING, UPRIGHT_REVERSE_FLY, isolateRightArm(), {
    view: { yaw: 80, pitch: 12 },
    equipment: [{ type: 'cable', pulley: [36, 142, -66], side: 'right' }],
    start: {
      rightArm: {
        angles: [
          [84, -28],
          [88, -52],
        ],
        protraction: 4,
      },
    },
  }),
  'powell-raise': compose(SIDE_LYING, RIGHT_DUMBBELL, {
    view: { yaw: 116, pitch: 12 },
    highlightedSide: 'right',
    supports: [{ type: 'bench', fromX: -16, toX: 16, z: -14, width: 150 }],
    base: {
      position: [0, 59],
      leftArm: {
        angles: [
          [20, 80],
          [170, -10],
        ],
      },
      rightArm: { thumbDirection: [0, 0, -1] },
    },
    start: { rightArm: { angles: [62, 54], protraction: 3 } },
    end: { rightArm: { angles: [178, 172] } },
  }),
  'band-pull-apart': compose(STANDING, UPRIGHT_REVERSE_FLY, {
    view: { yaw: 58, pitch: 16 },
    equipment: [BAND_BETWEEN_HANDS],
    start: { arms: { reach: { angle: 87, halfWidth: 21 }, thumbDirection: [0, 0, -1] } },
    end: {
      arms: {
        angles: [
          [70, 74],
          [74, 70],
        ],
        thumbDirection: [1, 0, 0],
      },
    },
  }),
};
