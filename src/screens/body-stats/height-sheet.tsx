import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/button';
import { Stepper } from '@/components/base/stepper';
import { NumberSheet } from '@/components/keypad/number-sheet';
import { ListCard } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { Footer, ScrollContent } from '@/components/layout/screen';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import { MAX_HEIGHT_CM, MIN_HEIGHT_CM } from '@/domain/body';
import { CM_PER_INCH, convertToInches, INCHES_PER_FOOT } from '@/domain/height';
import { createIntegerRange } from '@/domain/number-input';
import { useBodyStats } from '@/store/selectors';

const CM_RANGE = createIntegerRange(MIN_HEIGHT_CM, MAX_HEIGHT_CM, 1, 'cm');
const FEET_RANGE = createIntegerRange(2, 8, 1, '');
const INCHES_RANGE = createIntegerRange(0, INCHES_PER_FOOT - 1, 1, '');
const INITIAL_HEIGHT_CM = 175;

interface HeightSheetProps {
  onSubmit: (heightCm: number) => void;
  onClose: () => void;
}

function FeetAndInchesSheet({ onSubmit, onClose }: HeightSheetProps): ReactElement {
  const initialInches = convertToInches(useBodyStats().heightCm ?? INITIAL_HEIGHT_CM);
  const [feet, setFeet] = useState(Math.floor(initialInches / INCHES_PER_FOOT));
  const [inches, setInches] = useState(initialInches % INCHES_PER_FOOT);

  function saveHeight(): void {
    const heightCm = (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
    onSubmit(Math.min(Math.max(heightCm, MIN_HEIGHT_CM), MAX_HEIGHT_CM));
    onClose();
  }

  return (
    <Sheet label="Height" onClose={onClose}>
      <SheetHeader title="Height" />
      <ScrollContent>
        <ListCard>
          <ListRow
            title="Feet"
            trailing={<Stepper label="feet" value={feet} range={FEET_RANGE} onChange={setFeet} />}
          />
          <ListRow
            title="Inches"
            trailing={
              <Stepper label="inches" value={inches} range={INCHES_RANGE} onChange={setInches} />
            }
          />
        </ListCard>
      </ScrollContent>
      <Footer>
        <Button label="Save" onPress={saveHeight} />
      </Footer>
    </Sheet>
  );
}

export function HeightSheet(props: HeightSheetProps): ReactElement {
  const { heightCm, unit } = useBodyStats();
  if (unit === 'lb') return <FeetAndInchesSheet {...props} />;
  return (
    <NumberSheet
      title="Height"
      hint="Without shoes"
      value={heightCm && Math.round(heightCm)}
      range={CM_RANGE}
      {...props}
    />
  );
}
