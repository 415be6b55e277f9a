import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getCompletedSteps } from '@/domain/logging/steps';
import type { CurrentSession } from '@/domain/session';
import { formatStepCount } from '@/domain/text/workout-text';
import type { Workout } from '@/domain/workout';
import { useStores } from '@/store/stores-context';

import { Button } from '../base/button';
import { ConfirmSheet } from '../sheets/confirm-sheet';

interface WorkoutStarter {
  startWorkout: (workout: Workout) => void;
  /** The resume-or-discard prompt, for the caller to render. */
  startPrompt: ReactElement | null;
}

export function useStartWorkout(): WorkoutStarter {
  const { currentSession, messages } = useStores();
  const [conflict, setConflict] = useState<{ session: CurrentSession; workout: Workout } | null>(
    null,
  );

  function openSession(): void {
    setConflict(null);
    router.navigate('/session');
  }

  function startWorkout(workout: Workout): void {
    const { session } = currentSession.getState();
    if (workout.entries.length === 0) {
      messages.showToast(`Add an exercise to ${workout.name} first.`);
    } else if (session) {
      setConflict({ session, workout });
    } else {
      currentSession.start(workout);
      openSession();
    }
  }

  const startPrompt = conflict && (
    <ConfirmSheet
      title={`${conflict.session.workoutName} is still going`}
      message={`You have logged ${formatStepCount(getCompletedSteps(conflict.session))}. Resume it, or discard it to start ${conflict.workout.name}.`}
      confirmLabel="Resume"
      onConfirm={openSession}
      onClose={() => setConflict(null)}
    >
      <Button
        label="Discard and start"
        variant="danger"
        onPress={() => {
          currentSession.discard();
          startWorkout(conflict.workout);
        }}
      />
    </ConfirmSheet>
  );
  return { startWorkout, startPrompt };
}
