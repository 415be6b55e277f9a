import type { ReactElement } from 'react';

import { PillButton } from '@/components/base/pill-button';
import { SegmentedProgress } from '@/components/base/segmented-progress';
import { Text } from '@/components/base/text';
import { Row } from '@/components/layout/row';
import { TargetPanel } from '@/components/workouts/target-panel';
import { estimateWorkoutMinutes } from '@/domain/pacing/duration';
import { shouldOfferFit } from '@/domain/pacing/fit';
import { useDurationMultiplier } from '@/store/selectors';

import type { WorkoutDraft } from './use-workout-form';

interface EstimatePanelProps {
  draft: WorkoutDraft;
  onFit: () => void;
}

export function EstimatePanel({
  draft: { workout, updateWorkout },
  onFit,
}: EstimatePanelProps): ReactElement {
  const minutes = estimateWorkoutMinutes(workout, useDurationMultiplier());
  return (
    <TargetPanel
      label="Estimated"
      minutes={minutes}
      targetMinutes={workout.targetMinutes}
      targetCaption="target"
      onTargetChange={(targetMinutes) =>
        updateWorkout((current) => ({ ...current, targetMinutes }))
      }
    >
      <SegmentedProgress count={workout.targetMinutes} filledCount={minutes} />
      {shouldOfferFit(minutes, workout.targetMinutes) && (
        <Row isSpread>
          <Text
            variant="displayMedium"
            color="accent"
          >{`${minutes - workout.targetMinutes} min over`}</Text>
          <PillButton label="Fit to target" isSmall onPress={onFit} />
        </Row>
      )}
    </TargetPanel>
  );
}
