import { createBar, createBeam } from './parts';
import type { Equipment } from '../equipment/build-equipment';
import {
  add,
  cross,
  getDirection,
  scaleZ,
  subtract,
  Z_AXIS,
  type Point,
  type Vector,
} from '../geometry/vector';
import type { Illustration } from '../illustration';
import { FRAME_NAMES, type FrameName } from '../rig/pose';

/** A world position for each frame. */
type FramePoints = Record<FrameName, Vector>;

/** Fractions of the lever's length: toward the grip, and 90 degrees counterclockwise from that. */
type PegOffset = readonly [along: number, across: number];

interface LeverArms extends FramePoints {
  /** The right lever's pivot. */
  pivot: Vector;
  /** Adds a plate to each lever. */
  pegOffset?: PegOffset;
}

function createLoadedPeg(pivot: Vector, grip: Vector, [along, across]: PegOffset): Equipment[] {
  const lever = scaleZ(subtract(grip, pivot), 0);
  const mount = add(pivot, lever, Math.max(0, along));
  const peg = add(add(pivot, lever, along), cross(Z_AXIS, lever), across);
  return [
    createBar(mount, peg, add(peg, Z_AXIS, 16)),
    { type: 'plate', at: add(peg, Z_AXIS, 6), axis: Z_AXIS },
  ];
}

/** Returns two levers on a central post, with the right grip at `start` and `end`. */
export function createLeverArms({ pivot, pegOffset, ...grips }: LeverArms): Illustration {
  const pegs = FRAME_NAMES.flatMap((onlyIn) =>
    (pegOffset ? createLoadedPeg(pivot, grips[onlyIn], pegOffset) : []).map((item): Equipment => ({
      ...item,
      onlyIn,
      side: 'both',
    })),
  );
  return {
    equipment: [
      { type: 'handles' },
      { type: 'lever', pivot, to: 'hand', side: 'both' },
      createBeam(pivot, scaleZ(pivot, -1)),
      { type: 'post', top: scaleZ(pivot, 0) },
      ...pegs,
    ],
    start: { arms: { target: grips.start } },
    end: { arms: { target: grips.end } },
  };
}

/** Returns a landmine bar that passes through `points` and ends `overhang` cm beyond them. */
export function createLandmine(pivot: Vector, points: FramePoints, overhang: number): Equipment[] {
  return FRAME_NAMES.map((onlyIn) => ({
    type: 'landmine',
    pivot,
    to: add(points[onlyIn], getDirection(pivot, points[onlyIn]), overhang),
    onlyIn,
  }));
}

export const SEAT_AND_CHEST_PAD: Equipment[] = [
  { type: 'seat', backLength: 0 },
  {
    type: 'bodyPad',
    at: { segment: 'torso', face: 'front', distance: 36 },
    length: 28,
    width: 22,
    hasPost: true,
  },
  createBeam([0, 2.5], [80, 2.5]),
];

/** Returns a cable to each hand; `pulley` is the right one's and is mirrored for the left. */
export function createCablePair(pulley: Point, towerTop?: Point): Illustration {
  return { framing: 'figure', equipment: [{ type: 'cable', pulley, towerTop, side: 'both' }] };
}

/** Returns the far side of a power rack, with a safety pin at `pinHeight`. */
export function createPowerRack(pinHeight: number): Equipment[] {
  const z = -48;
  return [
    { type: 'post', top: [-52, 186, z] },
    { type: 'post', top: [40, 186, z] },
    createBeam([-52, 186, z], [40, 186, z]),
    createBar([-58, pinHeight, z + 3], [46, pinHeight, z + 3]),
  ];
}

export const ASSIST_PAD_CONTACT = { segment: 'shin', face: 'front', distance: 14 } as const;

/** The kneeling pad of an assisted pull-up and dip machine. */
export const ASSIST_PAD: Equipment = {
  type: 'bodyPad',
  at: ASSIST_PAD_CONTACT,
  length: 40,
  width: 44,
};

export const THIGH_RESTRAINT: Equipment[] = [
  { type: 'roller', at: { segment: 'thigh', face: 'front', distance: 32, gap: 5 }, width: 56 },
  { type: 'post', top: [33, 64] },
];
