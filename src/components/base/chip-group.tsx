import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatOption } from '@/domain/text/exercise-text';

import { PillButton } from './pill-button';

interface ChipGroupProps<Option extends string> {
  label: string;
  options: readonly Option[];
  selectedOptions: readonly Option[];
  onPress: (option: Option) => void;
}

export function ChipGroup<Option extends string>({
  label,
  options,
  selectedOptions,
  onPress,
}: ChipGroupProps<Option>): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <PillButton
          key={option}
          role="checkbox"
          aria-checked={selectedOptions.includes(option)}
          label={formatOption(option)}
          isSmall
          isAccented={selectedOptions.includes(option)}
          onPress={() => onPress(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
