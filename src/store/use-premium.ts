import { useStore } from 'zustand';

import { type Entitlement, isEntitlementActive } from '@/domain/entitlement';

import { useAccount } from './selectors';
import { useStores } from './stores-context';
import { useClock } from './use-clock';

export interface PremiumState {
  isPremium: boolean;
  /** The active entitlement or, without one, the one that lapsed. */
  entitlement: Entitlement | undefined;
}

/** The user is premium while the store's or the account's entitlement is active. */
export function usePremium(): PremiumState {
  const purchase = useStore(useStores().purchase);
  const account = useAccount();
  const entitlements = account ? [purchase, account.entitlement] : [purchase];
  const activeIndex = useClock((nowMs) =>
    entitlements.findIndex((entitlement) => isEntitlementActive(entitlement, nowMs)),
  );
  return {
    isPremium: activeIndex !== -1,
    entitlement: entitlements[activeIndex] ?? entitlements.find(({ plan }) => plan !== null),
  };
}
