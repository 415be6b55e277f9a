import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSessionTotals } from '@/domain/history/session-totals';
import type { Session } from '@/domain/session';
import { formatDifference, formatVolume, joinClauses } from '@/domain/text/quantities';
import { subtractWeights } from '@/domain/weights/units';
import { useBodyStats, useHistory } from '@/store/selectors';

import { Caption, Text } from '../base/text';
import { Card } from '../layout/card';

interface StatProps {
  value: string;
  label: string;
  comparison?: string;
}

function Stat({ value, label, comparison }: StatProps): ReactElement {
  return (
    <View accessible aria-label={joinClauses(`${label}: ${value}`, comparison)} style={styles.stat}>
      <Text variant="heading" style={styles.value}>
        {value}
      </Text>
      <Caption>{label}</Caption>
      {comparison && <Text variant="captionStrong">{comparison}</Text>}
    </View>
  );
}

function describeTargetDifference(minutesOver: number): string {
  if (minutesOver === 0) return 'On target';
  return `${Math.abs(minutesOver)} ${minutesOver > 0 ? 'over' : 'under'} target`;
}

/** Duration against the target, volume against the workout's previous session, and sets done. */
export function SessionStats({ session }: { session: Session }): ReactElement {
  const { unit } = useBodyStats();
  const { durationMinutes, volumeKg, completedSetCount, setCount } = getSessionTotals(session);
  const previousSession = useHistory().find(
    ({ workoutId, startedAt }) => workoutId === session.workoutId && startedAt < session.startedAt,
  );
  const volumeDifference =
    previousSession &&
    Math.round(subtractWeights(volumeKg, getSessionTotals(previousSession).volumeKg, unit));
  return (
    <Card isPadded style={styles.card}>
      <Stat
        value={`${durationMinutes} min`}
        label="Duration"
        comparison={describeTargetDifference(durationMinutes - session.targetMinutes)}
      />
      <Stat
        value={formatVolume(volumeKg, unit)}
        label={`Volume, ${unit}`}
        comparison={volumeDifference ? formatDifference(volumeDifference) : undefined}
      />
      <Stat value={`${completedSetCount} / ${setCount}`} label="Sets" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  stat: { flexGrow: 1 },
  value: { fontSize: 25, lineHeight: 31 },
});
