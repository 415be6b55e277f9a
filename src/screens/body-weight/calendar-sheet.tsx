import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/icon-button';
import { Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ScrollContent } from '@/components/layout/screen';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import {
  addLocalDays,
  formatLocalDate,
  formatWeekday,
  getWeekStart,
  type LocalDate,
  WEEKDAYS,
} from '@/domain/dates';
import { useBodyWeights } from '@/store/selectors';
import { useToday } from '@/store/use-clock';

/** Six weeks hold any month, so the sheet keeps its height while paging. */
const CELL_COUNT = 6 * WEEKDAYS.length;

function getMonthStart(date: LocalDate): LocalDate {
  return formatLocalDate(date, 'yyyy-MM-01');
}

interface CalendarSheetProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** Picks a date up to today, and marks the dates that already have a weigh-in. */
export function CalendarSheet({
  selectedDate,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactElement {
  const today = useToday();
  const loggedDates = new Set(useBodyWeights().map(({ date }) => date));
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const showMonth = (dayOffset: number): void =>
    setMonthStart(getMonthStart(addLocalDays(monthStart, dayOffset)));
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    addLocalDays(getWeekStart(monthStart), index),
  );

  function renderDate(date: LocalDate): ReactElement {
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.cell} />;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={
          formatLocalDate(date, 'EEEE d MMMM') + (loggedDates.has(date) ? ', logged' : '')
        }
        disabled={date > today}
        style={[styles.cell, isSelected && styles.selectedCell]}
        onPress={() => {
          onSelect(date);
          onClose();
        }}
      >
        <Text variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'}>
          {formatLocalDate(date, 'd')}
        </Text>
        {loggedDates.has(date) && <View style={styles.loggedMark} />}
      </Touchable>
    );
  }

  return (
    <Sheet label="Date" onClose={onClose}>
      <SheetHeader title="Date" />
      <ScrollContent>
        <Row isSpread>
          <IconButton icon="chevron-back" label="Previous month" onPress={() => showMonth(-1)} />
          <Text variant="displayMedium" color="accent">
            {formatLocalDate(monthStart, 'MMMM yyyy')}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next month"
            disabled={monthStart >= getMonthStart(today)}
            onPress={() => showMonth(31)}
          />
        </Row>
        <Card style={styles.grid}>
          {WEEKDAYS.map((weekday) => (
            <View key={weekday} aria-hidden style={styles.cell}>
              <Text variant="displayLabel" color="textMuted">
                {formatWeekday(weekday, 'narrow')}
              </Text>
            </View>
          ))}
          {dates.map(renderDate)}
        </Card>
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: {
    width: '14.28%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCell: { borderRadius: radii.field, backgroundColor: colors.accent },
  loggedMark: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
});
