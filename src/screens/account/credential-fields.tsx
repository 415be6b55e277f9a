import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/base/form-text-field';
import { IconButton } from '@/components/base/icon-button';

import { NEW_PASSWORD_HINT } from './credential-schemas';

type FieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values, Values>>;

export function EmailField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FieldProps<Values> & { isNew: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      placeholder={isNew ? NEW_PASSWORD_HINT : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
