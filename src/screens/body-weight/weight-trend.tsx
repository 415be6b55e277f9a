import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LargeValue } from '@/components/base/large-value';
import { SegmentedControl } from '@/components/base/segmented-control';
import { Text } from '@/components/base/text';
import { type ChartPoint, LineChart } from '@/components/charts/line-chart';
import { DisplayLabel, DisplayPanel } from '@/components/layout/display-panel';
import { spacing } from '@/constants/theme';
import type { BodyWeight, WeightUnit } from '@/domain/body';
import { getBodyWeightPoints } from '@/domain/body-weight';
import { formatRelativeDate, getWindowStart, type LocalDate } from '@/domain/dates';
import { formatDifference } from '@/domain/text/quantities';
import { convertFromKg, roundToHundredths } from '@/domain/weights/units';
import { useBodyStats, useBodyWeights } from '@/store/selectors';
import { useToday } from '@/store/use-clock';

const CHART_HEIGHT = 180;

const PERIODS = [
  { value: 30, label: '30 d' },
  { value: 90, label: '90 d' },
  { value: 365, label: '1 y' },
];

/** Returns null with fewer than two points. */
function describeChange(points: ChartPoint[], dayCount: number, unit: WeightUnit): string | null {
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) return null;
  const change = roundToHundredths(lastPoint.value - firstPoint.value);
  return `${change === 0 ? 'No change' : `${formatDifference(change)} ${unit}`} in ${dayCount} days`;
}

export function WeightTrend({ newestEntry }: { newestEntry: BodyWeight }): ReactElement {
  const entries = useBodyWeights();
  const today = useToday();
  const { unit } = useBodyStats();
  const [dayCount, setDayCount] = useState(30);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const points = useMemo(
    () => getBodyWeightPoints(entries, today, dayCount, unit),
    [dayCount, entries, today, unit],
  );
  const entry = entries.find(({ date }) => date === selectedDate) ?? newestEntry;
  const change = entry === newestEntry ? describeChange(points, dayCount, unit) : null;

  return (
    <View style={styles.trend}>
      <View>
        <LargeValue value={convertFromKg(entry.weightKg, unit)} unitLabel={unit} color="text" />
        <Text color="textMuted">{change ?? formatRelativeDate(entry.date, today)}</Text>
      </View>
      <DisplayPanel>
        {points.length > 0 ? (
          <LineChart
            label="Body weight over time"
            points={points}
            startDate={getWindowStart(today, dayCount)}
            today={today}
            height={CHART_HEIGHT}
            selectedDate={selectedDate}
            onSelect={setSelectedDate}
          />
        ) : (
          <View style={styles.emptyChart}>
            <DisplayLabel>{`No weigh-ins in ${dayCount} days`}</DisplayLabel>
          </View>
        )}
      </DisplayPanel>
      <SegmentedControl
        label="Period"
        options={PERIODS}
        value={dayCount}
        onChange={(count) => {
          setDayCount(count);
          setSelectedDate(undefined);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { gap: spacing.md, marginBottom: spacing.md },
  emptyChart: { height: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
