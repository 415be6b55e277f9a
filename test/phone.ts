import { createStores } from '@/store/create-stores';
import { loadStores } from '@/store/load-stores';
import { createStorage } from '@/store/storage';
import { completeSignIn } from '@/sync/account';
import { FakeBilling } from '@dev/FakeBilling';
import { FakeNotifier } from '@dev/FakeNotifier';
import { FakeTokenStore } from '@dev/FakeTokenStore';

import { createTestId } from './builders';
import { FakeAdSlot } from './FakeAdSlot';
import { buildAuthResult, FakeApi } from './FakeApi';
import { FakeStorageBackend } from './FakeStorageBackend';

export const EMAIL = 'lifter@example.com';

/** The stores of one phone, on stand-ins of its own. */
export function createPhone({ values = new Map<string, string>(), api = new FakeApi() } = {}) {
  const backend = new FakeStorageBackend(new Map(values));
  const services = {
    adSlot: new FakeAdSlot(),
    apiTransport: api,
    billing: new FakeBilling(),
    fileSharer: { shareCsv: jest.fn() },
    googleSignIn: { requestIdToken: jest.fn() },
    notifier: new FakeNotifier(),
    tokenStore: new FakeTokenStore(createTestId()),
  };
  return { ...createStores(services, createStorage(backend)), services, backend };
}

export type Phone = ReturnType<typeof createPhone>;

export async function launchPhone(options?: Parameters<typeof createPhone>[0]) {
  const phone = createPhone(options);
  await loadStores(phone);
  return phone;
}

/** Lets the pending writes land, then launches anew from what is stored. */
export async function relaunchPhone(phone: Phone) {
  await phone.storage.waitForWrites();
  return launchPhone({ values: phone.backend.values });
}

export async function launchSignedInPhone(api: FakeApi) {
  const phone = await launchPhone({ api });
  await completeSignIn(phone, buildAuthResult(EMAIL));
  return phone;
}
