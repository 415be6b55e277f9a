import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, MAX_FONT_SCALE, radii, spacing, typography } from '@/constants/theme';

import { ErrorText } from './error-text';
import { SectionLabel } from '../layout/section-label';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in the theme's colors, without a frame. */
export function Input({ style, ...props }: InputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accentMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hidesLabel?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hidesLabel,
  error,
  leading,
  trailing,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hidesLabel && <SectionLabel text={label} />}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <Input
          aria-label={label}
          style={[styles.framedInput, props.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentMuted },
  invalid: { borderColor: colors.danger },
  framedInput: { flex: 1, minWidth: 0, minHeight: 48, paddingRight: spacing.md },
  multiline: {
    minHeight: 92,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
