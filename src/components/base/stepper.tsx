import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { type NumberRange, stepNumber } from '@/domain/number-input';
import { playHaptic } from '@/services/haptics';

import { IconButton } from './icon-button';
import { Text } from './text';
import { Row } from '../layout/row';

interface StepperProps {
  /** What is being changed, for screen readers: "default rest". */
  label: string;
  value: number;
  range: NumberRange;
  onChange: (value: number) => void;
  /** Replaces the plain value between the buttons. */
  children?: ReactElement;
}

export function Stepper({ label, value, range, onChange, children }: StepperProps): ReactElement {
  function stepValue(direction: 1 | -1): void {
    playHaptic('selection');
    onChange(stepNumber(value, direction, range));
  }
  return (
    <Row gap={spacing.xs}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        background="surfaceRaised"
        disabled={value <= range.min}
        onPress={() => stepValue(-1)}
      />
      <View style={styles.value}>
        {children ?? <Text variant="subheading">{`${value} ${range.unitLabel}`.trim()}</Text>}
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        background="surfaceRaised"
        disabled={value >= range.max}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32, alignItems: 'center', paddingHorizontal: 2 },
});
