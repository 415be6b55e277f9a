import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Caption, Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { Row } from '@/components/layout/row';
import { colors, radii, sizes } from '@/constants/theme';
import { formatWeekday, WEEKDAYS } from '@/domain/dates';
import { toggleItem } from '@/domain/lists';
import { formatList } from '@/domain/text/quantities';
import { useWeek } from '@/store/selectors';

import type { WorkoutFormValues } from './use-workout-form';

interface WeekdayFieldProps {
  control: Control<WorkoutFormValues>;
  workoutId: string;
}

export function WeekdayField({ control, workoutId }: WeekdayFieldProps): ReactElement {
  const week = useWeek();
  const { value: weekdays, onChange } = useController({ control, name: 'weekdays' }).field;
  const displacedWorkouts = weekdays.flatMap((weekday) => {
    const occupant = week[weekday];
    return occupant && occupant.id !== workoutId
      ? [`${occupant.name} on ${formatWeekday(weekday, 'long')}`]
      : [];
  });
  return (
    <>
      <Row isSpread gap={0}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, 'long')}
              style={[styles.day, isSelected && styles.selectedDay]}
              onPress={() => onChange(toggleItem(weekdays, weekday).sort())}
            >
              <Text variant="bodyStrong" color={isSelected ? 'onAccent' : 'textMuted'}>
                {formatWeekday(weekday, 'narrow')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {displacedWorkouts.length > 0 && (
        <Caption>{`Replaces ${formatList(displacedWorkouts)}. Nothing is deleted.`}</Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    width: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.accent },
});
