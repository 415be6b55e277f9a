import type { ReactElement } from 'react';

import { Stepper } from '@/components/base/stepper';
import { ListCard } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { SwitchRow } from '@/components/layout/switch-row';
import { sumBy } from '@/domain/lists';
import { REST_RANGE } from '@/domain/number-input';
import { formatCount } from '@/domain/text/quantities';
import type { Workout } from '@/domain/workout';

import type { WorkoutDraft } from './use-workout-form';

export function WorkoutSettings({
  draft: { workout, updateWorkout },
}: {
  draft: WorkoutDraft;
}): ReactElement {
  const warmupSetCount = sumBy(workout.entries, (entry) => entry.warmupSets);

  function updateSettings(changes: Partial<Workout>): void {
    updateWorkout((current) => ({ ...current, ...changes }));
  }

  return (
    <ListCard>
      <SwitchRow
        title="Warmup"
        subtitle={
          warmupSetCount > 0
            ? `${formatCount(warmupSetCount, 'set')} at half weight`
            : 'Tap an exercise to add warmup sets'
        }
        value={workout.warmupOn}
        onChange={(warmupOn) => updateSettings({ warmupOn })}
      />
      <SwitchRow
        title="Rest timer"
        value={workout.restOn}
        onChange={(restOn) => updateSettings({ restOn })}
      />
      <ListRow
        title="Default rest"
        trailing={
          <Stepper
            label="default rest"
            value={workout.restSeconds}
            range={REST_RANGE}
            onChange={(restSeconds) => updateSettings({ restSeconds })}
          />
        }
      />
    </ListCard>
  );
}
