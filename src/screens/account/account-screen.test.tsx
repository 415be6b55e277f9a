import { fireEvent, screen } from 'expo-router/testing-library';

import { EMAIL } from '@test/phone';
import { createOnboardedPhone, pressButtons, renderApp } from '@test/render-app';

async function submitSignIn(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'plates-and-chalk');
  await pressButtons('Sign in');
}

it('shows an invalid email beside its field', async () => {
  await renderApp(createOnboardedPhone(), '/account');

  await submitSignIn('lifter');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an email like you@example.com.');
});

it.each([
  ['offline', "Couldn't connect. Check that you're online and try again."],
  [429, 'Refused with 429.'],
] as const)('explains the failure %p', async (failure, expectedMessage) => {
  const phone = createOnboardedPhone();
  phone.services.apiTransport.failure = failure;
  await renderApp(phone, '/account');

  await submitSignIn(EMAIL);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('shows a request in progress', async () => {
  const phone = createOnboardedPhone();
  phone.services.apiTransport.delayMs = 5000;
  await renderApp(phone, '/account');

  await submitSignIn(EMAIL);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});
