import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Split, SPLITS } from '@/catalog/split-definitions';
import { createSplitWeek } from '@/catalog/splits';
import { colors, radii, spacing } from '@/constants/theme';
import { formatWeekday } from '@/domain/dates';
import { estimateWeekMinutes } from '@/domain/pacing/duration';
import { formatList } from '@/domain/text/quantities';
import { useDurationMultiplier } from '@/store/selectors';

import { RadioMark } from '../base/radio-mark';
import { Caption, Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { Fill, Row } from '../layout/row';

interface SplitCardProps {
  split: Split;
  isSelected: boolean;
  onPress: () => void;
}

function SplitCard({ split, isSelected, onPress }: SplitCardProps): ReactElement {
  const multiplier = useDurationMultiplier();
  const week = createSplitWeek(split, 'kg');
  const totalMinutes = estimateWeekMinutes(week, multiplier);
  const averageMinutes = 5 * Math.round(totalMinutes / split.workouts.length / 5);
  const days = formatList(split.workouts.map(({ weekday }) => formatWeekday(weekday, 'long')));
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${split.name}, ${days}, about ${averageMinutes} minutes`}
      style={[styles.card, isSelected && styles.selectedCard]}
      onPress={onPress}
    >
      <Row>
        <Fill>
          <Text variant="subheading">{split.name}</Text>
          <Caption>{`${split.workouts.length} days, about ${averageMinutes} min`}</Caption>
        </Fill>
        <RadioMark isSelected={isSelected} />
      </Row>
      <Row gap={spacing.xs}>
        {week.map((workout, weekday) => (
          <View key={weekday} style={[styles.day, workout && styles.trainingDay]}>
            <Text variant="displayLabel" color={workout ? 'accent' : 'textMuted'}>
              {formatWeekday(weekday, 'narrow')}
            </Text>
          </View>
        ))}
      </Row>
    </Touchable>
  );
}

interface SplitListProps {
  selectedSplit: Split;
  onSelect: (split: Split) => void;
}

export function SplitList({ selectedSplit, onSelect }: SplitListProps): ReactElement[] {
  return SPLITS.map((split) => (
    <SplitCard
      key={split.id}
      split={split}
      isSelected={split === selectedSplit}
      onPress={() => onSelect(split)}
    />
  ));
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: spacing.sm },
  trainingDay: { backgroundColor: colors.display },
});
