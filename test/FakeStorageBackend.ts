import type { StorageBackend } from '@/store/storage';

/** One phone's AsyncStorage. */
export class FakeStorageBackend implements StorageBackend {
  failsWrites = false;
  writtenLength = 0;
  /** The contents after each single key was written or removed: every state a kill could leave. */
  readonly snapshots: Map<string, string>[] = [];

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]);
  }

  async multiSet(pairs: readonly (readonly [string, string])[]) {
    if (this.failsWrites) throw new Error('The disk is full.');
    for (const [key, value] of pairs) {
      this.values.set(key, value);
      this.writtenLength += value.length;
      this.snapshots.push(new Map(this.values));
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.values.delete(key);
      this.snapshots.push(new Map(this.values));
    }
  }
}
