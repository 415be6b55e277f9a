import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MS_PER_SECOND } from '@/domain/dates';

import type { NotificationPermission, Notifier } from './notifier';

const REST_CHANNEL_ID = 'rest';

/** The system keeps one scheduled notification per identifier. */
const REST_NOTIFICATION_ID = 'rest-over';

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REST_CHANNEL_ID, {
    name: 'Rest alerts',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

export function createLocalNotifier(): Notifier {
  // In the foreground the app shows the timer itself, so only the sound is needed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: true,
      shouldShowBanner: false,
      shouldShowList: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      // Android 13 and later show the prompt only once a channel exists.
      await createAndroidChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async scheduleAt(time, text) {
      await createAndroidChannel();
      return Notifications.scheduleNotificationAsync({
        identifier: REST_NOTIFICATION_ID,
        content: { title: 'Rest is over', body: text, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          // iOS truncates to whole seconds, which would fire early.
          date: Math.ceil(time.getTime() / MS_PER_SECOND) * MS_PER_SECOND,
          channelId: REST_CHANNEL_ID,
        },
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
  };
}
