import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { LargeValue } from '@/components/base/large-value';
import { Text } from '@/components/base/text';
import { LineChart } from '@/components/charts/line-chart';
import { Card, ListCard } from '@/components/layout/card';
import { DisplayLabel, DisplayPanel } from '@/components/layout/display-panel';
import { EmptyState } from '@/components/layout/empty-state';
import { ListRow } from '@/components/layout/list-row';
import { Row } from '@/components/layout/row';
import { SectionLabel } from '@/components/layout/section-label';
import { OlderSessionsNotice } from '@/components/workouts/older-sessions-notice';
import { formatRelativeDate, getWindowStart, type LocalDate } from '@/domain/dates';
import type { Exercise } from '@/domain/exercise';
import { getExerciseProgress, type ProgressMetric } from '@/domain/history/exercise-progress';
import { getHistoryDayCount } from '@/domain/history/history-window';
import { formatCompactSet, formatSet } from '@/domain/text/set-text';
import { useBodyStats, useHistory } from '@/store/selectors';
import { useToday } from '@/store/use-clock';
import { usePremium } from '@/store/use-premium';

const RECENT_RESULT_COUNT = 5;

/** Without a `unitLabel`, the metric is in the user's weight unit. */
const METRIC_LABELS: Record<ProgressMetric, { title: string; unitLabel?: string }> = {
  estimatedMax: { title: 'Estimated max' },
  assistance: { title: 'Assistance' },
  reps: { title: 'Most reps', unitLabel: 'reps' },
  holdSeconds: { title: 'Longest hold', unitLabel: 's' },
};

export function ProgressTab({ exercise }: { exercise: Exercise }): ReactElement {
  const { unit } = useBodyStats();
  const history = useHistory();
  const today = useToday();
  const startDate = getWindowStart(today, getHistoryDayCount(usePremium().isPremium));
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const progress = useMemo(
    () => getExerciseProgress(history, exercise, unit),
    [exercise, history, unit],
  );
  if (!progress) {
    return (
      <EmptyState
        icon="trending-up"
        title="No sets yet"
        message="Log this exercise and your progress shows up here."
      />
    );
  }

  const { title, unitLabel = unit } = METRIC_LABELS[progress.metric];
  const results = progress.results.filter(({ session }) => session.date >= startDate);
  const points = results.map(({ session, value }) => ({ date: session.date, value })).reverse();
  const selectedPoint = points.findLast(({ date }) => date === selectedDate) ?? points.at(-1);
  return (
    <>
      {selectedPoint && (
        <DisplayPanel>
          <Row isSpread>
            <DisplayLabel>{title}</DisplayLabel>
            <DisplayLabel>{formatRelativeDate(selectedPoint.date, today)}</DisplayLabel>
          </Row>
          <LargeValue value={Math.round(selectedPoint.value * 10) / 10} unitLabel={unitLabel} />
          <LineChart
            label={`${title} over time`}
            points={points}
            startDate={startDate}
            today={today}
            height={150}
            selectedDate={selectedDate}
            onSelect={setSelectedDate}
          />
        </DisplayPanel>
      )}
      <Card>
        <ListRow
          icon="star"
          iconColor="personalRecord"
          title="Best set"
          trailing={
            <Text variant="bodyStrong" color="personalRecord">
              {formatSet(progress.bestSet, exercise, unit)}
            </Text>
          }
        />
      </Card>
      {results.length > 0 && <SectionLabel text="Recent workouts" />}
      <ListCard>
        {results.slice(0, RECENT_RESULT_COUNT).map(({ session, sets }) => (
          <ListRow
            key={session.id}
            title={formatRelativeDate(session.date, today)}
            subtitle={sets.map((set) => formatCompactSet(set, unit)).join(', ')}
            hasChevron
            onPress={() => router.push(`/log/${session.id}`)}
          />
        ))}
      </ListCard>
      <OlderSessionsNotice count={progress.results.length - results.length} />
    </>
  );
}
