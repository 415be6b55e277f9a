import { markSetCompleted } from '@/domain/logging/set-logging';
import type { SessionEntry } from '@/domain/session';
import { updateEntry } from '@/domain/update-entry';
import { playHaptic } from '@/services/haptics';
import type { SessionTransition } from '@/store/current-session-store';
import { useStores } from '@/store/stores-context';

interface SessionActions {
  /** Returns false, after telling the user, if `transition` exceeds a limit. */
  updateSession: (transition: SessionTransition) => boolean;
  updateSessionEntry: (entryId: string, update: (entry: SessionEntry) => SessionEntry) => void;
  completeSet: (setId: string) => void;
}

export function useSessionActions(): SessionActions {
  const { currentSession, messages } = useStores();

  function updateSession(transition: SessionTransition): boolean {
    return messages.runWithinLimits(() => currentSession.update(transition));
  }

  return {
    updateSession,
    updateSessionEntry: (entryId, update) =>
      updateSession((session) => updateEntry(session, entryId, update)),
    completeSet(setId) {
      playHaptic('setCompleted');
      updateSession((session) => markSetCompleted(session, setId, Date.now()));
    },
  };
}
