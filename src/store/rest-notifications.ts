import { getRemainingSeconds } from '@/domain/logging/rest';
import { describeComingSet } from '@/domain/text/next-line';
import { NEEDS_EXACT_ALARM_ACCESS } from '@/services/exact-alarms';

import { getBodyStats } from './collections';
import type { Stores } from './create-stores';

interface RestNotification {
  deadlineMs: number;
  text: string;
}

function getExpectedNotification(stores: Stores): RestNotification | null {
  const { session } = stores.currentSession.getState();
  if (!session?.rest || getRemainingSeconds(session.rest, Date.now()) === 0) return null;
  if (!stores.settings.getState().restAlertsOn) return null;
  const text = describeComingSet(session, getBodyStats(stores));
  return { deadlineMs: session.rest.deadlineMs, text };
}

/** Keeps one notification scheduled for the running rest. Returns a function that unsubscribes. */
export function subscribeRestNotifications(stores: Stores): () => void {
  const { notifier } = stores.services;
  let scheduled: (RestNotification & { id: string }) | null = null;
  let hasRequestedPermission = false;
  let lastUpdate = Promise.resolve();

  async function updateNotification(): Promise<void> {
    const expected = getExpectedNotification(stores);
    if (expected?.deadlineMs === scheduled?.deadlineMs && expected?.text === scheduled?.text)
      return;
    if (scheduled) await notifier.cancel(scheduled.id);
    scheduled = null;
    if (expected && (await notifier.getPermission()) === 'granted') {
      const id = await notifier.scheduleAt(new Date(expected.deadlineMs), expected.text);
      scheduled = { ...expected, id };
    }
  }

  async function requestPermissionAtFirstRest(): Promise<void> {
    if (hasRequestedPermission || !getExpectedNotification(stores)) return;
    hasRequestedPermission = true;
    if ((await notifier.getPermission()) !== 'undetermined') return;
    if ((await notifier.requestPermission()) === 'granted' && NEEDS_EXACT_ALARM_ACCESS) {
      stores.messages.showNotice('For alerts on time, allow alarms under Profile, Rest alerts.');
    }
  }

  /** Tasks run one at a time, so that a cancellation cannot overtake its scheduling. */
  function enqueueTask(runTask: () => Promise<void>): void {
    lastUpdate = lastUpdate.then(runTask).catch(() => {
      stores.messages.showToast("Couldn't set the rest alert. The timer still runs here.");
    });
  }

  function handleChange(): void {
    enqueueTask(requestPermissionAtFirstRest);
    enqueueTask(updateNotification);
  }

  // Takes over the notification of a rest that was running when the app was killed.
  enqueueTask(updateNotification);
  const unsubscribeSession = stores.currentSession.subscribe(handleChange);
  const unsubscribeSettings = stores.settings.subscribe(handleChange);
  return () => {
    unsubscribeSession();
    unsubscribeSettings();
  };
}
