/** Centimetres: x is forward, y is up from the floor, z is the figure's right. */
export type Vector = readonly [x: number, y: number, z: number];

/** A vector whose z may be omitted. */
export type Point = readonly [x: number, y: number, z?: number];

export const ORIGIN: Vector = [0, 0, 0];
export const X_AXIS: Vector = [1, 0, 0];
export const Y_AXIS: Vector = [0, 1, 0];
export const Z_AXIS: Vector = [0, 0, 1];

export function toVector([x, y, z]: Point, defaultZ = 0): Vector {
  return [x, y, z ?? defaultZ];
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns `a + b * factor`. */
export function add(a: Vector, b: Vector, factor = 1): Vector {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function subtract(a: Vector, b: Vector): Vector {
  return add(a, b, -1);
}

export function scale(vector: Vector, factor: number): Vector {
  return add(ORIGIN, vector, factor);
}

export function scaleZ([x, y, z]: Vector, factor: number): Vector {
  return [x, y, z * factor];
}

export function setHeight([x, , z]: Vector, height: number): Vector {
  return [x, height, z];
}

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

function getLength(vector: Vector): number {
  return Math.sqrt(dot(vector, vector));
}

export function normalize(vector: Vector): Vector {
  return scale(vector, 1 / (getLength(vector) || 1));
}

export function getDistance(a: Vector, b: Vector): number {
  return getLength(subtract(a, b));
}

export function getDirection(from: Vector, to: Vector): Vector {
  return normalize(subtract(to, from));
}

export function interpolate(from: Vector, to: Vector, fraction: number): Vector {
  return add(from, subtract(to, from), fraction);
}

export function getMidpoint(a: Vector, b: Vector): Vector {
  return interpolate(a, b, 0.5);
}

/** Returns the unsigned angle between two vectors in degrees. */
export function getAngle(a: Vector, b: Vector): number {
  return (Math.acos(clamp(dot(normalize(a), normalize(b)), -1, 1)) * 180) / Math.PI;
}

/** Returns the unit vector perpendicular to the unit `axis` that is closest to `hint`. */
export function getPerpendicular(axis: Vector, hint: Vector): Vector {
  const rejection = add(hint, axis, -dot(hint, axis));
  if (getLength(rejection) > 1e-4) return normalize(rejection);
  return normalize(cross(axis, Math.abs(axis[2]) < 0.9 ? Z_AXIS : X_AXIS));
}

/** Rotates the unit vector `from` toward the perpendicular unit vector `to`. */
export function rotateToward(from: Vector, to: Vector, degrees: number): Vector {
  return add(scale(from, Math.cos(toRadians(degrees))), to, Math.sin(toRadians(degrees)));
}
