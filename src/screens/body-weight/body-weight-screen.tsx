import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/button';
import { Caption, Text } from '@/components/base/text';
import { CardSegment } from '@/components/layout/card';
import { EmptyState } from '@/components/layout/empty-state';
import { Header } from '@/components/layout/header';
import { ListRow } from '@/components/layout/list-row';
import { Footer, Screen } from '@/components/layout/screen';
import { VirtualList } from '@/components/layout/virtual-list';
import type { BodyWeight } from '@/domain/body';
import { formatRelativeDate } from '@/domain/dates';
import { formatDifference, formatWeight } from '@/domain/text/quantities';
import { subtractWeights } from '@/domain/weights/units';
import { useBodyStats, useBodyWeights } from '@/store/selectors';
import { useToday } from '@/store/use-clock';

import { WeighInSheet } from './weigh-in-sheet';
import { WeightTrend } from './weight-trend';

export function BodyWeightScreen(): ReactElement {
  const entries = useBodyWeights();
  const today = useToday();
  const { unit } = useBodyStats();
  const [sheet, setSheet] = useState<{ entry?: BodyWeight } | null>(null);
  const [newestEntry] = entries;

  function renderEntry({ item, index }: { item: BodyWeight; index: number }): ReactElement {
    const difference = subtractWeights(item.weightKg, (entries[index + 1] ?? item).weightKg, unit);
    return (
      <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
        <ListRow
          title={formatRelativeDate(item.date, today)}
          trailing={
            <>
              {difference !== 0 && <Caption>{formatDifference(difference)}</Caption>}
              <Text variant="bodyStrong">{formatWeight(item.weightKg, unit)}</Text>
            </>
          }
          onPress={() => setSheet({ entry: item })}
        />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <Header title="Body weight" />
      {newestEntry ? (
        <VirtualList
          data={entries}
          renderItem={renderEntry}
          keyExtractor={(entry) => entry.date}
          ListHeaderComponent={<WeightTrend newestEntry={newestEntry} />}
        />
      ) : (
        <EmptyState
          icon="scale-outline"
          title="No weigh-ins yet"
          message="Log one and your trend starts here."
        />
      )}
      <Footer>
        <Button label="Log weight" onPress={() => setSheet({})} />
      </Footer>
      {sheet && <WeighInSheet entry={sheet.entry} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
