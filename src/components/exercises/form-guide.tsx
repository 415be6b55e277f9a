import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORM_MEDIA } from '@/catalog/form-media.generated';
import { colors, spacing } from '@/constants/theme';
import type { Exercise } from '@/domain/exercise';
import { formatMuscles } from '@/domain/text/exercise-text';

import { MuscleMap } from './muscle-map';
import { Caption, Text } from '../base/text';
import { Card, ListCard } from '../layout/card';
import { Fill, Row } from '../layout/row';

interface FormGuideProps {
  exercise: Exercise;
}

/** The start and end frames. A custom exercise has none. */
export function FormFrames({ exercise }: FormGuideProps): ReactElement | null {
  const media = exercise.mediaKey ? FORM_MEDIA[exercise.mediaKey]?.() : undefined;
  if (!media) return null;
  return (
    <Card style={styles.frames}>
      <Image
        accessible
        alt={`${exercise.name}, start position`}
        source={media.start}
        style={styles.frame}
      />
      <Image
        accessible
        alt={`${exercise.name}, end position`}
        source={media.end}
        style={styles.frame}
      />
    </Card>
  );
}

export function MuscleCard({ exercise }: FormGuideProps): ReactElement {
  return (
    <Card style={styles.muscles}>
      <MuscleMap exercise={exercise} height={156} />
      <Fill style={styles.muscleNames}>
        <View>
          <Caption>Main</Caption>
          <Text variant="bodyStrong" color="accent">
            {formatMuscles(exercise.primaryMuscles)}
          </Text>
        </View>
        {exercise.secondaryMuscles.length > 0 && (
          <View>
            <Caption>Also works</Caption>
            <Text variant="bodyStrong">{formatMuscles(exercise.secondaryMuscles)}</Text>
          </View>
        )}
      </Fill>
    </Card>
  );
}

export function FormSteps({ exercise }: FormGuideProps): ReactElement | null {
  if (exercise.formSteps.length === 0) return null;
  return (
    <ListCard>
      {exercise.formSteps.map((step, index) => (
        <Row key={index} style={styles.step}>
          <Text variant="displayMedium" color="accent">
            {index + 1}
          </Text>
          <Fill>
            <Text>{step}</Text>
          </Fill>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  frames: { flexDirection: 'row', padding: spacing.sm, backgroundColor: colors.mediaBackground },
  frame: { flex: 1, aspectRatio: 1 },
  muscles: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  muscleNames: { gap: spacing.md, paddingVertical: spacing.sm },
  step: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
