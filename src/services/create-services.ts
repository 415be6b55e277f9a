import { Platform } from 'react-native';

import { createPlaceholderAdSlot } from './ad-slot';
import { createNetworkTransport } from './api-transport';
import { createUnavailableBilling } from './billing';
import { createFileSharer } from './file-sharer';
import { createGoogleSignIn } from './google-sign-in';
import { createLocalNotifier } from './local-notifier';
import type { Services } from './services';
import { createSecureTokenStore } from './token-store';

export function createServices(): Services {
  const googleClientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  return {
    adSlot: createPlaceholderAdSlot(),
    // Without a URL every request fails as if offline, and the app still works for a guest.
    apiTransport: createNetworkTransport(process.env.EXPO_PUBLIC_API_URL ?? ''),
    billing: createUnavailableBilling(),
    fileSharer: createFileSharer(),
    googleSignIn: googleClientId ? createGoogleSignIn(googleClientId) : null,
    notifier: createLocalNotifier(),
    tokenStore: createSecureTokenStore(),
  };
}
