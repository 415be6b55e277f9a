import { sampleSpline } from '../geometry/spline';

/** A cross-section: its distance along the bone, then its extent from the bone on each side, in cm. */
type Section = readonly [
  distance: number,
  front: number,
  back: number,
  outer: number,
  inner: number,
];

function smoothProfile(sections: readonly Section[]): Section[] {
  const sampleColumn = (column: 0 | 1 | 2 | 3 | 4): number[] =>
    sampleSpline(sections.map((section) => section[column]));
  const extents = [sampleColumn(1), sampleColumn(2), sampleColumn(3), sampleColumn(4)];
  return sampleColumn(0).map((distance, index) => {
    const [front = 0, back = 0, outer = 0, inner = 0] = extents.map((samples) => samples[index]);
    return [distance, front, back, outer, inner];
  });
}

// prettier-ignore
export const PROFILES = {
  torso: smoothProfile([
    [-9, 0, 0, 0, 0], [-7, 4.5, 5.5, 7, 7], [-3, 7.3, 8.6, 12.6, 12.6], [2, 8.8, 10.2, 14.6, 14.6],
    [8, 9.6, 11, 14.5, 14.5], [18, 10.5, 9.8, 13.8, 13.8], [27, 11.8, 10.6, 15.6, 15.6],
    [34, 13.2, 11.8, 17.5, 17.5], [39.4, 14.4, 12.3, 18.4, 18.4], [46, 12.4, 12.2, 18.8, 18.8],
    [52, 7.6, 10.2, 18.6, 18.6], [55, 3.8, 8.4, 15, 15], [57.4, 1.8, 6.8, 9.5, 9.5],
    [60, 0, 5, 4.8, 4.8], [60.5, -2, 2, 0, 0],
  ]),
  neck: smoothProfile([
    [-3, 5, 6, 6, 6], [0, 5.2, 6.2, 5.8, 5.8], [5, 4.4, 5, 5.2, 5.2], [10, 4.2, 4.8, 5, 5],
    [14, 3, 4, 4, 4],
  ]),
  head: smoothProfile([
    [-5.6, 6, -6, 0, 0], [-4.8, 8.6, -2.4, 3.4, 3.4], [-2.5, 9.8, 0.8, 5.8, 5.8],
    [1.4, 10.3, 4.6, 7.3, 7.3], [5, 10.5, 7.4, 8, 8], [9.5, 10.1, 8.2, 8.1, 8.1],
    [13, 8.6, 6.9, 6.9, 6.9], [15.6, 5.6, 4, 4.4, 4.4], [16.7, 1, -1, 0, 0],
  ]),
  nose: smoothProfile([
    [1.2, 10, -10, 0, 0], [2.4, 11.9, -8, 1.7, 1.7], [5, 11.1, -8, 1.3, 1.3], [8, 10, -10, 0, 0],
  ]),
  trapezius: smoothProfile([
    [0, 0, 0, 0, 0], [2, 4, 4, 4, 4], [10, 4.6, 4.6, 4, 4], [18, 4.4, 4.4, 3.4, 3.4],
    [21, 0, 0, 0, 0],
  ]),
  glute: smoothProfile([
    [-11.4, 0, 0, 0, 0], [-10, 4.4, 5.2, 5.8, 4.6], [-6, 7.2, 8.6, 8.8, 7.6],
    [0, 8, 9.8, 9.2, 8.6], [5.5, 7, 8.2, 8.2, 8], [10, 4.6, 4.8, 5.4, 6], [12.4, 0, 0, 0, 0],
  ]),
  upperArm: smoothProfile([
    [-6, 0, 0, 0, 0], [-5, 3.6, 3.6, 3.4, 3.2], [-2.4, 6, 6.1, 5.8, 5.2], [1.5, 7, 7.2, 6.9, 6],
    [6, 7.1, 7.3, 7.1, 5.8], [13, 6.3, 6.9, 5.7, 5.6], [20, 6.4, 6, 5.8, 5.4],
    [31, 4, 4, 4, 4], [33.8, 2.8, 2.8, 2.8, 2.8], [35, 0, 0, 0, 0],
  ]),
  forearm: smoothProfile([
    [-4, 0, 0, 0, 0], [-2.8, 2.8, 2.8, 2.8, 2.8], [0, 4, 4, 4, 4], [7.3, 5, 4.7, 5, 4.7],
    [17, 3.7, 3.4, 3.7, 3.4], [26, 2.6, 2.6, 2.6, 2.6], [27.8, 1.8, 1.8, 1.8, 1.8],
    [28.6, 0, 0, 0, 0],
  ]),
  fist: smoothProfile([
    [-1, 0, 0, 0, 0], [0, 2.6, 2.6, 2.5, 2.5], [3.4, 3.8, 3.6, 3.4, 3], [6.4, 4.4, 4.2, 4.4, 3.6],
    [9, 4.1, 4.2, 4.2, 3.9], [11.1, 3, 3.2, 2.8, 2.8], [11.7, 0, 0, 0, 0],
  ]),
  thumb: smoothProfile([
    [-2, 0, 0, 0, 0], [0, 2, 2, 2, 2], [4, 1.9, 1.9, 1.9, 1.9], [7.4, 1.5, 1.5, 1.5, 1.5],
    [8.6, 1, 1, 1, 1], [9, 0, 0, 0, 0],
  ]),
  openHand: smoothProfile([
    [-2.4, 0, 0, 1, -1], [0, 2.8, 2.8, 3, 2], [4, 5, 3.8, 3.2, 0.8], [8, 5.4, 4.2, 3.2, -0.2],
    [11, 4, 4, 3.2, -0.7], [15.5, 3, 2.8, 3.2, -1.4], [17, 0, 0, 2.4, -2.4],
  ]),
  thigh: smoothProfile([
    [-8, 0, 0, 0, 0], [-5.6, 6, 5.6, 3.6, 5], [0, 8.8, 8.8, 6.4, 7.6], [9.7, 10.4, 10.4, 8.6, 8],
    [21, 10.6, 9.2, 9.4, 7.4], [33, 8.3, 6.8, 7.2, 6.6], [44, 5.5, 5.2, 5, 5],
    [47.7, 3.8, 3.7, 3.6, 3.6], [49.3, 0, 0, 0, 0],
  ]),
  shin: smoothProfile([
    [-5.2, 0, 0, 0, 0], [-3.7, 3.8, 3.6, 3.6, 3.6], [0, 5.4, 5.1, 5, 5], [6, 4.9, 6.6, 5.5, 5.2],
    [13.8, 4.8, 8.2, 6.5, 6.5], [22.8, 4.1, 6.3, 5.1, 5.1], [32.7, 3.2, 3.8, 3.3, 3.2],
    [43, 3.1, 3.1, 3, 3], [46, 0, 0, 0, 0],
  ]),
  foot: smoothProfile([
    [-6, -5, 5, 0, 0], [-4.8, -2, 7.2, 2.4, 2.4], [-2, 1.6, 7.5, 3.3, 3.3], [2.6, 2.2, 7.4, 3.7, 3.5],
    [7.5, -0.6, 7.3, 4.4, 3.8], [13.5, -3, 7.5, 5, 4.4], [15.8, -5.2, 5.2, 0, 0],
  ]),
  toes: smoothProfile([
    [-2.3, 0, 0, 0, 0], [0, 2.2, 2.3, 5, 4.4], [3.4, 1.4, 2.3, 4.6, 4.4], [6.2, 0.5, 2.1, 2.6, 3.8],
    [7.2, -0.8, 0.8, -1, 1],
  ]),
};

export type Segment = keyof typeof PROFILES;

/** Returns the first cross-section at or beyond `distance`. */
export function getSection(segment: Segment, distance: number): Section {
  const section = PROFILES[segment].find(([sectionDistance]) => sectionDistance >= distance);
  if (!section)
    throw new Error(`distance ${distance} cm exceeds the length of segment "${segment}"`);
  return section;
}
