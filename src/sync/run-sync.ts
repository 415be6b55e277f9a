import { hasStatus, readResponse } from '@/api/client';
import { formatCount } from '@/domain/text/quantities';
import { getWeek } from '@/store/collections';
import type { Stores } from '@/store/create-stores';
import { waitUntilLoaded } from '@/store/load-stores';
import { removeDisplacedSplitWorkouts, restoreScheduledSplitWorkouts } from '@/store/split-actions';

import { refreshAccount } from './account';
import { type AuthorizedRequest, createAuthorizedRequest } from './authorized-request';
import { markUploadedRecords, mergeDownloadedRecords } from './merge';
import { type ApiRecord, dispatchRecords, getQueuedRecords } from './record-mapper';

const MAX_BATCH_RECORD_COUNT = 200;

/** At most 3 bytes per UTF-16 code unit, so this stays below the server's limit of 2 MB. */
const MAX_BATCH_JSON_LENGTH = 600_000;

function mergePage(stores: Stores, pageRecords: ApiRecord[]): void {
  const previousWeek = getWeek(stores);
  const previousRecords = stores.workouts.getState().records;
  const records = pageRecords.map((record) => ({ ...record, syncError: null }));
  dispatchRecords(stores, records, mergeDownloadedRecords);

  restoreScheduledSplitWorkouts(stores, previousWeek);
  const unsyncedWorkouts = previousWeek.filter(
    (workout) => workout && !previousRecords.get(workout.id)?.synced,
  );
  removeDisplacedSplitWorkouts(stores, unsyncedWorkouts);
}

async function downloadRecords(stores: Stores, request: AuthorizedRequest): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const query = { since: stores.syncCursor.getState().since ?? undefined };
    const page = await request((api) => readResponse(api.GET('/sync', { params: { query } })));
    mergePage(stores, page.records);
    // Storage writes land in order, so the cursor is never ahead of the stored records.
    stores.syncCursor.update({ since: page.nextSince });
    hasMore = page.hasMore;
  }
}

function getNextBatch(stores: Stores): ApiRecord[] {
  const batch: ApiRecord[] = [];
  let jsonLength = 0;
  for (const record of getQueuedRecords(stores).slice(0, MAX_BATCH_RECORD_COUNT)) {
    jsonLength += JSON.stringify(record).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push(record);
  }
  return batch;
}

async function uploadRecords(stores: Stores, request: AuthorizedRequest): Promise<void> {
  for (let records = getNextBatch(stores); records.length > 0; records = getNextBatch(stores)) {
    const body = { records };
    const { results } = await request((api) => readResponse(api.PUT('/sync', { body })));
    const uploadedRecords = records.map((record, index) => ({
      ...record,
      syncError: results[index]?.reason ?? null,
    }));
    dispatchRecords(stores, uploadedRecords, markUploadedRecords);

    const rejectedCount = results.filter(({ status }) => status === 'rejected').length;
    if (rejectedCount > 0) {
      const items = formatCount(rejectedCount, 'item');
      stores.messages.showNotice(`${items} couldn't be backed up, but will stay on this phone.`);
    }
  }
}

async function exchangeRecords(stores: Stores, request: AuthorizedRequest): Promise<void> {
  await downloadRecords(stores, request);
  await uploadRecords(stores, request);
}

/** Downloads, then uploads. If it rejects, whatever was not confirmed stays queued. */
export async function runSync(stores: Stores): Promise<void> {
  await waitUntilLoaded(stores);
  const { account } = stores.auth.getState();
  if (!account) return;
  stores.syncCursor.update({ accountUid: account.uid });

  const request = createAuthorizedRequest(stores);
  try {
    await exchangeRecords(stores, request);
  } catch (error) {
    if (!hasStatus(error, 403)) throw error;
    // The account's plan has lapsed, or this phone's purchase has not reached the server yet.
    await refreshAccount(stores);
    await exchangeRecords(stores, request);
  }
}
