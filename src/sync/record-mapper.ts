import type { ApiSchemas } from '@/api/client';
import type { Collection } from '@/store/collection';
import type { Collections } from '@/store/collections';
import { isQueued, type RecordVersion } from '@/store/stored-record';

export type ApiRecord = ApiSchemas['SyncRecord'];

/** `syncError` is null if the server has stored the record, and otherwise its reason not to. */
export type RecordWithSyncError = ApiRecord & { syncError: string | null };

export type RecordHandler = <Data>(
  collection: Collection<Data>,
  records: (RecordVersion<Data> & { syncError: string | null })[],
) => void;

function listQueued<Type extends ApiRecord['type'], Data>(
  type: Type,
  collection: Collection<Data>,
): (RecordVersion<Data> & { type: Type })[] {
  return [...collection.getState().records.values()]
    .filter(isQueued)
    .map(({ id, updatedAt, deleted, data }) => ({ type, id, updatedAt, deleted, data }));
}

/** A record precedes those that refer to it. */
export function getQueuedRecords(collections: Collections): ApiRecord[] {
  return [
    ...listQueued('bodyStats', collections.bodyStats),
    ...listQueued('customExercise', collections.customExercises),
    ...listQueued('workout', collections.workouts),
    ...listQueued('weekPlanDay', collections.weekPlanDays),
    ...listQueued('session', collections.sessions),
    ...listQueued('bodyWeight', collections.bodyWeights),
  ];
}

/** Calls `handle` once per collection, with the records of its type. */
export function dispatchRecords(
  collections: Collections,
  records: RecordWithSyncError[],
  handle: RecordHandler,
): void {
  function selectRecords<Type extends ApiRecord['type']>(
    type: Type,
  ): Extract<RecordWithSyncError, { type: Type }>[] {
    return records.filter(
      (record): record is Extract<RecordWithSyncError, { type: Type }> => record.type === type,
    );
  }
  handle(collections.bodyStats, selectRecords('bodyStats'));
  handle(collections.customExercises, selectRecords('customExercise'));
  handle(collections.workouts, selectRecords('workout'));
  handle(collections.weekPlanDays, selectRecords('weekPlanDay'));
  handle(collections.sessions, selectRecords('session'));
  handle(collections.bodyWeights, selectRecords('bodyWeight'));
}
