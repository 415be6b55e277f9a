import type { Segment } from '../body/profiles';
import { getBounds, getVertices } from '../geometry/mesh';
import {
  cross,
  dot,
  getDistance,
  getMidpoint,
  interpolate,
  normalize,
  subtract,
  type Vector,
} from '../geometry/vector';
import { getLandmark } from '../rig/landmarks';
import { SIDES } from '../rig/pose';
import type { Scene, ScenePair } from '../scene';
import type { Measurement } from './measurement';

const BAR_OBSTACLES: readonly Segment[] = ['torso', 'head', 'neck', 'thigh', 'shin'];
const BAR_SAMPLE_COUNT = 24;
const MAX_RING_SPACING_CM = 4;

export function measureFloorClearance({ body, solids }: Scene): Measurement[] {
  const heights = body.map((part) => ({
    name: part.segment,
    height: getBounds(getVertices([part])).minimum[1],
  }));
  const lowest = heights.reduce((a, b) => (a.height <= b.height ? a : b));
  return [
    { subject: `${lowest.name} height`, value: lowest.height, unit: 'cm', minimum: -2 },
    {
      subject: 'equipment height',
      value: getBounds(getVertices(solids)).minimum[1],
      unit: 'cm',
      minimum: -2,
    },
  ];
}

/** Measures the gap from each planted foot and each hand with a `target` to the floor or equipment. */
export function measureSupport({ skeleton, solids }: Scene): Measurement[] {
  const getGap = (point: Vector): number =>
    Math.min(point[1], ...solids.map((solid) => solid.getSignedDistance(point)));
  return SIDES.flatMap((side) => {
    const { arm, leg } = skeleton[side];
    const measurements: Measurement[] = [];
    if (leg.isPlanted) {
      const value = Math.min(
        getGap(getLandmark(skeleton, 'toes', side)),
        getGap(getLandmark(skeleton, 'sole', side)),
      );
      measurements.push({ subject: `${side} foot gap`, value, unit: 'cm', maximum: 1.5 });
    }
    if (arm.pose.target && arm.pose.hand !== 'open') {
      measurements.push({
        subject: `${side} hand gap`,
        value: getGap(arm.grip),
        unit: 'cm',
        maximum: 4.5,
      });
    }
    return measurements;
  });
}

function getPadGaps({ body, solids }: Scene): Map<string, number> {
  const vertices = getVertices(body);
  const gaps = new Map<string, number>();
  for (const { padName, getSignedDistance } of solids) {
    if (!padName) continue;
    gaps.set(
      padName,
      vertices.reduce(
        (gap, vertex) => Math.min(gap, getSignedDistance(vertex)),
        gaps.get(padName) ?? Infinity,
      ),
    );
  }
  return gaps;
}

/** The body must touch each pad in at least one frame, and sink into it in neither. */
export function measurePadContact({ start, end }: ScenePair): Measurement[] {
  const endGaps = getPadGaps(end);
  return [...getPadGaps(start)].map(([padName, startGap]) => {
    const value = Math.min(startGap, endGaps.get(padName) ?? Infinity);
    const subject = `body to ${padName} gap in the ${value === startGap ? 'start' : 'end'} frame`;
    return { subject, value, unit: 'cm', minimum: -4.5, maximum: 1.5 };
  });
}

/** Returns how deep `point` lies inside the cross-section `ring`, or 0 if it lies outside. */
function getPenetration(ring: readonly Vector[], center: Vector, point: Vector): number {
  const centerDistance = getDistance(point, center);
  if (centerDistance > 20) return 0;
  const [first = center, second = center] = ring;
  const normal = normalize(cross(subtract(first, center), subtract(second, center)));
  if (Math.abs(dot(subtract(point, center), normal)) > MAX_RING_SPACING_CM / 2) return 0;
  const nearest = ring.reduce((a, b) => (getDistance(a, point) <= getDistance(b, point) ? a : b));
  return Math.max(0, getDistance(nearest, center) - centerDistance);
}

export function measureBarClearance({ body, solids }: Scene): Measurement[] {
  const samples = solids.flatMap(({ barAxis }) =>
    barAxis
      ? Array.from({ length: BAR_SAMPLE_COUNT + 1 }, (_, index) =>
          interpolate(...barAxis, index / BAR_SAMPLE_COUNT),
        )
      : [],
  );
  if (samples.length === 0) return [];
  return body
    .filter((part) => BAR_OBSTACLES.includes(part.segment))
    .map(({ segment, rings }) => {
      const depths = rings.flatMap((ring) => {
        const { minimum, maximum } = getBounds(ring);
        return samples.map((sample) => getPenetration(ring, getMidpoint(minimum, maximum), sample));
      });
      return {
        subject: `bar depth in the ${segment}`,
        value: Math.max(...depths),
        unit: 'cm',
        maximum: 1.5,
      };
    });
}

export function measureRigidLengths({ start, end }: ScenePair): Measurement[] {
  const endSpans = end.solids.flatMap((solid) => solid.rigidSpan ?? []);
  return start.solids
    .flatMap((solid) => solid.rigidSpan ?? [])
    .map(({ name, length }, index) => ({
      subject: `${name} change`,
      value: (endSpans[index]?.length ?? length) - length,
      unit: 'cm',
      minimum: -5,
      maximum: 5,
    }));
}
