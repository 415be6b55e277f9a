import { dequal } from 'dequal';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { type Storage } from './storage';
import { createEditedRecord, createRecordSchema, type StoredRecord } from './stored-record';
import { waitForTimeout } from './wait-for-timeout';

/** Small enough that validating one batch does not delay a tap. */
const LOAD_BATCH_SIZE = 25;

interface CollectionState<Data> {
  /** Every record by id, including tombstones. */
  records: ReadonlyMap<string, StoredRecord<Data>>;
  /** The data of the live records, by descending id. For sessions and dates: newest first. */
  items: readonly Data[];
}

/** The synced records of one type, each stored under its own key. */
export interface Collection<Data> extends StoreApi<CollectionState<Data>> {
  /** Returns those of `storageKeys` that belong to this collection, by descending id. */
  selectKeys(storageKeys: readonly string[]): string[];
  load(keys: readonly string[]): Promise<void>;
  find(id: string): Data | undefined;
  /** Has no effect if `data` equals what is stored, so that it never wins over a real edit. */
  save(id: string, data: Data, editTimeMs?: number): void;
  remove(id: string, editTimeMs?: number): void;
  /** Removes records without leaving tombstones. */
  purge(ids: string[]): void;
  /** Stores `records` as they are, without counting as an edit. */
  putRecords(records: readonly StoredRecord<Data>[]): void;
  /** Drops the tombstones and queues every other record for upload. */
  resetSyncState(): void;
}

function createState<Data>(records: Iterable<StoredRecord<Data>>): CollectionState<Data> {
  const recordsById = new Map([...records].map((record) => [record.id, record]));
  const items = [...recordsById.values()]
    .sort((left, right) => (left.id < right.id ? 1 : -1))
    .flatMap((record) => (record.data === null ? [] : [record.data]));
  return { records: recordsById, items };
}

export function createCollection<Data>(
  storage: Storage,
  type: string,
  dataSchema: z.ZodType<Data>,
): Collection<Data> {
  const recordSchema = createRecordSchema(dataSchema);
  const store = createStore(() => createState<Data>([]));
  const getKey = (id: string): string => `${type}/${id}`;
  const getRecords = (): StoredRecord<Data>[] => [...store.getState().records.values()];

  function putRecords(records: readonly StoredRecord<Data>[]): void {
    if (records.length === 0) return;
    storage.write(records.map((record) => [getKey(record.id), record]));
    store.setState(createState([...getRecords(), ...records]));
  }

  function editRecord(id: string, data: Data | null, editTimeMs: number = Date.now()): void {
    const previous = store.getState().records.get(id);
    if (dequal(previous?.data, data)) return;
    putRecords([createEditedRecord(id, data, previous, editTimeMs)]);
  }

  function purge(ids: string[]): void {
    storage.remove(ids.map(getKey));
    store.setState(createState(getRecords().filter((record) => !ids.includes(record.id))));
  }

  return {
    ...store,
    putRecords,
    purge,
    selectKeys: (storageKeys) =>
      storageKeys
        .filter((key) => key.startsWith(getKey('')))
        .sort()
        .reverse(),
    async load(keys) {
      if (keys.length === 0) return;
      const loadedRecords: StoredRecord<Data>[] = [];
      for (let index = 0; index < keys.length; index += LOAD_BATCH_SIZE) {
        if (index > 0) await waitForTimeout(0);
        const batchKeys = keys.slice(index, index + LOAD_BATCH_SIZE);
        loadedRecords.push(...(await storage.read(batchKeys, recordSchema)));
      }
      // A record that was edited during the load wins over its stored version.
      store.setState(createState([...loadedRecords, ...getRecords()]));
    },
    find: (id) => store.getState().records.get(id)?.data ?? undefined,
    // Parsing first means that nothing is stored which a later launch could not read.
    save: (id, data, editTimeMs) => editRecord(id, dataSchema.parse(data), editTimeMs),
    remove: (id, editTimeMs) => editRecord(id, null, editTimeMs),
    resetSyncState() {
      purge(getRecords().flatMap((record) => (record.deleted ? [record.id] : [])));
      putRecords(getRecords().map((record) => ({ ...record, synced: false, syncError: null })));
    },
  };
}
