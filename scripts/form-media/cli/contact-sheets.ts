import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import { COLORS } from '../render/palette';
import type { RenderedPair } from '../render/render-pair';
import type { FrameName } from '../rig/pose';

const COLUMN_COUNT = 3;
const PAIRS_PER_SHEET = 12;
const FRAME_SIZE = 236;
const THUMBNAIL_SIZE = 48;
const CELL_WIDTH = 2 * FRAME_SIZE + 4;
const CELL_HEIGHT = FRAME_SIZE + THUMBNAIL_SIZE + 4;
const FAILURE_COLOR = '#FF6B5E';

export interface SheetCell {
  mediaKey: string;
  frames: RenderedPair;
  thumbnail: FrameName;
  hasFailures: boolean;
}

function getCellOrigin(index: number): { left: number; top: number } {
  return {
    left: (index % COLUMN_COUNT) * CELL_WIDTH,
    top: Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT,
  };
}

function drawLabel({ mediaKey, hasFailures }: SheetCell, index: number): string {
  const { left, top } = getCellOrigin(index);
  return `<rect x="${left}" y="${top}" width="${CELL_WIDTH}" height="${CELL_HEIGHT}"
      fill="${COLORS.background}" stroke="${COLORS.shadow}"/>
    <text x="${left + 12}" y="${top + 30}" font-family="sans-serif" font-size="17" font-weight="bold"
      fill="${hasFailures ? FAILURE_COLOR : COLORS.skin}">${mediaKey}</text>`;
}

function createOverlays(
  { frames, thumbnail }: SheetCell,
  index: number,
): Promise<OverlayOptions>[] {
  const { left, top } = getCellOrigin(index);
  const createOverlay = async (
    frame: FrameName,
    size: number,
    x: number,
    y: number,
  ): Promise<OverlayOptions> => ({
    input: await sharp(frames[frame].webp).resize(size).png({ compressionLevel: 0 }).toBuffer(),
    left: left + x + 2,
    top: top + y + 2,
  });
  return [
    createOverlay('start', FRAME_SIZE, 0, THUMBNAIL_SIZE),
    createOverlay('end', FRAME_SIZE, FRAME_SIZE, THUMBNAIL_SIZE),
    createOverlay(thumbnail, THUMBNAIL_SIZE, 2 * FRAME_SIZE - THUMBNAIL_SIZE, 0),
  ];
}

async function writeSheet(cells: readonly SheetCell[], sheetPath: string): Promise<void> {
  const height = Math.ceil(cells.length / COLUMN_COUNT) * CELL_HEIGHT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT * CELL_WIDTH}" height="${height}">
    <rect width="100%" height="100%" fill="${COLORS.background}"/>
    ${cells.map(drawLabel).join('')}
  </svg>`;
  await sharp(Buffer.from(svg))
    .composite(await Promise.all(cells.flatMap(createOverlays)))
    .toFile(sheetPath);
}

/** Replaces the contact sheets in `outputDirectory` and returns the paths of the new ones. */
export async function writeContactSheets(
  cells: readonly SheetCell[],
  outputDirectory: string,
): Promise<string[]> {
  mkdirSync(outputDirectory, { recursive: true });
  for (const name of readdirSync(outputDirectory)) {
    if (/^sheet-\d+\.png$/.test(name)) rmSync(path.join(outputDirectory, name));
  }
  const sheetPaths: string[] = [];
  for (let index = 0; index < cells.length; index += PAIRS_PER_SHEET) {
    const sheetPath = path.join(
      outputDirectory,
      `sheet-${String(sheetPaths.length + 1).padStart(2, '0')}.png`,
    );
    await writeSheet(cells.slice(index, index + PAIRS_PER_SHEET), sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
