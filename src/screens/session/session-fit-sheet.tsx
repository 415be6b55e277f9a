import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { FitSheet } from '@/components/workouts/fit-sheet';
import { createSessionFitInput } from '@/domain/pacing/fit-inputs';
import type { CurrentSession } from '@/domain/session';
import { useDurationMultiplier } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

interface SessionFitSheetProps {
  session: CurrentSession;
  onClose: () => void;
}

export function SessionFitSheet({ session, onClose }: SessionFitSheetProps): ReactElement {
  const { currentSession } = useStores();
  const plan = useStore(currentSession, (state) => state.plan);
  const multiplier = useDurationMultiplier();
  // Fixed at opening, so that what is applied is what was previewed.
  const [nowMs] = useState(Date.now);
  return (
    <FitSheet
      input={createSessionFitInput(session, plan, multiplier, nowMs)}
      initialTargetMinutes={session.targetMinutes}
      targetCaption="today"
      applyLabel="Apply for today"
      onApply={({ entries, restSeconds }, targetMinutes) => {
        currentSession.update((current) => ({ ...current, entries, restSeconds, targetMinutes }));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
