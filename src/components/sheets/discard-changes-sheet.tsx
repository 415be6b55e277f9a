import type { ReactElement } from 'react';

import { ConfirmSheet } from './confirm-sheet';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({
  onDiscard,
  onClose,
}: DiscardChangesSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
