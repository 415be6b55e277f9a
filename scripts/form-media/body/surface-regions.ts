import type { Segment } from './profiles';
import type { Muscle } from '../../../src/domain/exercise';

/**
 * Spline control points on a segment's surface: the angle around the bone (0 front, 90 outer,
 * 180 back, 270 inner) and the distance along it in cm.
 */
export type SurfaceCurve = [angle: number, distance: number][];

type CurvesBySegment = Partial<Record<Segment, SurfaceCurve[]>>;

/** Segments on the midline, whose curves describe the right half and are mirrored. */
export const SYMMETRIC_SEGMENTS: readonly Segment[] = ['torso', 'neck', 'head'];

// prettier-ignore
const WHOLE_SEGMENT: SurfaceCurve = [[-90, -20], [450, -20], [450, 40], [-90, 40]];

/** A deltoid head extends around the whole shoulder cap, so that it shows with the arm overhead. */
function createDeltoidRegion(centerAngle: number): SurfaceCurve {
  // prettier-ignore
  const outline: SurfaceCurve = [
    [-200, -9], [200, -9], [200, 5], [160, 6.5], [80, 10], [0, 14], [-80, 10], [-160, 6.5], [-200, 5],
  ];
  return outline.map(([angle, distance]) => [centerAngle + angle, distance]);
}

// prettier-ignore
export const MUSCLE_REGIONS: Record<Muscle, CurvesBySegment> = {
  chest: { torso: [[[5, 49], [25, 51], [58, 50], [86, 42], [70, 34], [32, 32], [7, 34.5], [3, 42]]] },
  'front-shoulders': { upperArm: [createDeltoidRegion(20)] },
  'side-shoulders': { upperArm: [createDeltoidRegion(90)] },
  'rear-shoulders': { upperArm: [createDeltoidRegion(160)] },
  lats: { torso: [[[82, 42], [115, 43], [150, 39], [170, 31], [170, 21], [155, 13], [120, 19], [88, 29]]] },
  'upper-back': { torso: [[[176, 52], [150, 52.5], [118, 49], [114, 41], [145, 36], [172, 30], [177, 40]]] },
  traps: {
    torso: [[[180, 61], [70, 61], [65, 56], [105, 53.6], [145, 49], [168, 40], [182, 37]]],
    trapezius: [WHOLE_SEGMENT],
  },
  'lower-back': { torso: [[[176, 31], [152, 30], [126, 21], [128, 12], [155, 8], [176, 9], [177, 20]]] },
  biceps: { upperArm: [[[0, 9.5], [70, 13], [95, 20], [65, 27], [0, 29.5], [-65, 27], [-95, 20], [-70, 13]]] },
  triceps: { upperArm: [[[180, 6.5], [115, 10], [82, 17], [105, 25], [180, 29.5], [255, 25], [278, 17], [245, 10]]] },
  forearms: { forearm: [
    [[0, 1.5], [70, 3], [84, 9], [60, 18], [0, 22], [-60, 18], [-84, 9], [-70, 3]],
    [[180, 1.5], [250, 3], [264, 9], [240, 18], [180, 22], [120, 18], [96, 9], [110, 3]],
  ] },
  abs: { torso: [[[5, 31], [40, 31], [66, 26], [70, 15], [42, 6], [6, 4], [2.5, 11], [2.5, 25]]] },
  obliques: { torso: [[[42, 30], [70, 33], [104, 27], [116, 16], [92, 10], [50, 7], [36, 17]]] },
  quads: { thigh: [[[10, 6], [70, 10], [100, 21], [90, 32], [45, 39.5], [-30, 40], [-62, 33], [-45, 18]]] },
  hamstrings: { thigh: [[[180, 13], [115, 14], [88, 22], [100, 32], [150, 40], [215, 40], [255, 30], [245, 16]]] },
  glutes: { glute: [WHOLE_SEGMENT] },
  adductors: { thigh: [[[270, 4], [335, 6], [355, 14], [325, 27], [270, 35], [215, 27], [190, 16], [210, 7]]] },
  abductors: {
    torso: [[[100, 14], [140, 12], [155, 5], [130, -4], [80, -4], [58, 3], [66, 11]]],
    thigh: [[[90, -9], [160, -5], [160, 7], [128, 19], [80, 26], [28, 20], [2, 9], [15, -6]]],
    glute: [[[90, -8], [135, -2], [165, 7], [140, 14], [40, 14], [20, 0]]],
  },
  'hip-flexors': {
    thigh: [[[10, -9], [80, -5], [80, 5], [45, 13], [5, 16], [-35, 8], [-45, -4]]],
    torso: [[[45, 11], [75, 8], [80, 0], [50, -5], [22, -2], [25, 6]]],
  },
  calves: { shin: [[[180, 3], [110, 6], [85, 15], [120, 25], [180, 29], [240, 25], [275, 15], [250, 6]]] },
  shins: { shin: [[[30, 5], [85, 9], [92, 19], [65, 31], [20, 35], [-25, 24], [-25, 10]]] },
  neck: { neck: [WHOLE_SEGMENT] },
};

// prettier-ignore
export const DEFINITION_LINES: CurvesBySegment = {
  torso: [
    [[5, 37.5], [16, 34.6], [40, 34.2], [66, 38]],
    [[9, 51.6], [24, 52.4], [42, 52]],
    [[0, 48], [0, 30], [0, 15]],
    [[24, 31], [28, 22], [24, 12]],
    [[0, 7], [28, 7.4], [55, 9.4]],
    [[180, 54], [180, 30], [180, 13]],
    [[134, 51.5], [157, 47], [167, 39.5]],
  ],
  upperArm: [[[25, 8], [58, 12], [90, 13.6], [122, 12], [155, 8]]],
  // The palm side (90) shows the fingers and their tips; the back (270) shows only the knuckles.
  fist: [
    [[58, 5], [58, 8], [48, 11.3]], [[90, 5], [90, 8], [90, 11.5]], [[122, 5], [122, 8], [132, 11.3]],
    [[36, 5.4], [90, 4.8], [150, 5.4]],
    [[238, 9], [234, 10.4], [228, 11.3]], [[270, 9], [270, 10.4], [270, 11.5]],
    [[302, 9], [306, 10.4], [312, 11.3]],
  ],
  thigh: [[[88, 15], [101, 25], [88, 35]]],
  shin: [[[98, 7], [86, 16], [108, 25]]],
};
