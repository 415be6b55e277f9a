import path from 'node:path';

import type { FrameName } from '../rig/pose';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

export const POSES_DIRECTORY = path.join(ROOT_DIRECTORY, 'scripts/form-media/poses');
export const CATALOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/catalog/exercises');
export const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/form');
export const DEFAULT_SHEETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/form-media');
export const INDEX_PATH = path.join(ROOT_DIRECTORY, 'src/catalog/form-media.generated.ts');

export function getAssetPath(mediaKey: string, frame: FrameName): string {
  return path.join(ASSETS_DIRECTORY, `${mediaKey}-${frame}.webp`);
}
