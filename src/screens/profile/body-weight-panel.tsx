import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/base/icon';
import { LargeValue } from '@/components/base/large-value';
import { Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { LineChart } from '@/components/charts/line-chart';
import { DisplayLabel, DisplayPanel } from '@/components/layout/display-panel';
import { Fill, Row } from '@/components/layout/row';
import { spacing } from '@/constants/theme';
import { getBodyWeightPoints } from '@/domain/body-weight';
import { getWindowStart } from '@/domain/dates';
import { convertFromKg } from '@/domain/weights/units';
import { useBodyStats, useBodyWeights } from '@/store/selectors';
import { useToday } from '@/store/use-clock';

const DAY_COUNT = 30;

export function BodyWeightPanel(): ReactElement {
  const entries = useBodyWeights();
  const today = useToday();
  const { unit } = useBodyStats();
  const points = getBodyWeightPoints(entries, today, DAY_COUNT, unit);
  return (
    <Touchable onPress={() => router.navigate('/body-weight')}>
      <DisplayPanel>
        <Row isSpread>
          <DisplayLabel>Body weight</DisplayLabel>
          <Icon name="chevron-forward" size={18} color="accentMuted" />
        </Row>
        <Row gap={spacing.xxl}>
          {entries[0] ? (
            <LargeValue value={convertFromKg(entries[0].weightKg, unit)} unitLabel={unit} />
          ) : (
            <Text variant="heading" color="accent">
              Log your first weigh-in
            </Text>
          )}
          {points.length > 1 && (
            <Fill>
              <LineChart
                label="Last 30 days"
                points={points}
                startDate={getWindowStart(today, DAY_COUNT)}
                today={today}
                height={52}
              />
            </Fill>
          )}
        </Row>
      </DisplayPanel>
    </Touchable>
  );
}
