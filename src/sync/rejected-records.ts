import type { Collection } from '@/store/collection';
import { type Collections, mapCollections } from '@/store/collections';
import type { StoredRecord } from '@/store/stored-record';

function getRejectedRecords<Data>(collection: Collection<Data>): StoredRecord<Data>[] {
  return [...collection.getState().records.values()].filter(({ syncError }) => syncError !== null);
}

export function requeueRejectedRecords(collections: Collections): void {
  mapCollections(collections, (collection) =>
    collection.putRecords(
      getRejectedRecords(collection).map((record) => ({ ...record, syncError: null })),
    ),
  );
}

export function hasRejectedRecords(collections: Collections): boolean {
  return mapCollections(collections, (collection) => getRejectedRecords(collection).length).some(
    Boolean,
  );
}
