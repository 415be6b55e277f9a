import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/icon';
import { Text } from '@/components/base/text';
import { ListRow } from '@/components/layout/list-row';
import { Row } from '@/components/layout/row';
import { formatLocalDate } from '@/domain/dates';
import type { FinishedSession } from '@/domain/session';
import { formatCount, joinClauses } from '@/domain/text/quantities';
import { describeSession } from '@/domain/text/workout-text';
import { useBodyStats } from '@/store/selectors';

interface SessionRowProps {
  session: FinishedSession;
  recordCount: number;
}

export function SessionRow({ session, recordCount }: SessionRowProps): ReactElement {
  const description = describeSession(session, useBodyStats().unit);
  return (
    <ListRow
      testID="history-row"
      aria-label={joinClauses(
        session.workoutName,
        formatLocalDate(session.date, 'EEEE d MMMM'),
        description,
        recordCount > 0 && formatCount(recordCount, 'record'),
      )}
      leading={
        <View style={styles.date}>
          <Text variant="displayLabel" color="textMuted">
            {formatLocalDate(session.date, 'EEE')}
          </Text>
          <Text variant="heading">{formatLocalDate(session.date, 'd')}</Text>
        </View>
      }
      title={session.workoutName}
      subtitle={description}
      trailing={
        recordCount > 0 && (
          <Row gap={2}>
            <Icon name="star" size={14} color="personalRecord" />
            <Text variant="captionStrong" color="personalRecord">
              {recordCount}
            </Text>
          </Row>
        )
      }
      hasChevron
      onPress={() => router.navigate(`/log/${session.id}`)}
    />
  );
}

const styles = StyleSheet.create({ date: { minWidth: 38, alignItems: 'center' } });
