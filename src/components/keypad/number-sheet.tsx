import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type NumberRange, parseNumber } from '@/domain/number-input';

import { createKeypadInput, Keypad } from './keypad';
import { ErrorText } from '../base/error-text';
import { LargeValue } from '../base/large-value';
import { Caption } from '../base/text';
import { Footer } from '../layout/screen';
import { Sheet, SheetHeader } from '../sheets/sheet';

interface NumberSheetProps {
  title: string;
  hint: string;
  value: number | null;
  range: NumberRange;
  onSubmit: (value: number) => void;
  onClose: () => void;
}

export function NumberSheet({
  title,
  hint,
  value,
  range,
  onSubmit,
  onClose,
}: NumberSheetProps): ReactElement {
  const [input, setInput] = useState(createKeypadInput(value));
  const [error, setError] = useState<string | null>(null);

  function confirmInput(): void {
    const parsed = parseNumber(input.text, range);
    if (parsed.error !== null) return setError(parsed.error);
    onSubmit(parsed.value);
    onClose();
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} />
      <Footer>
        <View>
          <LargeValue value={input.text || '–'} unitLabel={range.unitLabel} />
          {error ? <ErrorText message={error} /> : <Caption>{hint}</Caption>}
        </View>
        <Keypad
          input={input}
          range={range}
          onChange={(nextInput) => {
            setInput(nextInput);
            setError(null);
          }}
          onConfirm={confirmInput}
        />
      </Footer>
    </Sheet>
  );
}
