import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';
import { navigateBack } from './navigation';
import { Footer, Screen } from './screen';
import { Button } from '../base/button';
import type { IconName } from '../base/icon';

interface MessageScreenProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel?: string;
  onAction?: () => void;
}

/** A whole screen with one sentence and one action, which defaults to going back. */
export function MessageScreen({
  actionLabel = 'Go back',
  onAction = navigateBack,
  ...props
}: MessageScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState {...props} />
      <Footer>
        <Button label={actionLabel} onPress={onAction} />
      </Footer>
    </Screen>
  );
}
