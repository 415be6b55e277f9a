import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { type ApiSchemas, readResponse } from '@/api/client';
import { Button } from '@/components/base/button';
import { ErrorText } from '@/components/base/error-text';
import { SegmentedControl } from '@/components/base/segmented-control';
import { Text } from '@/components/base/text';
import { TextButton } from '@/components/base/text-button';
import { FormLayout } from '@/components/layout/form-layout';
import { Fill, Row } from '@/components/layout/row';
import { useStores } from '@/store/stores-context';

import { EmailField, PasswordField } from './credential-fields';
import { signInSchema, signUpSchema } from './credential-schemas';
import { showFormError } from './request-errors';
import { useSignIn } from './use-sign-in';

const SIGN_IN = {
  label: 'Sign in',
  title: 'Welcome back',
  path: '/auth/login',
  schema: signInSchema,
} as const;
const SIGN_UP = {
  label: 'Create account',
  title: 'Join Ironweek',
  path: '/auth/signup',
  schema: signUpSchema,
} as const;
const MODE_OPTIONS = [SIGN_IN, SIGN_UP].map((mode) => ({ value: mode, label: mode.label }));

export function SignInForm({
  onForgotPassword,
}: {
  onForgotPassword: (email: string) => void;
}): ReactElement {
  const { googleSignIn } = useStores().services;
  const { api, acceptResult, otherAccountPrompt } = useSignIn();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [mode, setMode] = useState<typeof SIGN_IN | typeof SIGN_UP>(SIGN_IN);
  const form = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(mode.schema),
  });
  const onError = (error: Error): void =>
    showFormError(error, ['email', 'password'], form.setError);

  const passwordRequest = useMutation({
    mutationFn: (body: ApiSchemas['Credentials']) =>
      readResponse(api.POST(mode.path, { body })).then(acceptResult),
    onError,
  });
  const googleRequest = useMutation({
    async mutationFn() {
      form.clearErrors();
      const idToken = await googleSignIn?.requestIdToken();
      if (idToken)
        await acceptResult(await readResponse(api.POST('/auth/google', { body: { idToken } })));
    },
    onError,
  });
  const submitForm = form.handleSubmit((credentials) => passwordRequest.mutate(credentials));

  return (
    <FormLayout
      footer={
        <>
          <Button
            label={mode.label}
            isBusy={passwordRequest.isPending}
            disabled={googleRequest.isPending}
            onPress={submitForm}
          />
          {googleSignIn && !isKeyboardVisible && (
            <Button
              label="Continue with Google"
              icon="logo-google"
              variant="secondary"
              isBusy={googleRequest.isPending}
              disabled={passwordRequest.isPending}
              onPress={() => googleRequest.mutate()}
            />
          )}
        </>
      }
    >
      <View>
        <Text role="heading" variant="title">
          {mode.title}
        </Text>
        <Text color="textMuted">With Premium, your log follows you to any phone.</Text>
      </View>
      <SegmentedControl
        label="Account"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(nextMode) => {
          setMode(nextMode);
          form.clearErrors();
        }}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={mode === SIGN_UP}
        onSubmitEditing={submitForm}
      />
      <Row>
        <Fill>
          <ErrorText message={form.formState.errors.root?.message} />
        </Fill>
        {mode === SIGN_IN && (
          <TextButton
            label="Forgot password?"
            color="accent"
            isSmall
            onPress={() => onForgotPassword(form.getValues('email'))}
          />
        )}
      </Row>
      {otherAccountPrompt}
    </FormLayout>
  );
}
