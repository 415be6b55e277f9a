import { add, clamp, getDirection, getDistance, getPerpendicular, type Vector } from './vector';

export type BoneLengths = readonly [proximal: number, distal: number];

export interface Chain {
  root: Vector;
  joint: Vector;
  end: Vector;
  /** Distance in cm from `end` to the requested target. */
  reachError: number;
}

/** Solves two-bone inverse kinematics. The joint bends toward the direction `pole`. */
export function solveTwoBone(
  root: Vector,
  target: Vector,
  [proximal, distal]: BoneLengths,
  pole: Vector,
): Chain {
  const axis = getDirection(root, target);
  const distance = clamp(
    getDistance(root, target),
    Math.abs(proximal - distal) + 0.01,
    proximal + distal,
  );
  const axialOffset = (proximal ** 2 - distal ** 2 + distance ** 2) / (2 * distance);
  const radialOffset = Math.sqrt(Math.max(0, proximal ** 2 - axialOffset ** 2));
  const joint = add(add(root, axis, axialOffset), getPerpendicular(axis, pole), radialOffset);
  const end = add(root, axis, distance);
  return { root, joint, end, reachError: getDistance(end, target) };
}
