import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { checkResponse, readResponse } from '@/api/client';
import { Button } from '@/components/base/button';
import { ErrorText } from '@/components/base/error-text';
import { FormTextField } from '@/components/base/form-text-field';
import { Text } from '@/components/base/text';
import { TextButton } from '@/components/base/text-button';
import { FormLayout } from '@/components/layout/form-layout';
import { useBackButton } from '@/components/sheets/use-back-button';

import { EmailField, PasswordField } from './credential-fields';
import { resetConfirmationSchema, resetRequestSchema } from './credential-schemas';
import { showFormError } from './request-errors';
import { useSignIn } from './use-sign-in';

function CodeRequestForm({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactElement {
  const { api } = useSignIn();
  const form = useForm({ defaultValues: { email }, resolver: zodResolver(resetRequestSchema) });
  const request = useMutation({
    mutationFn: (body: { email: string }) =>
      checkResponse(api.POST('/auth/password-reset', { body })),
    onSuccess: (_data, body) => onSent(body.email),
    onError: (error) => showFormError(error, ['email'], form.setError),
  });
  const submitForm = form.handleSubmit((values) => request.mutate(values));
  return (
    <FormLayout
      footer={<Button label="Send code" isBusy={request.isPending} onPress={submitForm} />}
    >
      <Text role="heading" variant="title">
        Forgot your password?
      </Text>
      <Text color="textMuted">{"We'll email you a code to set a new one."}</Text>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorText message={form.formState.errors.root?.message} />
    </FormLayout>
  );
}

function NewPasswordForm({
  email,
  onRequestAgain,
}: {
  email: string;
  onRequestAgain: () => void;
}): ReactElement {
  const { api, acceptResult, otherAccountPrompt } = useSignIn();
  const form = useForm({
    defaultValues: { code: '', password: '' },
    resolver: zodResolver(resetConfirmationSchema),
  });
  const request = useMutation({
    mutationFn: (values: { code: string; password: string }) =>
      readResponse(api.POST('/auth/password-reset/confirm', { body: { email, ...values } })).then(
        acceptResult,
      ),
    onError: (error) => showFormError(error, ['code', 'password'], form.setError),
  });
  const submitForm = form.handleSubmit((values) => request.mutate(values));
  return (
    <FormLayout
      footer={<Button label="Set password" isBusy={request.isPending} onPress={submitForm} />}
    >
      <Text role="heading" variant="title">
        Check your email
      </Text>
      <Text color="textMuted">{`If ${email} has an account, a code is on its way.`}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submitForm}
      />
      <ErrorText message={form.formState.errors.root?.message} />
      <TextButton label="Get a new code" color="accent" isSmall onPress={onRequestAgain} />
      {otherAccountPrompt}
    </FormLayout>
  );
}

export function PasswordReset({
  initialEmail,
  onBack,
}: {
  initialEmail: string;
  onBack: () => void;
}): ReactElement {
  const [{ email, isSent }, setProgress] = useState({ email: initialEmail, isSent: false });
  useBackButton(onBack);
  return isSent ? (
    <NewPasswordForm email={email} onRequestAgain={() => setProgress({ email, isSent: false })} />
  ) : (
    <CodeRequestForm
      email={email}
      onSent={(sentEmail) => setProgress({ email: sentEmail, isSent: true })}
    />
  );
}
