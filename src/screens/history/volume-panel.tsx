import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base/text';
import { DisplayLabel, DisplayPanel } from '@/components/layout/display-panel';
import { Row } from '@/components/layout/row';
import { colors } from '@/constants/theme';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import type { History } from '@/domain/history/exercise-history';
import { getSessionTotals } from '@/domain/history/session-totals';
import { formatCount } from '@/domain/text/quantities';

const CHART_HEIGHT = 54;
const EMPTY_BAR_HEIGHT = 3;

/** A bodyweight workout has no volume, but still gets a bar. */
const MIN_BAR_HEIGHT = 10;

/** A longer window has one bar per week instead of one per day. */
const MAX_DAILY_BAR_COUNT = 31;

interface VolumePanelProps {
  sessions: History;
  today: LocalDate;
  dayCount: number;
}

/** Returns each bar's volume, oldest first; null for a bar without sessions. */
function getBarVolumes({ sessions, today, dayCount }: VolumePanelProps): (number | null)[] {
  const daysPerBar = dayCount > MAX_DAILY_BAR_COUNT ? 7 : 1;
  const volumes = Array<number | null>(Math.ceil(dayCount / daysPerBar)).fill(null);
  for (const session of sessions) {
    const index = Math.floor(Math.max(countDaysBetween(session.date, today), 0) / daysPerBar);
    volumes[index] = (volumes[index] ?? 0) + getSessionTotals(session).volumeKg;
  }
  return volumes.reverse();
}

export const VolumePanel = memo(function VolumePanel(props: VolumePanelProps): ReactElement {
  const volumes = getBarVolumes(props);
  const maxVolume = Math.max(...volumes.map((volume) => volume ?? 0), 1);
  return (
    <DisplayPanel>
      <Row isSpread>
        <DisplayLabel>{`Last ${props.dayCount} days`}</DisplayLabel>
        <Text variant="displayLabel" color="accent">
          {formatCount(props.sessions.length, 'workout')}
        </Text>
      </Row>
      <Row
        accessible
        role="img"
        aria-label="Volume over time"
        gap={volumes.length > MAX_DAILY_BAR_COUNT ? 2 : 4}
        style={styles.chart}
      >
        {volumes.map((volume, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              volume !== null && {
                height: Math.max((volume / maxVolume) * CHART_HEIGHT, MIN_BAR_HEIGHT),
                backgroundColor: colors.accent,
              },
            ]}
          />
        ))}
      </Row>
    </DisplayPanel>
  );
});

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, alignItems: 'flex-end' },
  bar: { flex: 1, height: EMPTY_BAR_HEIGHT, borderRadius: 2, backgroundColor: colors.accentTrack },
});
