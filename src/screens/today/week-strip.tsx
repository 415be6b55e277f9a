import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/icon';
import { Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { Row } from '@/components/layout/row';
import { colors, radii, spacing } from '@/constants/theme';
import { formatWeekday } from '@/domain/dates';
import type { Week } from '@/domain/planning/week';
import { joinClauses } from '@/domain/text/quantities';

interface WeekStripProps {
  week: Week;
  doneWeekdays: number[];
  todayWeekday: number;
  selectedWeekday: number;
  onSelect: (weekday: number) => void;
}

export function WeekStrip({
  week,
  doneWeekdays,
  todayWeekday,
  selectedWeekday,
  onSelect,
}: WeekStripProps): ReactElement {
  function renderMark(weekday: number): ReactElement {
    if (doneWeekdays.includes(weekday))
      return <Icon name="checkmark-circle" size={15} color="success" />;
    const color = weekday === todayWeekday ? 'accent' : 'textMuted';
    if (!week[weekday]) return <Icon name="remove" size={14} color={color} />;
    return (
      <Icon
        name={weekday === todayWeekday ? 'ellipse' : 'ellipse-outline'}
        size={12}
        color={color}
      />
    );
  }

  return (
    <Row gap={2} style={styles.strip}>
      {week.map((workout, weekday) => (
        <Touchable
          key={weekday}
          role="radio"
          aria-checked={weekday === selectedWeekday}
          aria-label={joinClauses(
            formatWeekday(weekday, 'long'),
            workout?.name ?? 'rest',
            doneWeekdays.includes(weekday) && 'done',
          )}
          style={[styles.day, weekday === selectedWeekday && styles.selectedDay]}
          onPress={() => onSelect(weekday)}
        >
          <Text variant="captionStrong" color={weekday === selectedWeekday ? 'text' : 'textMuted'}>
            {formatWeekday(weekday, 'short')}
          </Text>
          <View style={styles.mark}>{renderMark(weekday)}</View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: -spacing.xs, marginBottom: spacing.md, paddingHorizontal: spacing.lg },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.input },
  selectedDay: { backgroundColor: colors.surface },
  mark: { height: 18, justifyContent: 'center' },
});
