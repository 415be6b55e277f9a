import { type ApiClient, createApiClient, hasStatus } from '@/api/client';
import type { Stores } from '@/store/create-stores';

export type AuthorizedRequest = <Data>(send: (api: ApiClient) => Promise<Data>) => Promise<Data>;

/** Forgets the account and its token. The log stays. */
export async function clearAccount(stores: Stores): Promise<void> {
  stores.auth.update({ account: null });
  await stores.services.tokenStore.deleteToken();
}

/**
 * Returns a function that sends requests as the account that is signed in now. It rejects once
 * another account or none is, so that one account's records never mix with another's.
 */
export function createAuthorizedRequest(stores: Stores): AuthorizedRequest {
  const { apiTransport, tokenStore } = stores.services;
  const uid = stores.auth.getState().account?.uid;

  function assertSameAccount(): void {
    if (!uid || stores.auth.getState().account?.uid !== uid) {
      throw new Error(`The account with uid=${uid} is no longer signed in.`);
    }
  }

  return async (send) => {
    const token = await tokenStore.getToken();
    assertSameAccount();
    try {
      const data = await send(createApiClient(apiTransport, token));
      assertSameAccount();
      return data;
    } catch (error) {
      assertSameAccount();
      if (hasStatus(error, 401)) {
        stores.messages.showNotice('You were signed out. Your log is still on this phone.');
        await clearAccount(stores);
      }
      throw error;
    }
  };
}
