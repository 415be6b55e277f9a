import { type ApiSchemas, checkResponse, createApiClient, readResponse } from '@/api/client';
import { mapCollections } from '@/store/collections';
import type { Stores } from '@/store/create-stores';
import { waitUntilLoaded } from '@/store/load-stores';

import { clearAccount, createAuthorizedRequest } from './authorized-request';

export type AuthResult = ApiSchemas['AuthResult'];

/** True if this phone's log last synced with an account other than that of `result`. */
export function isOtherAccount(stores: Stores, result: AuthResult): boolean {
  const { accountUid } = stores.syncCursor.getState();
  return accountUid !== null && accountUid !== result.account.uid;
}

/** Assigns the log to `accountUid`, or to no account, and queues all of it for upload. */
async function reassignLog(stores: Stores, accountUid: string | null): Promise<void> {
  await waitUntilLoaded(stores);
  mapCollections(stores, (collection) => collection.resetSyncState());
  stores.syncCursor.update({ accountUid, since: null });
}

/** If `isOtherAccount`, the caller asks the user first: the log is added to the new account. */
export async function completeSignIn(stores: Stores, result: AuthResult): Promise<void> {
  if (isOtherAccount(stores, result)) await reassignLog(stores, result.account.uid);
  await stores.services.tokenStore.setToken(result.token);
  stores.auth.update({ account: result.account });
}

/** Extends the session, uploads the store's receipt and fetches the account's entitlement. */
export async function refreshAccount(stores: Stores): Promise<void> {
  const request = createAuthorizedRequest(stores);
  const result = await request((api) => readResponse(api.POST('/auth/refresh')));
  stores.auth.update({ account: result.account });
  await stores.services.tokenStore.setToken(result.token);

  const { receipt } = stores.purchase.getState();
  if (receipt === null) return;
  const body = { receipt };
  const account = await request((api) => readResponse(api.PUT('/account/entitlement', { body })));
  stores.auth.update({ account });
}

/** Does not wait for the network. A token that could not be revoked is deleted and expires. */
export function revokeToken(stores: Stores, token: string | null): void {
  const api = createApiClient(stores.services.apiTransport, token);
  api.POST('/auth/logout').catch(() => {});
}

export async function signOut(stores: Stores): Promise<void> {
  const token = await stores.services.tokenStore.getToken();
  await clearAccount(stores);
  revokeToken(stores, token);
}

export async function deleteAccount(stores: Stores): Promise<void> {
  const { apiTransport, tokenStore } = stores.services;
  // Not an `AuthorizedRequest`: a concurrent sync can get its 401 before this response arrives.
  const api = createApiClient(apiTransport, await tokenStore.getToken());
  await checkResponse(api.DELETE('/account'));
  await clearAccount(stores);
  await reassignLog(stores, null);
}
