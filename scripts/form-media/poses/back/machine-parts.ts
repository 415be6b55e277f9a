import type { Equipment } from '../../equipment/build-equipment';
import type { Location } from '../../equipment/locations';
import {
  add,
  cross,
  getDirection,
  scaleZ,
  subtract,
  Z_AXIS,
  type Vector,
} from '../../geometry/vector';
import type { Illustration } from '../../illustration';
import { FRAME_NAMES, type FrameName } from '../../rig/pose';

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

export function createBeam(...points: Location[]): Equipment {
  return { type: 'beam', points };
}

export function createGripBar(...points: Location[]): Equipment {
  return { type: 'beam', points, width: 3.4, tone: 'light' };
}

/** Returns a Smith machine at `x` whose crossbar, unlike a 'smithBar' item's, clears the head. */
export function createTallSmithMachine(x: number): Illustration {
  return {
    rules: ['verticalBarPath'],
    equipment: [
      { type: 'barbell', plateRadius: 18 },
      { type: 'post', top: [x, 196, 55], side: 'both' },
      createBeam([x, 196, -55], [x, 196, 55]),
    ],
  };
}

function createLoadedPeg(pivot: Vector, grip: Vector, [along, across]: PegOffset): Equipment[] {
  const lever = scaleZ(subtract(grip, pivot), 0);
  const mount = add(pivot, lever, Math.max(0, along));
  const peg = add(add(pivot, lever, along), cross(Z_AXIS, lever), across);
  return [
    createGripBar(mount, peg, add(peg, Z_AXIS, 16)),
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
