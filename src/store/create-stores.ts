import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/services';

import { type Collections, createCollections } from './collections';
import { createCurrentSessionStore, type CurrentSessionStore } from './current-session-store';
import { createDeviceState, type DeviceState } from './device-state';
import { createMessageStore, type MessageStore } from './message-store';
import { createStorage, type Storage } from './storage';

/** `partial`: enough is loaded for the first frame, and older sessions are still loading. */
export type LoadStatus = 'loading' | 'partial' | 'complete' | 'failed' | 'newerFormat';

export interface Stores extends Collections, DeviceState {
  services: Services;
  storage: Storage;
  loadStatus: StoreApi<LoadStatus>;
  currentSession: CurrentSessionStore;
  messages: MessageStore;
  /** The ids of the open sheets and overlays, bottom first. */
  modalLayers: StoreApi<{ ids: string[] }>;
}

export function createStores(services: Services, storage: Storage = createStorage()): Stores {
  const collections = createCollections(storage);
  return {
    ...collections,
    ...createDeviceState(storage),
    services,
    storage,
    loadStatus: createStore<LoadStatus>(() => 'loading'),
    currentSession: createCurrentSessionStore(storage, collections),
    messages: createMessageStore(),
    modalLayers: createStore<{ ids: string[] }>(() => ({ ids: [] })),
  };
}
