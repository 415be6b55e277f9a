import { existsSync, readdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Illustration, PoseSet } from '../illustration';
import { POSES_DIRECTORY } from './paths';

const loadModule: (filePath: string) => { POSES?: PoseSet } = createRequire(__filename);

export interface PoseEntry {
  mediaKey: string;
  illustration: Illustration;
  filePath: string;
}

interface PoseSelection {
  entries: PoseEntry[];
  errors: string[];
}

function listPoseFiles(target: string): string[] {
  if (statSync(target).isFile()) return [target];
  return readdirSync(target, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .sort()
    .map((name) => path.join(target, name));
}

/** Loads a pose file or directory. A file that throws is reported, and the others still load. */
function loadPath(target: string): PoseSelection {
  const selection: PoseSelection = { entries: [], errors: [] };
  for (const absolutePath of listPoseFiles(target)) {
    const filePath = path.relative(POSES_DIRECTORY, absolutePath);
    try {
      const poses = Object.entries(loadModule(absolutePath).POSES ?? {});
      selection.entries.push(
        ...poses.map(([mediaKey, illustration]) => ({ mediaKey, illustration, filePath })),
      );
    } catch (error) {
      selection.errors.push(`${filePath} failed to load: ${String(error)}`);
    }
  }
  return selection;
}

function loadTarget(target: string): PoseSelection {
  const candidatePaths = [path.resolve(POSES_DIRECTORY, target), path.resolve(target)];
  const targetPath = candidatePaths.find(
    (candidate) => candidate.startsWith(POSES_DIRECTORY) && existsSync(candidate),
  );
  if (targetPath) return loadPath(targetPath);

  const { entries, errors } = loadPath(POSES_DIRECTORY);
  const matches = entries.filter((entry) => entry.mediaKey === target);
  return {
    entries: matches,
    errors:
      matches.length > 0 ? [] : [...errors, `"${target}" is neither a pose path nor a media key`],
  };
}

/** Loads `targets` (media keys, pose files or directories), or every pose if there are none. */
export function loadPoses(targets: readonly string[]): PoseSelection {
  const selections = targets.length > 0 ? targets.map(loadTarget) : [loadPath(POSES_DIRECTORY)];
  const errors = selections.flatMap((selection) => selection.errors);
  const entriesByKey = new Map<string, PoseEntry>();
  for (const entry of selections.flatMap((selection) => selection.entries)) {
    const previous = entriesByKey.get(entry.mediaKey);
    if (previous && previous.filePath !== entry.filePath) {
      errors.push(
        `${entry.mediaKey} is defined in both ${previous.filePath} and ${entry.filePath}`,
      );
    }
    entriesByKey.set(entry.mediaKey, entry);
  }
  return { entries: [...entriesByKey.values()], errors };
}
