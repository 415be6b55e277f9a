import { type ReactElement, useEffect, useState } from 'react';
import { DevSettings, Platform } from 'react-native';

import { Fill } from '@/components/layout/row';
import { Root } from '@/root';
import { createStores } from '@/store/create-stores';

import { DevPanel } from './dev-panel';
import { createDevServices } from './dev-services';
import { loadScenario } from './scenarios';

const services = createDevServices();

// Lets the end-to-end tests and the browser console control the stand-ins.
Object.assign(globalThis, { devServices: services });

/** Reads a query parameter and removes it from the address, so that a reload does not repeat it. */
function consumeUrlParameter(name: string): string | null {
  if (Platform.OS !== 'web') return null;
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return value;
}

const initialScenario = consumeUrlParameter('scenario');
const opensPanel = consumeUrlParameter('dev') !== null;

async function prepareLaunch(): Promise<void> {
  if (initialScenario) await loadScenario(initialScenario, services);
  const { purchase } = createStores(services);
  await purchase.load();
  services.billing.loadReceipt(purchase.getState().receipt);
}

export function DevRoot(): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(opensPanel);

  useEffect(() => {
    if (Platform.OS !== 'web')
      DevSettings.addMenuItem('Ironweek dev panel', () => setIsPanelOpen(true));
    void prepareLaunch().then(() => setIsRunning(true));
  }, []);

  /** Unmounts the app, runs `changeStorage`, and launches the app again. */
  function relaunchAfter(changeStorage: () => Promise<void>): void {
    setIsPanelOpen(false);
    setIsRunning(false);
    void changeStorage().finally(() => setIsRunning(true));
  }

  return (
    // Expo Go replaces React Native's dev menu, so a three-finger touch opens the panel too.
    <Fill
      onTouchStart={({ nativeEvent }) => nativeEvent.touches.length === 3 && setIsPanelOpen(true)}
    >
      {isRunning && <Root services={services} />}
      {isPanelOpen && (
        <DevPanel
          services={services}
          relaunchAfter={relaunchAfter}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </Fill>
  );
}
