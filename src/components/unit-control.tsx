import type { ReactElement } from 'react';

import type { WeightUnit } from '@/domain/body';

import { SegmentedControl } from './base/segmented-control';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
] as const;

interface UnitControlProps {
  value: WeightUnit;
  onChange: (unit: WeightUnit) => void;
}

export function UnitControl(props: UnitControlProps): ReactElement {
  return <SegmentedControl label="Unit" options={UNIT_OPTIONS} {...props} />;
}
