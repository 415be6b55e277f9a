import type { SurfaceLocation } from '../../equipment/locations';
import { rotateToward, X_AXIS, Y_AXIS, type Vector } from '../../geometry/vector';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { PRONE_ON_BENCH, SEATED, SUPINE_ON_BENCH } from '../../presets/benches';
import { SIDE_LYING } from '../../presets/floor';
import { createBeam } from '../../presets/parts';

function locateOnHead(face: SurfaceLocation['face'], gap: number, distance = 9): SurfaceLocation {
  return { segment: 'head', face, distance, gap, side: 'right' };
}

/** Returns a padded plate on the head's `face`, whose normal is `startAxis` and then `endAxis`. */
function createHeadPlate(
  face: SurfaceLocation['face'],
  startAxis: Vector,
  endAxis: Vector,
): Illustration {
  const frames = [
    ['start', startAxis],
    ['end', endAxis],
  ] as const;
  return {
    equipment: frames.flatMap(([onlyIn, axis]) => [
      { type: 'roller', at: locateOnHead(face, 1), axis, radius: 6, width: 2, onlyIn },
      { type: 'plate', at: locateOnHead(face, 4.5), axis, radius: 13, onlyIn },
    ]),
  };
}

/** Returns the direction that is `degrees` forward of vertical. */
function getSagittalAxis(degrees: number): Vector {
  return rotateToward(Y_AXIS, X_AXIS, degrees);
}

const HARNESS_PLATE = { landmark: 'head', offset: [0, -52] } as const;

const HARNESS_EXTENSION = compose(SEATED, {
  view: { yaw: 22, pitch: 6 },
  equipment: [
    {
      type: 'beam',
      points: [
        locateOnHead('outer', 0),
        locateOnHead('outer', 0.5, 14),
        locateOnHead('outer', 0, 16.6),
        locateOnHead('inner', 0.5, 14),
        locateOnHead('inner', 0),
      ],
      width: 3.4,
    },
    {
      type: 'roller',
      at: locateOnHead('front', -9),
      axis: getSagittalAxis(86),
      radius: 10.2,
      width: 3.6,
      onlyIn: 'start',
    },
    {
      type: 'roller',
      at: locateOnHead('front', -9),
      axis: getSagittalAxis(12),
      radius: 10.2,
      width: 3.6,
      onlyIn: 'end',
    },
    {
      type: 'beam',
      points: [locateOnHead('outer', 2), HARNESS_PLATE, locateOnHead('inner', 2)],
      width: 1.4,
      tone: 'light',
    },
    { type: 'plate', at: HARNESS_PLATE, axis: [0.5, 0, 1], radius: 13 },
  ],
  base: {
    torsoPitch: 40,
    spineFlexion: 8,
    arms: { target: [32, 62, 30], hand: 'open', grip: 'pronated', jointDirection: [-1, 0.2, 0.7] },
    legs: { target: [38, 0, 34], toeOut: 25, jointDirection: [1, 0.6, 0.6] },
  },
  start: { neckFlexion: 38 },
  end: { neckFlexion: -36 },
});

const MACHINE_EXTENSION = compose(SEATED, {
  view: { yaw: -18, pitch: 4 },
  supports: [
    { type: 'seat', backLength: 44 },
    { type: 'handles' },
    {
      type: 'beam',
      points: [[0, 38, 0], [0, 38, 29], [34, 38, 29], 'hand'],
      width: 3.6,
      side: 'both',
    },
    createBeam([-2, 108, -28], [-48, 108, -28]),
  ],
  equipment: [
    { type: 'bodyPad', at: locateOnHead('back', 0), length: 18, width: 22 },
    { type: 'lever', pivot: [-2, 108, -28], to: locateOnHead('back', 8) },
    { type: 'weightStack', x: -64, z: -28, height: 136 },
  ],
  base: { arms: { target: [34, 76, 29] } },
  start: { neckFlexion: 40 },
  end: { neckFlexion: -32 },
});

const LATERAL_FLEXION = compose(
  SIDE_LYING,
  createHeadPlate('outer', [0, 0.94, -0.34], [0, 0.77, 0.64]),
  {
    view: { yaw: 78, pitch: 14 },
    supports: [
      { type: 'pad', from: [0, 43, -50], to: [0, 43, 78] },
      { type: 'post', top: [0, 36, -34] },
      { type: 'post', top: [0, 36, 62] },
    ],
    base: {
      position: [0, 58],
      torsoRoll: -82,
      neckFlexion: -14,
      leftArm: {
        angles: [
          [80, -20],
          [90, -80],
        ],
      },
      rightArm: { hand: 'open', shrug: -2, jointDirection: [0, 1, 0.4] },
      leftLeg: {
        angles: [
          [90, -70],
          [-90, -62],
        ],
      },
      rightLeg: {
        angles: [
          [74, 70],
          [-86, 62],
        ],
      },
    },
    start: { neckSideBend: -28, rightArm: { target: [0, 79, -76] } },
    end: { neckSideBend: 32, rightArm: { target: [0, 89, -60] } },
  },
);

export const POSES: PoseSet = {
  'plate-neck-curl': compose(
    SUPINE_ON_BENCH,
    createHeadPlate('front', getSagittalAxis(-30), getSagittalAxis(40)),
    {
      framing: 'upperBody',
      supports: [{ type: 'bench', fromX: -52, toX: 20 }],
      view: { yaw: -14, pitch: 14 },
      base: { arms: { jointDirection: [1, 1, 0.1], shrug: -2 } },
      start: { neckFlexion: -30, arms: { target: [-79, 61, 14] } },
      end: { neckFlexion: 40, arms: { target: [-60, 77, 14] } },
    },
  ),
  'plate-neck-extension': compose(
    PRONE_ON_BENCH,
    createHeadPlate('back', getSagittalAxis(34), getSagittalAxis(-34)),
    {
      view: { yaw: 8, pitch: 10 },
      framing: 'upperBody',
      thumbnail: 'start',
      supports: [{ type: 'bench', fromX: -56, toX: 48 }],
      base: {
        rightArm: { target: [42, 36, 16], jointDirection: [-1, -0.4, 0.8] },
        leftArm: { jointDirection: [0, 0, 1] },
        legs: { angles: [-88, -160] },
      },
      start: { neckFlexion: 38, leftArm: { target: [77, 58, -13] } },
      end: { neckFlexion: -30, leftArm: { target: [64, 77, -13] } },
    },
  ),
  'lateral-neck-flexion': compose(LATERAL_FLEXION, { framing: 'upperBody' }),
  'neck-harness-extension': compose(HARNESS_EXTENSION, { framing: 'upperBody' }),
  'machine-neck-extension': compose(MACHINE_EXTENSION, { framing: 'upperBody' }),
};
