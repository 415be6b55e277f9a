import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORM_MEDIA } from '@/catalog/form-media.generated';
import { colors, radii, sizes } from '@/constants/theme';
import { useExercise } from '@/store/selectors';

import { MuscleMap } from './muscle-map';
import { Icon } from '../base/icon';

export const ExerciseThumbnail = memo(function ExerciseThumbnail({
  exerciseId,
}: {
  exerciseId: string;
}): ReactElement {
  const exercise = useExercise(exerciseId);
  const media = exercise?.mediaKey ? FORM_MEDIA[exercise.mediaKey]?.() : undefined;
  return (
    <View aria-hidden style={styles.frame}>
      {media && (
        <Image source={media.thumbnail} recyclingKey={exerciseId} style={StyleSheet.absoluteFill} />
      )}
      {!media && exercise && (
        <MuscleMap exercise={exercise} height={sizes.thumbnail} isSingleSide />
      )}
      {!exercise && <Icon name="barbell-outline" />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.mediaBackground,
  },
});
