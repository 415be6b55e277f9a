import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, typography } from '@/constants/theme';

import { Text } from './text';

interface LargeValueProps {
  value: string | number;
  unitLabel: string;
  color?: ColorName;
}

/** A large number followed by its small unit. */
export function LargeValue({ value, unitLabel, color = 'accent' }: LargeValueProps): ReactElement {
  return (
    <Text variant="titleLarge" color={color}>
      {value}
      <Text
        variant="subheading"
        color={color === 'text' ? 'textMuted' : color}
        style={styles.unit}
      >{` ${unitLabel}`}</Text>
    </Text>
  );
}

// On a phone, the line height of nested text applies to the whole line.
const styles = StyleSheet.create({ unit: { lineHeight: typography.titleLarge.lineHeight } });
