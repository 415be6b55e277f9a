import { type ReactElement, useState } from 'react';

import { ValueBadge } from '@/components/base/badge';
import { Text } from '@/components/base/text';
import { WeightSheet } from '@/components/keypad/weight-sheet';
import { Card, ListCard } from '@/components/layout/card';
import { Header } from '@/components/layout/header';
import { ListRow } from '@/components/layout/list-row';
import { Screen, ScrollContent } from '@/components/layout/screen';
import { SectionLabel } from '@/components/layout/section-label';
import { PlatePicker } from '@/components/plates/plate-picker';
import { UnitControl } from '@/components/unit-control';
import { MAX_BAR_KG, MAX_BODY_WEIGHT_KG, MIN_BODY_WEIGHT_KG } from '@/domain/body';
import { BODY_WEIGHT_STEP } from '@/domain/body-weight';
import { formatRelativeDate } from '@/domain/dates';
import { formatHeight } from '@/domain/height';
import { formatWeight } from '@/domain/text/quantities';
import { switchUnit } from '@/domain/weights/gym-defaults';
import { saveBodyStats } from '@/store/collections';
import { useBodyStats, useBodyWeights } from '@/store/selectors';
import { useStores } from '@/store/stores-context';
import { useToday } from '@/store/use-clock';

import { HeightSheet } from './height-sheet';

export function BodyStatsScreen(): ReactElement {
  const stores = useStores();
  const stats = useBodyStats();
  const today = useToday();
  const [newestEntry] = useBodyWeights();
  const [sheet, setSheet] = useState<'height' | 'weight' | 'bar' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { unit } = stats;
  const loggedDay =
    newestEntry?.date === today
      ? 'today'
      : newestEntry && formatRelativeDate(newestEntry.date, today);

  return (
    <Screen>
      <Header title="Body stats" />
      <ScrollContent>
        <SectionLabel text="Unit" />
        <UnitControl
          value={unit}
          onChange={(nextUnit) => saveBodyStats(stores, switchUnit(stats, nextUnit))}
        />
        <SectionLabel text="You" />
        <ListCard>
          <ListRow
            title="Height"
            trailing={
              <ValueBadge text={stats.heightCm ? formatHeight(stats.heightCm, unit) : 'Add'} />
            }
            onPress={() => setSheet('height')}
          />
          <ListRow
            title="Weight"
            subtitle={loggedDay && `Logged ${loggedDay}`}
            trailing={
              <ValueBadge text={newestEntry ? formatWeight(newestEntry.weightKg, unit) : 'Add'} />
            }
            onPress={() => setSheet('weight')}
          />
        </ListCard>
        <SectionLabel text="Your gym" />
        <ListCard>
          <ListRow
            title="Bar weight"
            trailing={<ValueBadge text={formatWeight(stats.barKg, unit)} />}
            onPress={() => setSheet('bar')}
          />
          <Card isPadded>
            <Text variant="bodyStrong">Plates</Text>
            <PlatePicker />
          </Card>
        </ListCard>
      </ScrollContent>

      {sheet === 'height' && (
        <HeightSheet
          onSubmit={(heightCm) => saveBodyStats(stores, { ...stats, heightCm })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'weight' && (
        <WeightSheet
          title="Weight"
          hint="Saved as today's weigh-in"
          weightKg={newestEntry?.weightKg ?? null}
          minKg={MIN_BODY_WEIGHT_KG}
          maxKg={MAX_BODY_WEIGHT_KG}
          step={BODY_WEIGHT_STEP}
          onSubmit={(weightKg) => stores.bodyWeights.save(today, { date: today, weightKg })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'bar' && (
        <WeightSheet
          title="Bar weight"
          hint="Your standard bar, empty"
          weightKg={stats.barKg}
          maxKg={MAX_BAR_KG}
          onSubmit={(barKg) => saveBodyStats(stores, { ...stats, barKg })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
