import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/base/error-text';
import { Icon } from '@/components/base/icon';
import { Input } from '@/components/base/text-field';
import { sizes, spacing, typography } from '@/constants/theme';

import type { WorkoutFormValues } from './use-workout-form';

/** A longer name steps down in size, and then wraps. */
const MAX_TITLE_LENGTH = 17;
const MAX_SINGLE_LINE_LENGTH = 24;

export function NameField({ control }: { control: Control<WorkoutFormValues> }): ReactElement {
  return (
    <Controller
      control={control}
      name="workout.name"
      render={({ field, fieldState }) => (
        <View style={styles.field}>
          <Input
            ref={field.ref}
            aria-label="Workout name"
            placeholder="Workout name"
            value={field.value}
            // Android would select everything again when the font size steps down.
            selectTextOnFocus={Platform.OS !== 'android'}
            returnKeyType="done"
            multiline
            numberOfLines={field.value.length > MAX_SINGLE_LINE_LENGTH ? 2 : 1}
            submitBehavior="blurAndSubmit"
            style={[styles.input, field.value.length > MAX_TITLE_LENGTH && styles.longName]}
            onChangeText={(text) => field.onChange(text.replaceAll('\n', ' '))}
          />
          <View style={styles.pencil}>
            <Icon name="pencil" />
          </View>
          <ErrorText message={fieldState.error?.message} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: -spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    paddingRight: spacing.xl,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
  longName: { paddingTop: spacing.sm, fontSize: typography.heading.fontSize },
  pencil: { position: 'absolute', top: spacing.md, right: 0, pointerEvents: 'none' },
});
