import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/base/icon';
import { IconButton } from '@/components/base/icon-button';
import { Text } from '@/components/base/text';
import { ListRow } from '@/components/layout/list-row';
import { Row } from '@/components/layout/row';
import { colors, spacing } from '@/constants/theme';
import { formatWeekday } from '@/domain/dates';
import type { Session } from '@/domain/session';
import { joinClauses } from '@/domain/text/quantities';
import { describeWorkout } from '@/domain/text/workout-text';
import type { Workout } from '@/domain/workout';
import { useDurationMultiplier } from '@/store/selectors';

const MAX_LARGE_NAME_LENGTH = 18;

interface DayRowProps {
  /** Null for a workout that is on no day. */
  weekday: number | null;
  workout: Workout | null;
  isToday?: boolean;
  /** The sessions finished on this day of the current week. */
  sessions?: Session[];
  onOpenMenu: () => void;
}

export function DayRow({
  weekday,
  workout,
  isToday,
  sessions = [],
  onOpenMenu,
}: DayRowProps): ReactElement {
  const multiplier = useDurationMultiplier();
  const isDone = sessions.some(
    ({ workoutId, workoutName }) => workoutId === workout?.id || workoutName === workout?.name,
  );
  const plannedDescription = workout ? describeWorkout(workout, multiplier) : undefined;
  const description =
    sessions[0] && !isDone ? `You did ${sessions[0].workoutName} instead` : plannedDescription;
  const hasDay = weekday !== null;
  return (
    <Row gap={0} style={[styles.row, isToday && styles.today]}>
      <ListRow
        aria-label={joinClauses(
          hasDay && formatWeekday(weekday, 'long'),
          workout?.name ?? 'Rest',
          description,
          isToday && 'today',
          isDone && 'done',
        )}
        leading={
          hasDay && (
            <Text
              variant="displayMedium"
              color={isToday ? 'accent' : 'textMuted'}
              style={styles.weekday}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
          )
        }
        title={
          workout ? (
            <Text
              variant={workout.name.length > MAX_LARGE_NAME_LENGTH ? 'bodyStrong' : 'subheading'}
            >
              {workout.name}
            </Text>
          ) : (
            <Text color="textMuted">Rest</Text>
          )
        }
        subtitle={description}
        trailing={
          <>
            {isDone && <Icon name="checkmark-circle" color="success" />}
            {!workout && <Icon name="add" size={22} />}
          </>
        }
        style={workout ? styles.workout : styles.rest}
        onPress={() =>
          router.navigate(workout ? `/workout/${workout.id}` : `/workout/new?weekday=${weekday}`)
        }
      />
      {workout && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`${workout.name} menu`}
          color="textMuted"
          background="transparent"
          onPress={onOpenMenu}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  today: { backgroundColor: colors.accentTrack },
  weekday: { minWidth: 46 },
  workout: { flex: 1, minHeight: 74, paddingRight: 0 },
  rest: { flex: 1, minHeight: 54, paddingRight: 11 },
});
