import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/base/icon';
import { IconButton } from '@/components/base/icon-button';
import { Text } from '@/components/base/text';
import { ExerciseThumbnail } from '@/components/exercises/exercise-thumbnail';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { Fill, Row } from '@/components/layout/row';
import { colors, spacing } from '@/constants/theme';
import type { LoggedSet, SessionEntry } from '@/domain/session';
import { joinClauses } from '@/domain/text/quantities';
import { getLoggedSetLabel } from '@/domain/text/set-labels';
import { formatCompactSet, formatSet } from '@/domain/text/set-text';
import { describeEntryProgress } from '@/domain/text/workout-text';
import { useBodyStats } from '@/store/selectors';

interface LoggedEntryCardProps {
  entry: SessionEntry;
  recordSetIds: string[];
  onCorrect: () => void;
}

export function LoggedEntryCard({
  entry,
  recordSetIds,
  onCorrect,
}: LoggedEntryCardProps): ReactElement {
  const { unit } = useBodyStats();
  const completedSets = entry.sets.filter((set) => set.completed);
  const hasSets = completedSets.length > 0;

  function renderSet(set: LoggedSet): ReactElement {
    const label = getLoggedSetLabel(entry, set.id);
    const isRecord = recordSetIds.includes(set.id);
    return (
      <Row
        key={set.id}
        accessible
        aria-label={joinClauses(
          label.long,
          formatSet(set, entry.exercise, unit),
          isRecord && 'record',
        )}
        gap={6}
        style={[styles.set, isRecord && styles.recordSet]}
      >
        {isRecord && <Icon name="star" size={13} color="personalRecord" />}
        {set.kind !== 'working' && (
          <Text variant="captionStrong" color="textMuted">
            {label.short}
          </Text>
        )}
        <Text variant="bodyStrong" color={isRecord ? 'personalRecord' : 'text'}>
          {formatCompactSet(set, unit)}
        </Text>
      </Row>
    );
  }

  return (
    <Card>
      <Row gap={0} style={styles.header}>
        <Fill>
          <ListRow
            thumbnail={<ExerciseThumbnail exerciseId={entry.exerciseId} />}
            title={entry.exercise.name}
            subtitle={hasSets ? describeEntryProgress(entry) : 'Skipped'}
            onPress={() => router.push(`/exercise/${entry.exerciseId}`)}
          />
        </Fill>
        {hasSets && (
          <IconButton
            icon="pencil"
            label={`Correct ${entry.exercise.name}`}
            color="textMuted"
            onPress={onCorrect}
          />
        )}
      </Row>
      {hasSets && (
        <Row gap={6} style={styles.sets}>
          {completedSets.map(renderSet)}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.xs },
  sets: { flexWrap: 'wrap', paddingHorizontal: 10, paddingBottom: 10 },
  set: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
  recordSet: { backgroundColor: colors.personalRecordTrack },
});
