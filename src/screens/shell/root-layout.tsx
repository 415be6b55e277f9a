import Ionicons from '@expo/vector-icons/Ionicons';
import { Doto_900Black } from '@expo-google-fonts/doto/900Black';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { PortalProvider } from '@gorhom/portal';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { MessageScreen } from '@/components/layout/message-screen';
import { loadStores } from '@/store/load-stores';
import { useStores } from '@/store/stores-context';

import { BackgroundTasks } from './background-tasks';
import { RootStack } from './root-stack';
import { ToastHost } from './toast-host';

const FONTS = { Doto_900Black, Nunito_600SemiBold, Nunito_800ExtraBold, ...Ionicons.font };

const LOAD_ERROR_MESSAGES = {
  failed: "Your phone's storage didn't answer. Nothing was deleted.",
  newerFormat: 'It was saved by a newer version. Update Ironweek to open it.',
};

export function RootLayout(): ReactElement | null {
  const stores = useStores();
  // Both are a usable log, so going from one to the other re-renders nothing.
  const loadStatus = useStore(stores.loadStatus, (status) =>
    status === 'partial' ? 'complete' : status,
  );
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (loadStatus !== 'complete') {
    return (
      <MessageScreen
        icon="alert-circle-outline"
        title="Couldn't open your log"
        message={LOAD_ERROR_MESSAGES[loadStatus]}
        actionLabel="Try again"
        onAction={() => loadStores(stores)}
      />
    );
  }
  return (
    <>
      <StatusBar style="light" />
      <BackgroundTasks />
      <PortalProvider>
        <RootStack />
      </PortalProvider>
      <ToastHost />
    </>
  );
}
