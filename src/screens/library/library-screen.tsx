import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AdBanner } from '@/components/ad-banner';
import { IconButton } from '@/components/base/icon-button';
import { ExerciseForm } from '@/components/exercises/exercise-form';
import { ExerciseList } from '@/components/exercises/exercise-list';
import { TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { PlateSheet } from '@/components/plates/plate-sheet';
import { spacing } from '@/constants/theme';
import type { Exercise } from '@/domain/exercise';
import { useBodyStats } from '@/store/selectors';

function openExercise(exercise: Exercise): void {
  router.navigate(`/exercise/${exercise.id}`);
}

export function LibraryScreen(): ReactElement {
  const { barKg, plateSet } = useBodyStats();
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const [newExerciseName, setNewExerciseName] = useState<string | null>(null);
  return (
    <Screen isTab>
      <TabHeader title="Library">
        <IconButton
          icon="calculator-outline"
          label="Plate calculator"
          onPress={() => setIsCalculatorOpen(true)}
        />
        <IconButton icon="add" label="New exercise" onPress={() => setNewExerciseName('')} />
      </TabHeader>
      <ExerciseList
        header={<AdBanner style={styles.ad} />}
        getRowProps={(exercise) => ({ hasChevron: true, onPress: () => openExercise(exercise) })}
        onCreate={setNewExerciseName}
      />
      {isCalculatorOpen && (
        <PlateSheet
          initialKg={barKg + 2 * Math.max(...plateSet)}
          onClose={() => setIsCalculatorOpen(false)}
        />
      )}
      {newExerciseName !== null && (
        <ExerciseForm
          initialValues={{ name: newExerciseName }}
          onSave={openExercise}
          onClose={() => setNewExerciseName(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ ad: { marginBottom: spacing.md } });
