import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '@/components/layout/message-screen';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      icon="compass-outline"
      title="Nothing here"
      message="That link doesn't lead anywhere in Ironweek."
      actionLabel="Go to Today"
      onAction={() => router.replace('/')}
    />
  );
}
