import sharp from 'sharp';

import type { Muscle } from '../../../src/domain/exercise';
import type { BodyPart } from '../body/build-body';
import { PROFILES } from '../body/profiles';
import type { Solid } from '../equipment/solids';
import type { Illustration } from '../illustration';
import { createCamera, drawEdgeFade } from './framing';
import type { FrameName } from '../rig/pose';
import type { ScenePair } from '../scene';
import { FIELD_SIZE } from './camera';
import { createDepthField, type TexturedMesh } from './depth-field';
import { drawFloor, getFloorCorners } from './floor';
import { drawOutlines } from './outlines';
import { COLORS, TONES } from './palette';
import { getTexture, getTextureRow } from './textures';
import { traceTones } from './trace-tones';

const IMAGE_SIZE = 540;
const WEBP_OPTIONS = { quality: 72, effort: 3 };

interface RenderedFrame {
  webp: Buffer;
  /** Visible highlighted area in cm². */
  muscleArea: number;
}

export type RenderedPair = Record<FrameName, RenderedFrame>;

async function textureBodyPart(
  { segment, rings }: BodyPart,
  muscles: readonly Muscle[],
  isFar: boolean,
): Promise<TexturedMesh> {
  return {
    rings,
    texture: await getTexture(segment, muscles, isFar),
    textureRows: PROFILES[segment].map(([distance]) => getTextureRow(distance)),
  };
}

function textureSolid({ rings, faceTones }: Solid): TexturedMesh {
  const toneIndexes = Uint8Array.from(faceTones.flat(), (tone) => TONES.indexOf(tone));
  return {
    rings,
    texture: { width: toneIndexes.length / faceTones.length, toneIndexes },
    textureRows: rings.map((_, index) => index),
  };
}

function countMuscleCells(toneIndexes: Uint8Array): number {
  const muscleIndex = TONES.indexOf('muscle');
  let cellCount = 0;
  for (let cell = 0; cell < toneIndexes.length; cell++) {
    if (toneIndexes[cell] === muscleIndex) cellCount++;
  }
  return cellCount;
}

/** Draws both frames with one camera, so that static equipment stays in place between them. */
export async function renderPair(
  pair: ScenePair,
  muscles: readonly Muscle[],
  { highlightedSide, framing = 'scene' }: Illustration,
): Promise<RenderedPair> {
  const floorCorners = getFloorCorners(pair);
  const camera = createCamera(pair, framing);

  async function renderFrame(frameName: FrameName): Promise<RenderedFrame> {
    const { body, solids } = pair[frameName];
    const bodyMeshes = await Promise.all(
      body.map((part) => {
        const isHighlighted = !highlightedSide || !part.side || part.side === highlightedSide;
        // A glute is part of the trunk's silhouette, so it is never dimmed.
        const isFar = part.side === pair.farSide && part.segment !== 'glute';
        return textureBodyPart(part, isHighlighted ? muscles : [], isFar);
      }),
    );
    const field = createDepthField([...bodyMeshes, ...solids.map(textureSolid)], camera);
    drawOutlines(field, [...body, ...solids], camera);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
      viewBox="0 0 ${FIELD_SIZE} ${FIELD_SIZE}">
      <rect width="100%" height="100%" fill="${COLORS.background}"/>
      ${drawFloor(floorCorners, camera)}${traceTones(field.toneIndexes)}${drawEdgeFade(framing)}
    </svg>`;
    return {
      muscleArea: countMuscleCells(field.toneIndexes) / camera.cellsPerCm ** 2,
      webp: await sharp(Buffer.from(svg)).removeAlpha().webp(WEBP_OPTIONS).toBuffer(),
    };
  }

  const [start, end] = await Promise.all([renderFrame('start'), renderFrame('end')]);
  return { start, end };
}
