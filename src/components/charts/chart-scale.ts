import { roundToHundredths } from '@/domain/weights/units';

export interface AxisRange {
  min: number;
  middle: number;
  max: number;
}

/** Returns three evenly spaced whole numbers that enclose `values`, also if all are equal. */
export function getAxisRange(values: readonly number[]): AxisRange {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const middle = Math.round((lowest + highest) / 2);
  const halfSpan = Math.max(
    Math.ceil(roundToHundredths(Math.max(highest - middle, middle - lowest))),
    1,
  );
  const min = Math.max(middle - halfSpan, 0);
  return { min, middle: min + halfSpan, max: min + 2 * halfSpan };
}
