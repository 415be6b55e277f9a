import { parseArgs } from 'node:util';

import { checkEntries, drawEntries, findMissingPoses, printLandmarks } from './cli/commands';
import { loadPoses } from './cli/load-poses';
import { getIndexErrors, writeIndex } from './cli/media-index';
import { DEFAULT_SHEETS_DIRECTORY } from './cli/paths';

/** Runs the command that the arguments select and returns its error messages. */
async function runCommand(): Promise<string[]> {
  const { values: options, positionals: targets } = parseArgs({
    allowPositionals: true,
    options: {
      sheets: { type: 'string' },
      check: { type: 'boolean' },
      landmarks: { type: 'boolean' },
      missing: { type: 'boolean' },
      'write-index': { type: 'boolean' },
      'check-index': { type: 'boolean' },
    },
  });
  if (targets.length > 0 && (options.missing || options['write-index'] || options['check-index'])) {
    return ['--missing, --write-index and --check-index take no targets'];
  }

  const { entries, errors: loadErrors } = loadPoses(targets);
  if (options.check) return [...loadErrors, ...checkEntries(entries)];
  if (options.missing) return [...loadErrors, ...findMissingPoses(entries)];
  if (options['check-index']) return [...loadErrors, ...getIndexErrors(entries)];
  if (options.landmarks) return [...loadErrors, ...printLandmarks(entries)];

  const drawErrors = options['write-index']
    ? []
    : await drawEntries(entries, options.sheets ?? DEFAULT_SHEETS_DIRECTORY);
  // An index written from a partial set of poses would drop the other keys.
  if (targets.length === 0 && loadErrors.length === 0) writeIndex(entries);
  return [...loadErrors, ...drawErrors];
}

void runCommand().then((errors) => {
  new Set(errors).forEach((error) => console.error(error));
  process.exitCode = errors.length > 0 ? 1 : 0;
});
