import type { ReactElement, ReactNode } from 'react';

import { Sheet } from './sheet';
import { Button } from '../base/button';
import { Text } from '../base/text';
import { TextButton } from '../base/text-button';
import { Footer, ScrollContent } from '../layout/screen';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown between the two buttons: a second choice, or an error. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet label={title} onClose={onClose}>
      <ScrollContent>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </ScrollContent>
      <Footer>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        {children}
        <TextButton label={cancelLabel} onPress={onClose} />
      </Footer>
    </Sheet>
  );
}
