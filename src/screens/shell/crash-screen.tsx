import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { MessageScreen } from '@/components/layout/message-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void hideAsync(), []);
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Every set you logged is still on this phone."
      actionLabel="Try again"
      onAction={retry}
    />
  );
}
