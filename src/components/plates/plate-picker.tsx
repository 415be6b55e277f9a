import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { getPlateOptions, getPlates, togglePlate } from '@/domain/weights/gym-defaults';
import { saveBodyStats } from '@/store/collections';
import { useBodyStats } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

import { getPlateAppearance } from './plate-appearance';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';

/** Lets the user mark the plates that their gym has. */
export function PlatePicker(): ReactElement {
  const stores = useStores();
  const stats = useBodyStats();
  const plates = getPlates(stats);

  function handlePress(plate: number): void {
    const updatedStats = togglePlate(stats, plate);
    if (updatedStats.plateSet.length === 0) stores.messages.showToast('Keep at least one plate.');
    else saveBodyStats(stores, updatedStats);
  }

  return (
    <View style={styles.grid}>
      {getPlateOptions(stats).map((plate) => {
        const isOwned = plates.includes(plate);
        const borderColor = getPlateAppearance(plate, stats.unit).color;
        return (
          <Touchable
            key={plate}
            role="checkbox"
            aria-checked={isOwned}
            aria-label={`${plate} ${stats.unit} plate`}
            style={styles.cell}
            onPress={() => handlePress(plate)}
          >
            <View
              style={[styles.plate, isOwned ? [styles.owned, { borderColor }] : styles.missing]}
            >
              <Text variant="bodyStrong" color={isOwned ? 'text' : 'textMuted'}>
                {plate}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6, marginBottom: -spacing.xs },
  cell: { width: '25%', padding: 6 },
  plate: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  owned: { borderWidth: 9, backgroundColor: colors.display },
  missing: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline },
});
