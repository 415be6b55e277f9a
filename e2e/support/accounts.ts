import { randomUUID } from 'node:crypto';

import type { AppDriver } from './app-driver';

export const PASSWORD = 'plates-and-chalk-9';

export async function submitCredentials(
  app: AppDriver,
  buttonName: string,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.tapButtons(buttonName);
}

/** Creates an account from the open sign-in form, and returns its email. */
export async function createAccount(app: AppDriver): Promise<string> {
  const email = `lifter-${randomUUID().slice(0, 6)}@example.com`;
  await app.tapControl('radio', 'Create account');
  await submitCredentials(app, 'Create account', email);
  return email;
}

export async function openSignInForm(app: AppDriver): Promise<void> {
  await app.openTab('Profile');
  await app.tapButtons(/^Sign in/);
}
