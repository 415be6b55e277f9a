import { curveMonotoneX, line } from 'd3-shape';

const SAMPLE_FRACTIONS = [1 / 3, 2 / 3, 1];

/** Resamples three or more values along a monotone cubic spline, with three samples an interval. */
export function sampleSpline(values: readonly number[]): number[] {
  const path = line().curve(curveMonotoneX)(values.map((value, index) => [index, value])) ?? '';
  const samples = path
    .split('C')
    .slice(1)
    .flatMap((curve, index) => {
      const start = values[index] ?? 0;
      const [, control1 = 0, , control2 = 0, , end = 0] = curve.split(',').map(Number);
      return SAMPLE_FRACTIONS.map(
        (t) =>
          (1 - t) ** 3 * start +
          3 * t * (1 - t) * ((1 - t) * control1 + t * control2) +
          t ** 3 * end,
      );
    });
  return [...values.slice(0, 1), ...samples];
}
