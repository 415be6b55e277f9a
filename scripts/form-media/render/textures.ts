import { curveCatmullRom, curveCatmullRomClosed, line, type CurveFactory } from 'd3-shape';
import sharp from 'sharp';

import { TONES, type Tone } from './palette';
import type { Muscle } from '../../../src/domain/exercise';
import type { Segment } from '../body/profiles';
import {
  DEFINITION_LINES,
  MUSCLE_REGIONS,
  SYMMETRIC_SEGMENTS,
  type SurfaceCurve,
} from '../body/surface-regions';

const TEXELS_PER_CM = 8;
const MIN_DISTANCE = -14;
const MAX_DISTANCE = 62;
const DEFINITION_LINE_WIDTH = 0.55;
/** Approximate circumferences in cm, which keep texels square and line widths even. */
const CIRCUMFERENCES: Partial<Record<Segment, number>> = { torso: 96, thigh: 58, fist: 30 };
const DEFAULT_CIRCUMFERENCE = 38;

/** A segment's unwrapped surface, as indexes into TONES. */
export interface Texture {
  width: number;
  toneIndexes: Uint8Array;
}

const textureCache = new Map<string, Promise<Texture>>();

export function getTextureRow(distance: number): number {
  return (distance - MIN_DISTANCE) * TEXELS_PER_CM;
}

function createPaths(
  segment: Segment,
  curves: SurfaceCurve[],
  curveFactory: CurveFactory,
  width: number,
): string {
  const signs = SYMMETRIC_SEGMENTS.includes(segment) ? [1, -1] : [1];
  // The copy one turn further covers curves that cross the 0° edge.
  const generators = signs.flatMap((sign) =>
    [0, 1].map((turn) =>
      line()
        .x(([angle]) => ((sign * angle) / 360 + turn) * width)
        .y(([, distance]) => getTextureRow(distance))
        .curve(curveFactory),
    ),
  );
  return curves
    .flatMap((curve) => generators.map((generatePath) => `<path d="${generatePath(curve)}"/>`))
    .join('');
}

async function createTexture(
  segment: Segment,
  muscles: readonly Muscle[],
  isFar: boolean,
): Promise<Texture> {
  const width = (CIRCUMFERENCES[segment] ?? DEFAULT_CIRCUMFERENCE) * TEXELS_PER_CM;
  const height = getTextureRow(MAX_DISTANCE);
  const regions = muscles.flatMap((muscle) => MUSCLE_REGIONS[muscle][segment] ?? []);
  // On a limb, a highlighted region replaces the definition line that it would cross.
  const lines =
    isFar || (regions.length > 0 && segment !== 'torso') ? [] : (DEFINITION_LINES[segment] ?? []);
  const lineTone = segment === 'fist' ? 'light' : 'definition';
  const encodeTone = (tone: Tone): string => `rgb(${TONES.indexOf(tone)},0,0)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" shape-rendering="crispEdges">
    <rect width="100%" height="100%" fill="${encodeTone(isFar ? 'farSkin' : 'skin')}"/>
    <g fill="none" stroke="${encodeTone(lineTone)}" stroke-width="${DEFINITION_LINE_WIDTH * TEXELS_PER_CM}">
      ${createPaths(segment, lines, curveCatmullRom, width)}
    </g>
    <g fill="${encodeTone(isFar ? 'farMuscle' : 'muscle')}">
      ${createPaths(segment, regions, curveCatmullRomClosed, width)}
    </g>
  </svg>`;
  return {
    width,
    toneIndexes: await sharp(Buffer.from(svg)).extractChannel('red').raw().toBuffer(),
  };
}

export function getTexture(
  segment: Segment,
  muscles: readonly Muscle[],
  isFar: boolean,
): Promise<Texture> {
  const segmentMuscles = muscles.filter((muscle) => segment in MUSCLE_REGIONS[muscle]);
  const cacheKey = [segment, isFar, ...segmentMuscles].join();
  const texture = textureCache.get(cacheKey) ?? createTexture(segment, segmentMuscles, isFar);
  textureCache.set(cacheKey, texture);
  return texture;
}
