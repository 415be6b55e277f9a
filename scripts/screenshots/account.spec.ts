import { test } from './fixtures';
import { createAccount, openSignInForm, submitCredentials } from '../../e2e/support/accounts';

test('premium', async ({ app, page, capture }) => {
  await app.launch('regular', 'thu', '/profile');
  await page.evaluate(() => devServices.billing.setBehavior('failure'));
  await app.tapButtons(/^Premium/);
  await capture('premium-unreachable');
  await page.evaluate(() => devServices.billing.setBehavior('cancel'));
  await app.tapButtons('Try again');
  await capture('premium');
  await app.tapButtons('Restore');
  await capture('premium-nothing-to-restore');
  await app.tapButtons(/^Continue/);
  await capture('premium-cancelled');
  await page.evaluate(() => devServices.billing.setBehavior('success'));
  await app.tapButtons(/^Continue/);
  await capture('premium-purchased');
  await app.tapButtons('Done', /^Premium/);
  await capture('premium-active');
  await page.evaluate(() => devServices.billing.lapsePurchase());
  await capture('premium-lapsed');
  await page.evaluate(() => devServices.billing.setBehavior('pending'));
  await app.tapButtons(/^Continue/);
  await capture('premium-purchasing');
});

test('settings', async ({ app, page, capture }) => {
  await app.launch('regular', 'thu');
  await page.evaluate(() => {
    devServices.notifier.permission = 'denied';
    devServices.billing.setBehavior('pending');
  });
  await app.openTab('Profile');
  await app.tapButtons(/^Rest alerts/);
  await capture('profile-rest-alerts-blocked');
  await app.closeSheet();
  await app.tapButtons(/^About/);
  await capture('profile-about');
  await app.closeSheet();
  await app.tapButtons(/^Premium/);
  await capture('premium-loading');
});

test('an account', async ({ app, context, capture }) => {
  await app.launch('sessions-5', 'thu');
  await openSignInForm(app);
  await submitCredentials(app, 'Sign in', 'lifter@example.com');
  await app.getByRole('alert').waitFor();
  await capture('account-sign-in');
  await app.tapButtons('Forgot password?');
  await capture('account-forgot-password');
  await app.tapButtons('Send code');
  await capture('account-new-password');
  await app.tapButtons('Back');
  await app.tapControl('radio', 'Create account');
  await submitCredentials(app, 'Create account', 'lifter', 'short');
  await capture('account-sign-up-errors');
  await createAccount(app);
  await app.getText('Synced').waitFor();
  await app.tapButtons(/^Request my data/);
  await capture('account-synced');
  await context.setOffline(true);
  await app.tapButtons('Sync now');
  await capture('account-offline');
  await app.tapButtons('Delete account');
  await capture('account-delete');
});
