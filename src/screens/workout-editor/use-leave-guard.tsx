import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardChangesSheet } from '@/components/sheets/discard-changes-sheet';

interface LeaveGuard {
  allowLeaving: () => void;
  /** For the caller to render. */
  leavePrompt: ReactElement | null;
}

/** Asks before the screen is left by a button, the back gesture or Android's back button. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeaving() {
      isAllowedRef.current = true;
    },
    leavePrompt: blockedAction && (
      <DiscardChangesSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
