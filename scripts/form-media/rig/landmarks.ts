import { DIMENSIONS } from './dimensions';
import type { Side } from './pose';
import type { SideLimbs, Skeleton } from './skeleton';
import { toWorldPoint } from '../geometry/basis';
import { getMidpoint, type Vector } from '../geometry/vector';

export const LANDMARKS = [
  'head',
  'shoulder',
  'elbow',
  'hand',
  'hip',
  'knee',
  'ankle',
  'sole',
  'toes',
] as const;

export type Landmark = (typeof LANDMARKS)[number];

const LANDMARK_GETTERS: Record<Landmark, (limbs: SideLimbs, skeleton: Skeleton) => Vector> = {
  head: (_, { head }) => toWorldPoint(head, [1, 7, 0]),
  shoulder: ({ arm }) => arm.root,
  elbow: ({ arm }) => arm.joint,
  hand: ({ arm }) => arm.grip,
  hip: ({ leg }) => leg.root,
  knee: ({ leg }) => leg.joint,
  ankle: ({ leg }) => leg.end,
  sole: ({ leg }) =>
    toWorldPoint(leg.foot, [DIMENSIONS.ankleToMidFoot, -DIMENSIONS.ankleHeight, 0]),
  toes: ({ leg }) => toWorldPoint(leg.toes, [0, -DIMENSIONS.ballHeight, 0]),
};

/** Returns the landmark of `side`, or the midpoint of both sides if `side` is omitted. */
export function getLandmark(skeleton: Skeleton, landmark: Landmark, side?: Side): Vector {
  if (side) return LANDMARK_GETTERS[landmark](skeleton[side], skeleton);
  return getMidpoint(
    getLandmark(skeleton, landmark, 'right'),
    getLandmark(skeleton, landmark, 'left'),
  );
}
