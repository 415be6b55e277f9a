import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type ApiClient, createApiClient } from '@/api/client';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useUnitParam } from '@/components/use-unit-param';
import { useIsOnboarded } from '@/store/selectors';
import { completeOnboarding } from '@/store/split-actions';
import { useStores } from '@/store/stores-context';
import { type AuthResult, completeSignIn, isOtherAccount, revokeToken } from '@/sync/account';

interface SignIn {
  /** A client without a token. */
  api: ApiClient;
  /** Signs in with `result`, asking first if the log belongs to another account. */
  acceptResult: (result: AuthResult) => Promise<void>;
  /** For the caller to render. */
  otherAccountPrompt: ReactElement | null;
}

export function useSignIn(): SignIn {
  const stores = useStores();
  const isOnboarded = useIsOnboarded();
  const unit = useUnitParam();
  const [unconfirmedResult, setUnconfirmedResult] = useState<AuthResult | null>(null);

  async function signIn(result: AuthResult): Promise<void> {
    await completeSignIn(stores, result);
    if (isOnboarded) return;
    // Only a premium account has a plan to download.
    if (!result.account.entitlement.premium)
      return router.replace(`/onboarding/split?unit=${unit}`);
    completeOnboarding(stores, unit, null);
    router.replace('/');
  }

  return {
    api: createApiClient(stores.services.apiTransport, null),
    async acceptResult(result) {
      if (isOtherAccount(stores, result)) setUnconfirmedResult(result);
      else await signIn(result);
    },
    otherAccountPrompt: unconfirmedResult && (
      <ConfirmSheet
        title="This log is from another account"
        message={`Signing in adds this phone's plan and workouts to ${unconfirmedResult.account.email}.`}
        confirmLabel="Add this log"
        onConfirm={() => signIn(unconfirmedResult)}
        onClose={() => {
          revokeToken(stores, unconfirmedResult.token);
          setUnconfirmedResult(null);
        }}
      />
    ),
  };
}
