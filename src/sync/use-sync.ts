import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ApiError } from '@/api/client';
import { MS_PER_MINUTE } from '@/domain/dates';
import { mapCollections } from '@/store/collections';
import { useAccount } from '@/store/selectors';
import { useStores } from '@/store/stores-context';
import { usePremium } from '@/store/use-premium';

import { refreshAccount } from './account';
import { subscribeLiveUpdates } from './live-updates';
import { getQueuedRecords } from './record-mapper';
import { hasRejectedRecords } from './rejected-records';
import { runSync } from './run-sync';

const SYNC_QUERY_KEY = 'sync';
const MAX_RETRY_COUNT = 2;
const FAILED_REFETCH_INTERVAL_MS = MS_PER_MINUTE;
const ACCOUNT_STALE_TIME_MS = 5 * MS_PER_MINUTE;

/**
 * `refused`: the server does not accept this phone's purchase for the account.
 * `incomplete`: it has rejected at least one record.
 */
export type SyncStatus = 'off' | 'syncing' | 'synced' | 'offline' | 'refused' | 'incomplete';

function isRefusal(error: Error | null): boolean {
  return error instanceof ApiError && error.status < 500 && error.status !== 429;
}

function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && !isRefusal(error);
}

function useSyncQuery(): UseQueryResult<SyncStatus> {
  const stores = useStores();
  const uid = useAccount()?.uid;
  const { isPremium } = usePremium();
  return useQuery({
    queryKey: [SYNC_QUERY_KEY, uid],
    queryFn: () =>
      runSync(stores).then(() => (hasRejectedRecords(stores) ? 'incomplete' : 'synced')),
    enabled: uid !== undefined && isPremium,
    retry: shouldRetry,
    refetchOnMount: false,
    refetchInterval: ({ state }) => state.status === 'error' && FAILED_REFETCH_INTERVAL_MS,
  });
}

/** Runs one sync at a time. A running one may have missed the trigger, so another follows it. */
export async function requestSync(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [SYNC_QUERY_KEY], type: 'active' } as const;
  const joinOrStartSync = (): Promise<void> =>
    queryClient.refetchQueries(filters, { cancelRefetch: false });
  if (queryClient.isFetching(filters) > 0) await joinOrStartSync();
  await joinOrStartSync();
}

export function useSyncStatus(): SyncStatus {
  const { isEnabled, isPaused, isFetching, data, failureReason } = useSyncQuery();
  if (!isEnabled) return 'off';
  if (isRefusal(failureReason)) return 'refused';
  if (isPaused || failureReason) return 'offline';
  return isFetching || !data ? 'syncing' : data;
}

/** Syncs at launch, on foreground, on reconnect, after a change and on a live update. */
export function useBackgroundSync(): void {
  const stores = useStores();
  const queryClient = useQueryClient();
  const uid = useAccount()?.uid;
  const receipt = useStore(stores.purchase, (purchase) => purchase.receipt);
  const { isEnabled } = useSyncQuery();

  useQuery({
    queryKey: ['account', uid, receipt],
    queryFn: () => refreshAccount(stores).then(Date.now),
    enabled: uid !== undefined,
    retry: shouldRetry,
    staleTime: ACCOUNT_STALE_TIME_MS,
  });

  useEffect(() => {
    if (!isEnabled) return;
    function syncIfQueued(): void {
      if (getQueuedRecords(stores).length > 0) void requestSync(queryClient);
    }
    const subscriptions = [
      ...mapCollections(stores, (collection) => collection.subscribe(syncIfQueued)),
      subscribeLiveUpdates(stores.services, () => void requestSync(queryClient)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isEnabled, queryClient, stores]);
}
