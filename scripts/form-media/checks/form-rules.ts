import type { Measurement } from './measurement';
import { getAngle, getDirection, getDistance, Y_AXIS } from '../geometry/vector';
import { getLandmark } from '../rig/landmarks';
import type { Skeleton } from '../rig/skeleton';

export type RuleName =
  | 'barOverMidFoot'
  | 'straightArms'
  | 'straightBody'
  | 'verticalForearm'
  | 'fixedElbow'
  | 'verticalBarPath';

/** Technique rules that an illustration opts into. One-sided rules measure the right limb. */
export const FORM_RULES: Record<RuleName, (skeleton: Skeleton, start: Skeleton) => Measurement> = {
  barOverMidFoot: (skeleton) => ({
    subject: 'hand x minus mid-foot x',
    value: getLandmark(skeleton, 'hand')[0] - getLandmark(skeleton, 'sole')[0],
    unit: 'cm',
    minimum: -4,
    maximum: 4,
  }),
  straightArms: ({ right }) => ({
    subject: 'elbow flexion',
    value: right.arm.flexion,
    unit: 'degrees',
    maximum: 18,
  }),
  straightBody: ({ pelvis, chest, right }) => ({
    subject: 'hip angle',
    value: getAngle(getDirection(chest.origin, pelvis.origin), right.leg.proximal.up),
    unit: 'degrees',
    maximum: 9,
  }),
  verticalForearm: ({ right }) => ({
    subject: 'forearm tilt',
    value: 90 - Math.abs(getAngle(right.arm.distal.up, Y_AXIS) - 90),
    unit: 'degrees',
    maximum: 20,
  }),
  fixedElbow: ({ right }, start) => ({
    subject: 'elbow travel',
    value: getDistance(right.arm.joint, start.right.arm.joint),
    unit: 'cm',
    maximum: 6,
  }),
  verticalBarPath: (skeleton, start) => ({
    subject: 'hand x travel',
    value: getLandmark(skeleton, 'hand')[0] - getLandmark(start, 'hand')[0],
    unit: 'cm',
    minimum: -2,
    maximum: 2,
  }),
};
