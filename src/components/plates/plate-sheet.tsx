import { type ReactElement, useState } from 'react';

import { formatWeight } from '@/domain/text/quantities';
import { useBodyStats } from '@/store/selectors';

import { PlateCalculator } from './plate-calculator';
import { Button } from '../base/button';
import { Footer, ScrollContent } from '../layout/screen';
import { Sheet, SheetHeader } from '../sheets/sheet';

interface PlateSheetProps {
  initialKg: number;
  /** Adds a button that hands the calculator's weight back. */
  onApply?: (weightKg: number) => void;
  onClose: () => void;
}

export function PlateSheet({ initialKg, onApply, onClose }: PlateSheetProps): ReactElement {
  const { unit } = useBodyStats();
  const [weightKg, setWeightKg] = useState(initialKg);
  return (
    <Sheet label="Plates" onClose={onClose}>
      <SheetHeader title="Plates" />
      <ScrollContent>
        <PlateCalculator weightKg={weightKg} onChange={setWeightKg} />
      </ScrollContent>
      {onApply && (
        <Footer>
          <Button label={`Use ${formatWeight(weightKg, unit)}`} onPress={() => onApply(weightKg)} />
        </Footer>
      )}
    </Sheet>
  );
}
