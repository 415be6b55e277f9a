import type { ReactElement } from 'react';

import { AddExercisesPicker } from '@/components/exercises/exercise-picker';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { addSessionEntries } from '@/domain/logging/queue-editing';
import { getPendingSteps, getCompletedSteps } from '@/domain/logging/steps';
import type { CurrentSession } from '@/domain/session';
import { formatStepCount } from '@/domain/text/workout-text';
import { useStores } from '@/store/stores-context';

import { EntrySheets } from './entry-sheets';
import { QueueSheet } from './queue/queue-sheet';
import { SessionFitSheet } from './session-fit-sheet';
import type { OpenSheet, SessionSheet } from './session-sheet';
import { useSessionActions } from './use-session-actions';

interface SessionSheetsProps {
  session: CurrentSession;
  sheet: SessionSheet;
  onOpenSheet: OpenSheet;
  onOpenEntry: (entryId: string | null) => void;
  onClose: () => void;
}

export function SessionSheets({ sheet, onOpenEntry, ...props }: SessionSheetsProps): ReactElement {
  const { session, onOpenSheet, onClose } = props;
  const { currentSession } = useStores();
  const { updateSession } = useSessionActions();
  const completedSteps = getCompletedSteps(session);

  switch (sheet.name) {
    case 'queue':
      return <QueueSheet {...props} onOpenEntry={onOpenEntry} />;
    case 'fit':
      return <SessionFitSheet session={session} onClose={onClose} />;
    case 'add':
      return (
        <AddExercisesPicker
          title="Add for today"
          onAdd={(entries) => {
            if (updateSession((current) => addSessionEntries(current, entries)))
              onOpenSheet({ name: 'queue' });
          }}
          onClose={onClose}
        />
      );
    case 'finish':
      return (
        <ConfirmSheet
          title={`Finish with ${formatStepCount(getPendingSteps(session))} left?`}
          message={`You keep the ${formatStepCount(completedSteps)} you logged.`}
          confirmLabel="Finish workout"
          cancelLabel="Keep going"
          onConfirm={currentSession.finish}
          onClose={onClose}
        />
      );
    case 'discard':
      return (
        <ConfirmSheet
          title={`Discard ${session.workoutName}?`}
          message={
            completedSteps.length > 0
              ? `The ${formatStepCount(completedSteps)} you logged will be deleted.`
              : "You haven't logged a set, so there is nothing to save."
          }
          confirmLabel="Discard workout"
          cancelLabel="Keep going"
          isDestructive
          onConfirm={currentSession.discard}
          onClose={onClose}
        />
      );
    default:
      return <EntrySheets {...props} sheet={sheet} />;
  }
}
