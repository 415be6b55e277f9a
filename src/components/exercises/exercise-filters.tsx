import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ExerciseFilter } from '@/catalog/exercise-filter';
import { spacing } from '@/constants/theme';
import { EQUIPMENT_TYPES, MUSCLES } from '@/domain/exercise';
import { formatOption } from '@/domain/text/exercise-text';

import { PillButton } from '../base/pill-button';
import { MenuSheet } from '../sheets/menu-sheet';

interface OptionFilterProps<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option | null;
  onChange: (value: Option | null) => void;
}

function OptionFilter<Option extends string>({
  label,
  options,
  value,
  onChange,
}: OptionFilterProps<Option>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const anyLabel = `Any ${label.toLowerCase()}`;
  return (
    <>
      <PillButton
        label={value ? formatOption(value) : label}
        aria-label={`${label} filter, ${value ? formatOption(value) : 'any'}`}
        trailingIcon="chevron-down"
        isSmall
        isAccented={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={label}
          items={[null, ...options].map((option) => ({
            label: option ? formatOption(option) : anyLabel,
            isSelected: option === value,
            onPress: () => onChange(option),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ExerciseFiltersProps {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export function ExerciseFilters({ filter, onChange }: ExerciseFiltersProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <OptionFilter
        label="Muscle"
        options={MUSCLES}
        value={filter.muscle}
        onChange={(muscle) => onChange({ ...filter, muscle })}
      />
      <OptionFilter
        label="Equipment"
        options={EQUIPMENT_TYPES}
        value={filter.equipment}
        onChange={(equipment) => onChange({ ...filter, equipment })}
      />
      {(['recent', 'mine'] as const).map((scope) => (
        <PillButton
          key={scope}
          role="checkbox"
          aria-checked={filter.scope === scope}
          label={formatOption(scope)}
          isSmall
          isAccented={filter.scope === scope}
          onPress={() => onChange({ ...filter, scope: filter.scope === scope ? null : scope })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 7, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
