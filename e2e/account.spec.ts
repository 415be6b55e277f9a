import { readFile } from 'node:fs/promises';

import { createAccount, openSignInForm, submitCredentials } from './support/accounts';
import type { AppDriver } from './support/app-driver';
import { SERVER_LOG_PATH } from './support/environment';
import { expect, test } from './support/fixtures';

let email: string;

test.beforeEach(async ({ app }) => {
  await app.launch('sessions-5');
  await openSignInForm(app);
  email = await createAccount(app);
  await app.getText('Synced').waitFor();
});

async function signInWithOwnSplit(app: AppDriver) {
  await app.launch('fresh-install');
  await app.tapButtons('Get started', 'Use this split');
  await openSignInForm(app);
  await submitCredentials(app, 'Sign in', ` ${email.toUpperCase()} `);
  await app.getText('Synced').waitFor();
}

test('a finished session appears on another open phone', async ({ app, secondApp }) => {
  await signInWithOwnSplit(secondApp);
  await secondApp.tapButtons('Back');
  await secondApp.openTab('History');

  await app.tapButtons('Back');
  await app.openTab('Today');
  await app.tapButtons('Start', 'Done', 'Finish', 'Finish workout', 'Save');

  await expect(secondApp.getHistoryRows()).toHaveCount(6);
});

test("a split picked before signing in gives way to the account's plan", async ({ secondApp }) => {
  await signInWithOwnSplit(secondApp);

  await secondApp.tapButtons('Back');
  await secondApp.openTab('Week');

  await expect(secondApp.getButton(/, 5 exercises/)).toContainText([
    'MonPush',
    'TuePull',
    'ThuPush',
    'FriPull',
    'SatLegs',
  ]);
  await expect(secondApp.getText('Not on a day')).toBeHidden();
});

test('a change made offline syncs on reconnecting', async ({ app, context }) => {
  await context.setOffline(true);
  await app.tapButtons('Back', /^Body stats/);
  await app.enterNumber(/^Weight/, 80);
  await app.tapButtons('Back');
  await expect(app.getText('Will sync when online')).toBeVisible();

  await context.setOffline(false);

  await expect(app.getText('Synced')).toBeVisible();
});

test('a lapse in the store stops the sync', async ({ app, page }) => {
  // The server judges expiry by its own clock.
  await page.clock.setSystemTime(Date.now());

  await page.evaluate(() => devServices.billing.lapsePurchase());

  await expect(app.getText('Log stays on this phone')).toBeVisible();
});

test('a mailed code sets a new password', async ({ app }) => {
  await app.tapButtons('Sign out');
  await app.fillField('Email', email);
  await app.tapButtons('Forgot password?', 'Send code');
  await app.getByRole('heading', 'Check your email').waitFor();
  const mail = (await readFile(SERVER_LOG_PATH, 'utf8')).split(`To: ${email}`)[1];

  await app.fillField('Code', mail?.match(/\s(\d{6})[\s.]/)?.[1] ?? '');
  await app.fillField('New password', 'another-long-one-7');
  await app.tapButtons('Set password');

  await expect(app.getText('Synced')).toBeVisible();
});

test('deleting the account keeps the log on the phone', async ({ app }) => {
  await app.tapButtons('Delete account');
  await app.getByRole('dialog').waitFor();
  await app.tapButtons('Delete account');
  await app.getByRole('heading', 'Welcome back').waitFor();

  await app.tapButtons('Back');
  await app.openTab('History');

  await expect(app.getHistoryRows()).toHaveCount(5);
});

test('a data request offers a download', async ({ app }) => {
  await app.tapButtons(/^Request my data/);

  await expect(app.getButton(/^Download my data/)).toBeVisible();
});

test('Google sign-in to another account asks before adding the log', async ({ app }) => {
  await app.tapButtons('Sign out', 'Continue with Google');

  await expect(app.getByRole('dialog', 'This log is from another account')).toBeVisible();
});
