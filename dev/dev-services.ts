import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPlaceholderAdSlot } from '@/services/ad-slot';
import { createNetworkTransport } from '@/services/api-transport';
import { createFileSharer, type FileSharer } from '@/services/file-sharer';
import { createLocalNotifier } from '@/services/local-notifier';
import type { Services } from '@/services/services';
import { createSecureTokenStore } from '@/services/token-store';

import { FakeBilling } from './FakeBilling';
import { FakeNotifier } from './FakeNotifier';
import { FakeTokenStore } from './FakeTokenStore';

const SERVER_PORT = 8000;

export interface DevServices extends Services {
  billing: FakeBilling;
}

const browserDownloader: FileSharer = {
  async shareCsv(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};

/** The server runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${SERVER_PORT}`;
}

export function createDevServices(): DevServices {
  const isBrowser = Platform.OS === 'web';
  return {
    adSlot: createPlaceholderAdSlot(),
    apiTransport: createNetworkTransport(getApiUrl()),
    billing: new FakeBilling(),
    fileSharer: isBrowser ? browserDownloader : createFileSharer(),
    googleSignIn: { requestIdToken: async () => 'fake-google:google@ironweek.test' },
    notifier: isBrowser ? new FakeNotifier() : createLocalNotifier(),
    tokenStore: isBrowser ? new FakeTokenStore() : createSecureTokenStore(),
  };
}
