import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Reports foreground and connectivity changes to react-query. Returns a function that stops. */
export function subscribeQueryEnvironment(): () => void {
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const networkSubscription = addNetworkStateListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  return () => {
    appStateSubscription.remove();
    networkSubscription.remove();
  };
}
