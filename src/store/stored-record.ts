import { z } from 'zod';

import { formatTimestamp } from '@/domain/dates';
import { idSchema, timestampSchema } from '@/domain/fields';

/** A version of a record, as phones and the server exchange it. A tombstone has no `data`. */
export interface RecordVersion<Data> {
  id: string;
  updatedAt: string;
  deleted: boolean;
  data: Data | null;
}

export interface StoredRecord<Data> extends RecordVersion<Data> {
  synced: boolean;
  /** Why the server refused this version. */
  syncError: string | null;
}

/** The edit time of data that the app supplies, so that any edit by the user wins over it. */
export const EPOCH_MS = 0;

export function createRecordSchema<Data>(
  dataSchema: z.ZodType<Data>,
): z.ZodType<StoredRecord<Data>> {
  return z.object({
    id: idSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
    synced: z.boolean(),
    syncError: z.string().nullable(),
    data: dataSchema.nullable(),
  });
}

/** The new version is always later than `previous`, even if this phone's clock is behind. */
export function createEditedRecord<Data>(
  id: string,
  data: Data | null,
  previous: StoredRecord<Data> | undefined,
  editTimeMs: number,
): StoredRecord<Data> {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : EPOCH_MS;
  const updatedAt = formatTimestamp(Math.max(editTimeMs, earliestMs));
  return { id, updatedAt, deleted: data === null, synced: false, syncError: null, data };
}

/** True if every version of `record` was written with `EPOCH_MS`. */
export function isUnedited(record: StoredRecord<unknown>): boolean {
  return record.updatedAt.startsWith('1970-01-01');
}

/** The upload queue is exactly the records for which this is true. */
export function isQueued(record: StoredRecord<unknown>): boolean {
  return !record.synced && record.syncError === null;
}
