import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';

interface RadioMarkProps {
  isSelected: boolean;
  /** Shown instead of the check mark, for a selection that has an order. */
  number?: number;
}

export function RadioMark({ isSelected, number }: RadioMarkProps): ReactElement {
  if (!isSelected) return <View style={[styles.mark, styles.empty]} />;
  return (
    <View style={[styles.mark, styles.selected]}>
      {number === undefined ? (
        <Icon name="checkmark-sharp" size={18} color="onAccent" />
      ) : (
        <Text variant="captionStrong" color="onAccent">
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  empty: { borderWidth: 2, borderColor: colors.outline },
  selected: { backgroundColor: colors.accent },
});
