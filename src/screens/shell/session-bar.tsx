import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/base/text';
import { ListRow } from '@/components/layout/list-row';
import { colors } from '@/constants/theme';
import { getFocusedStep } from '@/domain/logging/steps';
import type { Countdown } from '@/domain/session';
import { formatCountdown } from '@/domain/text/quantities';
import { useCurrentSession } from '@/store/selectors';
import { useRemainingSeconds } from '@/store/use-clock';

function RestCountdown({ rest }: { rest: Countdown }): ReactElement {
  const seconds = useRemainingSeconds(rest);
  return (
    <Text variant="heading" color="accent">
      {seconds > 0 ? formatCountdown(seconds) : 'Go'}
    </Text>
  );
}

/** Shows the running session above the tab bar, and returns to it. */
export function SessionBar(): ReactElement | null {
  const session = useCurrentSession();
  if (!session) return null;
  return (
    <ListRow
      aria-label={`Return to ${session.workoutName}`}
      icon="chevron-up"
      iconColor="accent"
      title={session.workoutName}
      subtitle={getFocusedStep(session)?.entry.exercise.name ?? 'All sets done'}
      trailing={session.rest && <RestCountdown rest={session.rest} />}
      style={styles.bar}
      onPress={() => router.navigate('/session')}
    />
  );
}

const styles = StyleSheet.create({ bar: { backgroundColor: colors.accentTrack } });
