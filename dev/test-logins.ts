import { createApiClient, readResponse } from '@/api/client';
import type { Stores } from '@/store/create-stores';
import { completeSignIn } from '@/sync/account';

/** The accounts that `npm run dev` creates. */
export const TEST_EMAILS = ['free@ironweek.test', 'premium@ironweek.test'];

const TEST_PASSWORD = 'ironweek-dev-1';

export async function signInWithTestLogin(stores: Stores, email: string): Promise<void> {
  const api = createApiClient(stores.services.apiTransport, null);
  const body = { email, password: TEST_PASSWORD };
  await completeSignIn(stores, await readResponse(api.POST('/auth/login', { body })));
  await stores.storage.waitForWrites();
}
