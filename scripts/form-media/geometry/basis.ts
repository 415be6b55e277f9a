import {
  add,
  cross,
  dot,
  getPerpendicular,
  ORIGIN,
  rotateToward,
  scale,
  subtract,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  type Vector,
} from './vector';

/** An orthonormal coordinate system. Local x is `forward`, y is `up` and z is `lateral`. */
export interface Basis {
  origin: Vector;
  forward: Vector;
  up: Vector;
  lateral: Vector;
}

type Axis = 'forward' | 'up' | 'lateral';

export const WORLD: Basis = { origin: ORIGIN, forward: X_AXIS, up: Y_AXIS, lateral: Z_AXIS };

export function createBasis(origin: Vector, up: Vector, forwardHint: Vector): Basis {
  const forward = getPerpendicular(up, forwardHint);
  return { origin, forward, up, lateral: cross(forward, up) };
}

export function toWorldDirection(basis: Basis, local: Vector): Vector {
  return add(add(scale(basis.forward, local[0]), basis.up, local[1]), basis.lateral, local[2]);
}

export function toWorldPoint(basis: Basis, local: Vector): Vector {
  return add(basis.origin, toWorldDirection(basis, local));
}

export function toLocalPoint(basis: Basis, point: Vector): Vector {
  const offset = subtract(point, basis.origin);
  return [dot(offset, basis.forward), dot(offset, basis.up), dot(offset, basis.lateral)];
}

export function translateBasis(basis: Basis, local: Vector): Basis {
  return { ...basis, origin: toWorldPoint(basis, local) };
}

/** Rotates `basis` about its third axis, so that the `from` axis turns toward the `to` axis. */
export function rotateBasis(basis: Basis, from: Axis, to: Axis, degrees = 0): Basis {
  return {
    ...basis,
    [from]: rotateToward(basis[from], basis[to], degrees),
    [to]: rotateToward(basis[to], basis[from], -degrees),
  };
}

/** Multiplies the lateral axis by `sign`, so that local +z is outward on either side of the body. */
export function mirrorBasis(basis: Basis, sign: number): Basis {
  return { ...basis, lateral: scale(basis.lateral, sign) };
}
