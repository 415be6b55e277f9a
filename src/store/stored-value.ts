import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Storage } from './storage';

/** State that belongs to this phone: stored under one key, and never synced. */
export interface StoredValue<State> extends StoreApi<State> {
  load(): Promise<void>;
  update(changes: Partial<State>): void;
}

export function createStoredValue<State extends object>(
  storage: Storage,
  key: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
): StoredValue<State> {
  const store = createStore<State>(() => initialState);
  return {
    ...store,
    async load() {
      const [state] = await storage.read([key], schema);
      if (state) store.setState(state);
    },
    update(changes) {
      store.setState(changes);
      storage.write([[key, store.getState()]]);
    },
  };
}
