import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { createIntegerRange } from '@/domain/number-input';
import { MAX_TARGET_MINUTES, MIN_TARGET_MINUTES } from '@/domain/workout';

import { Stepper } from '../base/stepper';
import { Caption, Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { NumberSheet } from '../keypad/number-sheet';
import { DisplayLabel, DisplayPanel } from '../layout/display-panel';
import { Fill, Row } from '../layout/row';

const TARGET_RANGE = createIntegerRange(MIN_TARGET_MINUTES, MAX_TARGET_MINUTES, 5, 'minutes');

interface TargetPanelProps {
  label: string;
  minutes: number;
  targetMinutes: number;
  targetCaption: string;
  onTargetChange: (targetMinutes: number) => void;
  children?: ReactNode;
}

/** A length in minutes beside its adjustable target. */
export function TargetPanel({
  label,
  minutes,
  targetMinutes,
  targetCaption,
  onTargetChange,
  children,
}: TargetPanelProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <DisplayPanel>
      <Row gap={spacing.sm}>
        <Fill accessible aria-label={`${label}: ${minutes} minutes`}>
          <DisplayLabel>{label}</DisplayLabel>
          <Row gap={spacing.xs} style={styles.length}>
            <Text variant="displayHeading" color="accent">
              {minutes}
            </Text>
            <Text variant="displayLabel" color="accent">
              min
            </Text>
          </Row>
        </Fill>
        <Stepper
          label="target"
          value={targetMinutes}
          range={TARGET_RANGE}
          onChange={onTargetChange}
        >
          <Touchable
            aria-label={`Target, ${targetMinutes} minutes`}
            style={styles.target}
            onPress={() => setIsTyping(true)}
          >
            <Text variant="heading">{targetMinutes}</Text>
            <Caption>{targetCaption}</Caption>
          </Touchable>
        </Stepper>
      </Row>
      {children}
      {isTyping && (
        <NumberSheet
          title="Target length"
          hint="How long you want to be in the gym"
          value={targetMinutes}
          range={TARGET_RANGE}
          onSubmit={onTargetChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </DisplayPanel>
  );
}

const styles = StyleSheet.create({
  length: { alignItems: 'baseline' },
  target: { minWidth: sizes.touchTarget, alignItems: 'center' },
});
