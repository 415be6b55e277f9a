import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/constants/theme';

import { Text } from './text';

/** A value at the end of a row, such as "3 × 8". */
export function ValueBadge({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.value}>
      <Text variant="bodyStrong" color="accent" style={styles.valueText}>
        {text}
      </Text>
    </View>
  );
}

interface TagProps {
  text: string;
  color?: ColorName;
  background?: ColorName;
}

export function Tag({
  text,
  color = 'accent',
  background = 'accentTrack',
}: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.display,
  },
  valueText: { fontSize: 15 },
  tag: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: radii.pill },
});
