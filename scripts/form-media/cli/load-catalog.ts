import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CATALOG_DIRECTORY } from './paths';
import { exerciseSchema, type Muscle } from '../../../src/domain/exercise';

const catalogFileSchema = exerciseSchema.pick({ id: true, primaryMuscles: true }).array();

/** Returns each catalog row's primary muscles by its id, which is also its media key. */
export function loadCatalogMuscles(): Map<string, Muscle[]> {
  const rows = readdirSync(CATALOG_DIRECTORY)
    .filter((name) => name.endsWith('.json'))
    .flatMap((name) =>
      catalogFileSchema.parse(JSON.parse(readFileSync(path.join(CATALOG_DIRECTORY, name), 'utf8'))),
    );
  return new Map(rows.map((row) => [row.id, row.primaryMuscles]));
}
