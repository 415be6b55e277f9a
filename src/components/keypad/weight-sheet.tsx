import type { ReactElement } from 'react';

import { MAX_WEIGHT_KG } from '@/domain/entry';
import { createWeightRange } from '@/domain/number-input';
import { getPlateIncrement } from '@/domain/weights/plates';
import { convertFromKg, convertToKg, keepStoredWeight } from '@/domain/weights/units';
import { useBodyStats } from '@/store/selectors';

import { NumberSheet } from './number-sheet';

interface WeightSheetProps {
  title: string;
  hint: string;
  weightKg: number | null;
  minKg?: number;
  maxKg?: number;
  /** In the user's unit. Defaults to the plate increment. */
  step?: number;
  onSubmit: (weightKg: number) => void;
  onClose: () => void;
}

/** Edits a weight in kilograms on a keypad in the user's unit. */
export function WeightSheet({
  weightKg,
  minKg = 0,
  maxKg = MAX_WEIGHT_KG,
  step,
  onSubmit,
  ...props
}: WeightSheetProps): ReactElement {
  const gym = useBodyStats();
  return (
    <NumberSheet
      value={weightKg === null ? null : convertFromKg(weightKg, gym.unit)}
      range={createWeightRange(minKg, maxKg, step ?? getPlateIncrement(gym), gym.unit)}
      onSubmit={(weight) =>
        onSubmit(keepStoredWeight(convertToKg(weight, gym.unit), weightKg, gym.unit))
      }
      {...props}
    />
  );
}
