import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ErrorText } from '@/components/base/error-text';
import { LargeValue } from '@/components/base/large-value';
import { PillButton } from '@/components/base/pill-button';
import { TextButton } from '@/components/base/text-button';
import { Keypad } from '@/components/keypad/keypad';
import { Row } from '@/components/layout/row';
import { Footer } from '@/components/layout/screen';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import type { BodyWeight } from '@/domain/body';
import { createWeighInSchema, getBodyWeightRange } from '@/domain/body-weight';
import { formatRelativeDate } from '@/domain/dates';
import { formatWeight } from '@/domain/text/quantities';
import { convertFromKg, keepStoredWeight } from '@/domain/weights/units';
import { useBodyStats, useBodyWeights } from '@/store/selectors';
import { useStores } from '@/store/stores-context';
import { useToday } from '@/store/use-clock';

import { CalendarSheet } from './calendar-sheet';

interface WeighInSheetProps {
  /** The entry to edit. Without one, the sheet adds an entry. */
  entry?: BodyWeight;
  onClose: () => void;
}

export function WeighInSheet({ entry, onClose }: WeighInSheetProps): ReactElement {
  const { bodyWeights, messages } = useStores();
  const { unit } = useBodyStats();
  const today = useToday();
  const [newestEntry] = useBodyWeights();
  const prefill = entry ?? newestEntry;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      date: entry?.date ?? today,
      weightText: prefill ? String(convertFromKg(prefill.weightKg, unit)) : '',
    },
    resolver: zodResolver(createWeighInSchema(unit, today)),
  });
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const { value: text, onChange: setText } = useController({ control, name: 'weightText' }).field;
  const [isReplacing, setIsReplacing] = useState(true);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [conflict, setConflict] = useState<{ existing: BodyWeight; weighIn: BodyWeight } | null>(
    null,
  );
  const title = entry ? 'Edit weigh-in' : 'Log weight';

  function saveWeighIn(weighIn: BodyWeight): void {
    const weightKg = keepStoredWeight(weighIn.weightKg, entry?.weightKg ?? null, unit);
    bodyWeights.save(weighIn.date, { date: weighIn.date, weightKg });
    if (entry && entry.date !== weighIn.date) bodyWeights.remove(entry.date);
    onClose();
  }

  function submitWeighIn(weighIn: BodyWeight): void {
    const existing = weighIn.date === entry?.date ? undefined : bodyWeights.find(weighIn.date);
    if (existing) setConflict({ existing, weighIn });
    else saveWeighIn(weighIn);
  }

  function deleteEntry(deletedEntry: BodyWeight): void {
    bodyWeights.remove(deletedEntry.date);
    messages.showToast('Weigh-in deleted', () => bodyWeights.save(deletedEntry.date, deletedEntry));
    onClose();
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} />
      <Footer>
        <Row isSpread gap={0}>
          <LargeValue value={text || '–'} unitLabel={unit} />
          <PillButton
            label={formatRelativeDate(date, today)}
            aria-label={`Date, ${formatRelativeDate(date, today)}`}
            trailingIcon="calendar-outline"
            isSmall
            onPress={() => setIsPickingDate(true)}
          />
        </Row>
        <ErrorText message={(formState.errors.weightText ?? formState.errors.date)?.message} />
        <Keypad
          input={{ text, isReplacing }}
          range={getBodyWeightRange(unit)}
          onChange={(input) => {
            setText(input.text);
            setIsReplacing(input.isReplacing);
          }}
          onConfirm={handleSubmit(submitWeighIn)}
        />
        {entry && (
          <TextButton label="Delete weigh-in" color="danger" onPress={() => deleteEntry(entry)} />
        )}
      </Footer>

      {isPickingDate && (
        <CalendarSheet
          selectedDate={date}
          onSelect={setDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
      {conflict && (
        <ConfirmSheet
          title={`Replace ${formatWeight(conflict.existing.weightKg, unit)}?`}
          message={`${formatRelativeDate(date, today)} already has a weigh-in.`}
          confirmLabel={`Replace with ${formatWeight(conflict.weighIn.weightKg, unit)}`}
          onConfirm={() => saveWeighIn(conflict.weighIn)}
          onClose={() => setConflict(null)}
        />
      )}
    </Sheet>
  );
}
