import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { MAX_BAR_KG } from '@/domain/body';
import { MAX_WEIGHT_KG } from '@/domain/entry';
import { formatWeight } from '@/domain/text/quantities';
import { formatPlates } from '@/domain/text/set-text';
import { addToWeightKg } from '@/domain/weights/derived-weights';
import { getPlates } from '@/domain/weights/gym-defaults';
import {
  calculateBarLoad,
  findNextLoadableKg,
  getPlateIncrement,
  type GymSetup,
} from '@/domain/weights/plates';
import { convertFromKg } from '@/domain/weights/units';
import { useBodyStats } from '@/store/selectors';

import { BarbellDiagram } from './barbell-diagram';
import { PlatePicker } from './plate-picker';
import { Button } from '../base/button';
import { LargeValue } from '../base/large-value';
import { PillButton } from '../base/pill-button';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { WeightSheet } from '../keypad/weight-sheet';
import { Card, ListCard } from '../layout/card';
import { DisplayLabel, DisplayPanel } from '../layout/display-panel';
import { ListRow } from '../layout/list-row';
import { Row } from '../layout/row';
import { ScrollContent } from '../layout/screen';
import { useIsShortScreen } from '../layout/screen-metrics';
import { Sheet, SheetHeader } from '../sheets/sheet';

const MAX_LARGE_TEXT_LENGTH = 12;

interface PlateCalculatorProps {
  weightKg: number;
  onChange: (weightKg: number) => void;
}

function LoadPanel({
  weightKg,
  onChange,
  gym,
}: PlateCalculatorProps & { gym: GymSetup }): ReactElement {
  const diagramWidth = useIsShortScreen() ? 140 : 230;
  const { status, platesPerSide, loadedKg } = calculateBarLoad(weightKg, gym);
  const platesText = formatPlates(platesPerSide) || 'Bar only';
  return (
    <DisplayPanel style={styles.panel}>
      <BarbellDiagram plates={platesPerSide} unit={gym.unit} width={diagramWidth} showsLabels />
      <DisplayLabel>{platesPerSide.length > 0 ? 'Per side' : 'No plates'}</DisplayLabel>
      <Text
        aria-live="polite"
        variant={platesText.length > MAX_LARGE_TEXT_LENGTH ? 'heading' : 'titleLarge'}
        color="accent"
        isCentered
      >
        {platesText}
      </Text>
      {status === 'inexact' && (
        <>
          <Text variant="captionStrong" color="danger">
            Not loadable exactly
          </Text>
          <Row gap={spacing.sm}>
            {[loadedKg, findNextLoadableKg(weightKg, gym)]
              .filter((nearestKg) => nearestKg <= MAX_WEIGHT_KG)
              .map((nearestKg) => (
                <PillButton
                  key={nearestKg}
                  label={formatWeight(nearestKg, gym.unit)}
                  isSmall
                  onPress={() => onChange(nearestKg)}
                />
              ))}
          </Row>
        </>
      )}
    </DisplayPanel>
  );
}

export function PlateCalculator({ weightKg, onChange }: PlateCalculatorProps): ReactElement {
  const stats = useBodyStats();
  const [barKg, setBarKg] = useState(stats.barKg);
  const [openSheet, setOpenSheet] = useState<'weight' | 'bar' | 'plates' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { unit } = stats;
  const increment = getPlateIncrement(stats);
  const plates = getPlates(stats);
  const plateRange = [...new Set([plates[0], plates.at(-1)])].join(' to ');

  return (
    <>
      <LoadPanel weightKg={weightKg} onChange={onChange} gym={{ ...stats, barKg }} />
      <Row isSpread gap={0}>
        <Button
          label={`−${increment}`}
          variant="secondary"
          style={styles.stepButton}
          onPress={() => onChange(addToWeightKg(weightKg, -increment, unit))}
        />
        <Touchable
          aria-label={`Total weight, ${formatWeight(weightKg, unit)}`}
          onPress={() => setOpenSheet('weight')}
        >
          <LargeValue value={convertFromKg(weightKg, unit)} unitLabel={unit} color="text" />
        </Touchable>
        <Button
          label={`+${increment}`}
          variant="secondary"
          style={styles.stepButton}
          onPress={() => onChange(addToWeightKg(weightKg, increment, unit))}
        />
      </Row>
      <ListCard>
        <ListRow
          title="Bar"
          trailing={<Text color="textMuted">{formatWeight(barKg, unit)}</Text>}
          hasChevron
          onPress={() => setOpenSheet('bar')}
        />
        <ListRow
          title="My plates"
          trailing={<Text color="textMuted">{`${plateRange} ${unit}`}</Text>}
          hasChevron
          onPress={() => setOpenSheet('plates')}
        />
      </ListCard>

      {openSheet === 'weight' && (
        <WeightSheet
          title="Total weight"
          hint="Including the bar"
          weightKg={weightKg}
          onSubmit={onChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'bar' && (
        <WeightSheet
          title="Bar"
          hint="Just for now, for an EZ bar, trap bar or sled"
          weightKg={barKg}
          maxKg={MAX_BAR_KG}
          onSubmit={setBarKg}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'plates' && (
        <Sheet label="My plates" onClose={closeSheet}>
          <SheetHeader title="My plates" subtitle="Tap the ones your gym has" />
          <ScrollContent>
            <Card isPadded>
              <PlatePicker />
            </Card>
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
  stepButton: { minWidth: 72 },
});
