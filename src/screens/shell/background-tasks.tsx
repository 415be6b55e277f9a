import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useCountdownHaptic } from '@/components/use-countdown-haptic';
import { subscribeRestNotifications } from '@/store/rest-notifications';
import { useStores } from '@/store/stores-context';
import { subscribeQueryEnvironment } from '@/sync/query-environment';
import { useBackgroundSync } from '@/sync/use-sync';

/** What runs whichever screen is open. A component of its own, so that it re-renders no screen. */
export function BackgroundTasks(): null {
  const stores = useStores();
  useEffect(() => subscribeRestNotifications(stores), [stores]);
  useEffect(() => stores.services.billing.onEntitlementChange(stores.purchase.update), [stores]);
  useEffect(() => subscribeQueryEnvironment(), []);
  useCountdownHaptic(useStore(stores.currentSession, ({ session }) => session?.rest ?? null));
  useBackgroundSync();
  return null;
}
