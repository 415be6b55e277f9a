import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/base/error-text';
import { Icon } from '@/components/base/icon';
import { Input } from '@/components/base/text-field';
import { sizes, spacing, typography } from '@/constants/theme';

import type { WorkoutFormValues } from './use-workout-form';

function getNameFontSize(name: string): number {
  if (name.length > 26) return typography.bodyStrong.fontSize;
  return typography[name.length > 17 ? 'heading' : 'title'].fontSize;
}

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
            style={[styles.input, { fontSize: getNameFontSize(field.value) }]}
            onChangeText={field.onChange}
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
  },
  pencil: { position: 'absolute', top: spacing.md, right: 0, pointerEvents: 'none' },
});
