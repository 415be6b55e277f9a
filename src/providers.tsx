import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Stores } from '@/store/create-stores';
import { loadStores } from '@/store/load-stores';
import { StoresContext } from '@/store/stores-context';

interface ProvidersProps {
  stores: Stores;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  // A mutation follows a tap, so it fails at once when offline instead of waiting.
  return new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });
}

export function Providers({ stores, children }: ProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => void loadStores(stores), [stores]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StoresContext value={stores}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </StoresContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
