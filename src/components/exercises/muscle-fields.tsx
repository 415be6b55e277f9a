import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { type Exercise, MUSCLES } from '@/domain/exercise';
import { toggleItem } from '@/domain/lists';
import { formatMuscles } from '@/domain/text/exercise-text';

import { MuscleMap } from './muscle-map';
import { ChipGroup } from '../base/chip-group';
import { Card, Divider } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { Fill } from '../layout/row';
import { ScrollContent } from '../layout/screen';
import { Sheet, SheetHeader } from '../sheets/sheet';

type Muscles = Pick<Exercise, 'primaryMuscles' | 'secondaryMuscles'>;

interface MuscleFieldsProps {
  muscles: Muscles;
  onChange: (muscles: Muscles) => void;
}

export function MuscleFields({ muscles, onChange }: MuscleFieldsProps): ReactElement {
  const { primaryMuscles, secondaryMuscles } = muscles;
  const [openSheet, setOpenSheet] = useState<'primary' | 'secondary' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <MuscleMap exercise={muscles} height={124} />
      </View>
      <Fill>
        <ListRow
          title="Main muscle"
          subtitle={formatMuscles(primaryMuscles) || 'Pick one'}
          subtitleColor="accent"
          hasChevron
          onPress={() => setOpenSheet('primary')}
        />
        <Divider />
        <ListRow
          title="Also works"
          subtitle={formatMuscles(secondaryMuscles) || 'Optional'}
          hasChevron
          onPress={() => setOpenSheet('secondary')}
        />
      </Fill>

      {openSheet === 'primary' && (
        <Sheet label="Main muscle" onClose={closeSheet}>
          <SheetHeader title="Main muscle" />
          <ScrollContent>
            <ChipGroup
              label="Muscles"
              options={MUSCLES}
              selectedOptions={primaryMuscles}
              onPress={(muscle) => {
                onChange({
                  primaryMuscles: [muscle],
                  secondaryMuscles: secondaryMuscles.filter((other) => other !== muscle),
                });
                closeSheet();
              }}
            />
          </ScrollContent>
        </Sheet>
      )}
      {openSheet === 'secondary' && (
        <Sheet label="Also works" onClose={closeSheet}>
          <SheetHeader title="Also works" closeLabel="Done" />
          <ScrollContent>
            <ChipGroup
              label="Muscles"
              options={MUSCLES.filter((muscle) => !primaryMuscles.includes(muscle))}
              selectedOptions={secondaryMuscles}
              onPress={(muscle) =>
                onChange({ primaryMuscles, secondaryMuscles: toggleItem(secondaryMuscles, muscle) })
              }
            />
          </ScrollContent>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  map: { paddingLeft: spacing.sm, paddingVertical: spacing.sm },
});
