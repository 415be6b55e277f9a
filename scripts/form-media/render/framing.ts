import { FIELD_SIZE, fitCamera, type Camera } from './camera';
import { COLORS } from './palette';
import type { Segment } from '../body/profiles';
import { getVertices } from '../geometry/mesh';
import type { ScenePair } from '../scene';

const MIN_SCENE_EXTENT_CM = 140;
/** Fractions of the image's side. */
const SCENE_MARGIN = 0.035;
const CROP_FADE_WIDTH = 0.05;

interface Crop {
  /** The segments that stay in view, together with the essential solids. Defaults to all. */
  segments?: readonly Segment[];
  /** Fraction of the image's side between them and each edge. */
  margin: number;
}

const CROPS = {
  figure: { margin: 0.085 },
  upperBody: { segments: ['head', 'glute', 'upperArm', 'fist', 'openHand'], margin: 0.07 },
  closeUp: { segments: ['head', 'forearm', 'fist', 'openHand'], margin: 0.08 },
} satisfies Record<string, Crop>;

export type Framing = 'scene' | keyof typeof CROPS;

/** Returns the one camera that shows the subject of `framing` in both frames. */
export function createCamera({ start, end, viewBasis }: ScenePair, framing: Framing): Camera {
  const body = [...start.body, ...end.body];
  const solids = [...start.solids, ...end.solids];
  if (framing === 'scene') {
    const points = getVertices([...body, ...solids]);
    return fitCamera(viewBasis, points, SCENE_MARGIN, MIN_SCENE_EXTENT_CM);
  }
  const { segments, margin }: Crop = CROPS[framing];
  const subject = [
    ...body.filter(({ segment }) => segments?.includes(segment) ?? true),
    ...solids.filter((solid) => solid.isEssential),
  ];
  return fitCamera(viewBasis, getVertices(subject), margin);
}

/** Returns SVG that fades whatever crosses the image's edges into the background. */
export function drawEdgeFade(framing: Framing): string {
  const width = FIELD_SIZE * (framing === 'scene' ? SCENE_MARGIN / 2 : CROP_FADE_WIDTH);
  const center = FIELD_SIZE / 2;
  const edges = [0, 90, 180, 270].map(
    (degrees) => `<rect width="${width}" height="${FIELD_SIZE}" fill="url(#fade)"
      transform="rotate(${degrees} ${center} ${center})"/>`,
  );
  return `<linearGradient id="fade">
      <stop offset="0.1" stop-color="${COLORS.background}"/>
      <stop offset="1" stop-color="${COLORS.background}" stop-opacity="0"/>
    </linearGradient>${edges.join('')}`;
}
