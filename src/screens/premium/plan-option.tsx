import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RadioMark } from '@/components/base/radio-mark';
import { Text } from '@/components/base/text';
import { ListRow } from '@/components/layout/list-row';
import { colors, radii } from '@/constants/theme';
import { PLAN_TEXT } from '@/domain/text/premium-text';
import type { PlanOffer } from '@/services/billing';

interface PlanOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ offer, isSelected, onPress }: PlanOptionProps): ReactElement {
  const { name, terms } = PLAN_TEXT[offer.plan];
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<RadioMark isSelected={isSelected} />}
      title={name}
      subtitle={terms}
      trailing={<Text variant="subheading">{offer.price}</Text>}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent },
});
