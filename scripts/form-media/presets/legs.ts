import type { Illustration } from '../illustration';
import type { LegPose } from '../rig/pose';

export const TUCKED_LEGS: LegPose = { angles: [125, -15], space: 'torso', plantarFlexion: 50 };
export const LEG_ON_FLOOR: LegPose = { angles: [85.5, 88] };
export const LEG_HOVERING: LegPose = { angles: [101], plantarFlexion: 35 };

/** Returns frames in which the right and left leg exchange `first` and `second`. */
export function alternateLegs(first: LegPose, second: LegPose): Illustration {
  return { start: { rightLeg: first, leftLeg: second }, end: { rightLeg: second, leftLeg: first } };
}
