import { type ReactElement, useState } from 'react';

import type { Schedule } from '@/domain/logging/steps';
import { type FitInput, fitSchedule, shouldOfferFit } from '@/domain/pacing/fit';
import { listFitChanges } from '@/domain/pacing/fit-changes';

import { TargetPanel } from './target-panel';
import { ValueBadge } from '../base/badge';
import { Button } from '../base/button';
import { Caption } from '../base/text';
import { TextButton } from '../base/text-button';
import { ListCard } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { Footer, ScrollContent } from '../layout/screen';
import { Sheet, SheetHeader } from '../sheets/sheet';

interface FitSheetProps {
  input: FitInput;
  initialTargetMinutes: number;
  targetCaption: string;
  applyLabel: string;
  onApply: (schedule: Schedule, targetMinutes: number) => void;
  onClose: () => void;
}

/** Previews the cuts that bring a workout or a session within its target. */
export function FitSheet({
  input,
  initialTargetMinutes,
  targetCaption,
  applyLabel,
  onApply,
  onClose,
}: FitSheetProps): ReactElement {
  const [targetMinutes, setTargetMinutes] = useState(initialTargetMinutes);
  const currentMinutes = Math.round(input.getMinutes(input.schedule));
  const isTooLong = shouldOfferFit(currentMinutes, targetMinutes);
  const fitted = isTooLong ? fitSchedule(input, targetMinutes) : input.schedule;
  const fittedMinutes = Math.round(input.getMinutes(fitted));
  const changes = listFitChanges(input, fitted);

  return (
    // A fixed height keeps the stepper under the thumb while the list of changes grows.
    <Sheet label="Fit to target" height={560} onClose={onClose}>
      <SheetHeader title={`Fit to ${targetMinutes} min`} />
      <ScrollContent>
        <TargetPanel
          label={changes.length > 0 ? `Was ${currentMinutes} min` : 'Estimated'}
          minutes={fittedMinutes}
          targetMinutes={targetMinutes}
          targetCaption={targetCaption}
          onTargetChange={setTargetMinutes}
        />
        {isTooLong && fittedMinutes > targetMinutes && (
          <Caption color="accent">{`${fittedMinutes} min is as close as it gets, ${fittedMinutes - targetMinutes} over.`}</Caption>
        )}
        <ListCard>
          {!isTooLong && (
            <ListRow
              icon="checkmark-circle"
              iconColor="success"
              title="Nothing to cut"
              subtitle="Short on time? Lower the target."
            />
          )}
          {changes.map(({ title, detail, savedMinutes }, index) => (
            <ListRow
              key={index}
              title={title}
              subtitle={detail}
              trailing={<ValueBadge text={savedMinutes > 0 ? `−${savedMinutes} min` : '< 1 min'} />}
            />
          ))}
        </ListCard>
      </ScrollContent>
      <Footer>
        <Button label={applyLabel} onPress={() => onApply(fitted, targetMinutes)} />
        {changes.length > 0 && targetMinutes !== initialTargetMinutes && (
          <TextButton
            label="Only change the target"
            onPress={() => onApply(input.schedule, targetMinutes)}
          />
        )}
      </Footer>
    </Sheet>
  );
}
