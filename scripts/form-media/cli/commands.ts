import { mkdirSync, writeFileSync } from 'node:fs';

import { formatFailure, type CheckResult } from '../checks/measurement';
import { checkMuscleVisibility, checkPoses } from '../checks/run-checks';
import { renderPair } from '../render/render-pair';
import { getLandmark, LANDMARKS } from '../rig/landmarks';
import { FRAME_NAMES, SIDES } from '../rig/pose';
import { buildScenePair, type ScenePair } from '../scene';
import { writeContactSheets, type SheetCell } from './contact-sheets';
import { loadCatalogMuscles } from './load-catalog';
import type { PoseEntry } from './load-poses';
import { ASSETS_DIRECTORY, getAssetPath } from './paths';

function formatFailures(mediaKey: string, failures: readonly CheckResult[]): string[] {
  return failures.map((failure) => `${mediaKey} ${formatFailure(failure)}`);
}

/** Builds each entry's scenes. An entry that throws is reported by its media key and omitted. */
function* buildScenes(
  entries: readonly PoseEntry[],
  errors: string[],
): Generator<PoseEntry & { pair: ScenePair }> {
  for (const entry of entries) {
    try {
      yield { ...entry, pair: buildScenePair(entry.illustration) };
    } catch (error) {
      errors.push(`${entry.mediaKey} (${entry.filePath}) failed to build: ${String(error)}`);
    }
  }
}

/** Returns the failure messages of the checks that need no rendering. */
export function checkEntries(entries: readonly PoseEntry[]): string[] {
  const errors: string[] = [];
  for (const { mediaKey, illustration, pair } of buildScenes(entries, errors)) {
    errors.push(...formatFailures(mediaKey, checkPoses(illustration, pair)));
  }
  return errors;
}

/** Prints the joint positions of `entries` and returns their build errors. */
export function printLandmarks(entries: readonly PoseEntry[]): string[] {
  const errors: string[] = [];
  for (const { mediaKey, pair } of buildScenes(entries, errors)) {
    for (const frame of FRAME_NAMES) {
      for (const side of SIDES) {
        const positions = LANDMARKS.map(
          (landmark) =>
            `${landmark} [${getLandmark(pair[frame].skeleton, landmark, side).map(Math.round).join()}]`,
        );
        console.log(`${mediaKey} [${frame}] ${side}: ${positions.join(' ')}`);
      }
    }
  }
  return errors;
}

/** Returns one message for each catalog row that has no pose. */
export function findMissingPoses(entries: readonly PoseEntry[]): string[] {
  const posedKeys = new Set(entries.map((entry) => entry.mediaKey));
  return [...loadCatalogMuscles().keys()]
    .filter((id) => !posedKeys.has(id))
    .map((id) => `${id} has no pose`);
}

/** Writes frames and contact sheets, also for poses that fail, and returns the failure messages. */
export async function drawEntries(
  entries: readonly PoseEntry[],
  sheetsDirectory: string,
): Promise<string[]> {
  const catalogMuscles = loadCatalogMuscles();
  const errors: string[] = [];
  const cells: SheetCell[] = [];
  const startTimeMs = performance.now();
  mkdirSync(ASSETS_DIRECTORY, { recursive: true });

  for (const { mediaKey, illustration, pair } of buildScenes(entries, errors)) {
    const frames = await renderPair(pair, catalogMuscles.get(mediaKey) ?? [], illustration);
    const messages = formatFailures(mediaKey, [
      ...checkPoses(illustration, pair),
      ...checkMuscleVisibility(frames),
    ]);
    if (catalogMuscles.has(mediaKey)) {
      FRAME_NAMES.forEach((frame) =>
        writeFileSync(getAssetPath(mediaKey, frame), frames[frame].webp),
      );
    } else {
      messages.push(`${mediaKey} is not a catalog id, so it is drawn on the sheet only`);
    }
    errors.push(...messages);
    cells.push({
      mediaKey,
      frames,
      thumbnail: illustration.thumbnail ?? 'end',
      hasFailures: messages.length > 0,
    });
  }

  const frameCount = cells.length * FRAME_NAMES.length;
  const byteCount = cells.reduce(
    (sum, { frames }) => sum + frames.start.webp.length + frames.end.webp.length,
    0,
  );
  const getMean = (total: number): number => Math.round(total / Math.max(1, frameCount));
  console.log(
    `${frameCount} frames, ${getMean(performance.now() - startTimeMs)} ms and ${getMean(byteCount)} bytes a frame`,
  );
  console.log((await writeContactSheets(cells, sheetsDirectory)).join('\n'));
  return errors;
}
