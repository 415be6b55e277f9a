import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { waitForTimeout } from './wait-for-timeout';

const WRITE_RETRY_DELAY_MS = 2000;

export type StorageBackend = Pick<
  typeof AsyncStorage,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

interface StorageStatus {
  hasWriteError: boolean;
  unreadableKeys: string[];
}

/**
 * JSON over AsyncStorage. Writes land in call order, and a failed one is retried before any later
 * one starts, so that a kill always leaves a prefix of the writes.
 */
export interface Storage {
  status: StoreApi<StorageStatus>;
  getKeys(): Promise<readonly string[]>;
  /** Returns the valid values. An invalid one is left in place and listed in `status`. */
  read<Value>(keys: readonly string[], schema: z.ZodType<Value>): Promise<Value[]>;
  write(valuesByKey: [key: string, value: unknown][]): void;
  remove(keys: string[]): void;
  waitForWrites(): Promise<void>;
}

export function createStorage(backend: StorageBackend = AsyncStorage): Storage {
  const status = createStore<StorageStatus>(() => ({ hasWriteError: false, unreadableKeys: [] }));
  let lastWrite = Promise.resolve();

  async function retryUntilWritten(performWrite: () => Promise<void>): Promise<void> {
    for (;;) {
      try {
        await performWrite();
        status.setState({ hasWriteError: false });
        return;
      } catch {
        status.setState({ hasWriteError: true });
        await waitForTimeout(WRITE_RETRY_DELAY_MS);
      }
    }
  }

  function reportUnreadable(key: string): [] {
    status.setState(({ unreadableKeys }) => ({ unreadableKeys: [...unreadableKeys, key] }));
    return [];
  }

  async function readSeparately(keys: readonly string[]): ReturnType<StorageBackend['multiGet']> {
    const pairs = [];
    // In sequence, because AsyncStorage merges concurrent reads into one batch.
    for (const key of keys) {
      pairs.push(...(await backend.multiGet([key]).catch(() => reportUnreadable(key))));
    }
    return pairs;
  }

  function enqueueWrite(performWrite: () => Promise<void>): void {
    lastWrite = lastWrite.then(() => retryUntilWritten(performWrite));
  }

  return {
    status,
    getKeys: () => backend.getAllKeys(),
    async read(keys, schema) {
      if (keys.length === 0) return [];
      // One row that Android cannot read fails its whole batch, so the batch is read again by key.
      const pairs = await backend.multiGet(keys).catch(() => readSeparately(keys));
      return pairs.flatMap(([key, json]) => {
        try {
          return json === null ? [] : [schema.parse(JSON.parse(json))];
        } catch {
          return reportUnreadable(key);
        }
      });
    },
    write(valuesByKey) {
      const pairs = valuesByKey.map(([key, value]): [string, string] => [
        key,
        JSON.stringify(value),
      ]);
      if (pairs.length > 0) enqueueWrite(() => backend.multiSet(pairs));
    },
    remove(keys) {
      if (keys.length > 0) enqueueWrite(() => backend.multiRemove(keys));
    },
    waitForWrites: () => lastWrite,
  };
}
