import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';

import type { Services } from '@/services/services';
import { createStores } from '@/store/create-stores';

import { Providers } from './providers';

const routes = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  return (
    <Providers stores={stores}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
