import { z } from 'zod';

import { formatCount } from '@/domain/text/quantities';

import type { Stores } from './create-stores';
import { waitForTimeout } from './wait-for-timeout';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

/** Enough for this week's progress, the duration multiplier and the top of History. */
const LAUNCH_SESSION_COUNT = 10;

/** Lets the first frame render before the older sessions are read. */
const BACKGROUND_LOAD_DELAY_MS = 300;

function reportUnreadableKeys({ storage, settings, messages }: Stores): void {
  const { unreadableKeys } = storage.status.getState();
  const newKeys = unreadableKeys.filter((key) => !settings.getState().reportedKeys.includes(key));
  if (newKeys.length === 0) return;
  const items = formatCount(newKeys.length, 'saved item');
  messages.showNotice(`${items} couldn't be read. Nothing was deleted, and the rest is here.`);
  settings.update({ reportedKeys: unreadableKeys });
}

async function loadRecords(stores: Stores): Promise<void> {
  const { workouts, weekPlanDays, customExercises, bodyStats, sessions, bodyWeights } = stores;
  const { settings, purchase, auth, syncCursor } = stores;
  const keys = await stores.storage.getKeys();
  const sessionKeys = sessions.selectKeys(keys);
  const olderSessionKeys = sessionKeys.slice(LAUNCH_SESSION_COUNT);

  await Promise.all([
    ...[settings, purchase, auth, syncCursor].map((value) => value.load()),
    ...[workouts, weekPlanDays, customExercises, bodyStats].map((collection) =>
      collection.load(collection.selectKeys(keys)),
    ),
    sessions.load(sessionKeys.slice(0, LAUNCH_SESSION_COUNT)),
  ]);
  await stores.currentSession.load(keys);
  stores.loadStatus.setState('partial');

  if (olderSessionKeys.length > 0) await waitForTimeout(BACKGROUND_LOAD_DELAY_MS);
  await bodyWeights.load(bodyWeights.selectKeys(keys));
  await sessions.load(olderSessionKeys);
}

/** Reads storage into `stores`, reporting progress and failure through `stores.loadStatus`. */
export async function loadStores(stores: Stores): Promise<void> {
  const { storage, loadStatus } = stores;
  loadStatus.setState('loading');
  try {
    const [storedVersion] = await storage.read([FORMAT_VERSION_KEY], z.number());
    if (storedVersion === undefined) {
      storage.write([[FORMAT_VERSION_KEY, FORMAT_VERSION]]);
    } else if (storedVersion > FORMAT_VERSION) {
      loadStatus.setState('newerFormat');
      return;
    }
    await loadRecords(stores);
    reportUnreadableKeys(stores);
    loadStatus.setState('complete');
  } catch {
    loadStatus.setState('failed');
  }
}

export function waitUntilLoaded({ loadStatus }: Stores): Promise<void> {
  return new Promise((resolve) => {
    if (loadStatus.getState() === 'complete') return resolve();
    const unsubscribe = loadStatus.subscribe((status) => {
      if (status !== 'complete') return;
      unsubscribe();
      resolve();
    });
  });
}
