import { createAccount, openSignInForm, submitCredentials } from './support/accounts';
import { expect, test } from './support/fixtures';

test('Split setup', async ({ app }) => {
  await app.launch('fresh-install', 'sun');

  await app.tapButtons('Get started');
  await app.tapControl('radio', /^Push/);
  await app.tapButtons('Use this split');
  await app.openTab('Week');

  await expect(app.getButton(/^\w+day, /)).toContainText([
    'Push',
    'Rest',
    'Pull',
    'Rest',
    'Legs',
    'Rest',
    'Rest',
  ]);
});

test('Prefilled sets', async ({ app }) => {
  await app.launch('techniques', 'mon');

  await app.tapButtons('Start');

  await expect(app.getSetCells()).toHaveText(['60', '8', '60', '8', '60', '8']);
});

test('Rest timer', async ({ app, page }) => {
  await app.launch('techniques', 'mon');
  await app.tapButtons('Start');
  await page.clock.setFixedTime('2027-01-11T18:05:00Z');

  await app.tapButtons('Done');

  await expect(app.getByRole('timer')).toHaveAccessibleName('Rest, 90 seconds left');
  await page.clock.setFixedTime('2027-01-11T18:05:10Z');
  await expect(app.getByRole('timer')).toHaveAccessibleName('Rest, 80 seconds left');
});

test('Rest off', async ({ app }) => {
  await app.launch('techniques', 'tue');

  await app.tapButtons('Start', 'Done');

  await expect(app.getByRole('checkbox', 'Set 1 done')).toBeChecked();
  await expect(app.getByRole('timer')).toBeHidden();
});

test('Superset', async ({ app }) => {
  await app.launch('techniques', 'wed');
  await app.tapButtons('Start');

  await app.logSets(1);
  await expect(app.getExerciseTitle()).toHaveText('Triceps Pushdown');
  await expect(app.getByRole('timer')).toBeHidden();

  await app.logSets(1);
  await expect(app.getByRole('timer')).toBeVisible();
});

test('Drop set', async ({ app }) => {
  await app.launch('techniques', 'thu');

  await app.tapButtons('Start', 'Done');

  await expect(app.getFocusPanel()).toContainText('Drop set');
  await expect(app.getExerciseTitle()).toHaveText('Leg Extension');
  await expect(app.getByRole('timer')).toBeHidden();
});

test('Plate calculator', async ({ app }) => {
  await app.launch('empty-week', 'mon', '/library');

  await app.tapButtons('Plate calculator');
  await app.enterNumber(/^Total weight/, 100);

  await expect(app.getText('25 + 15')).toBeVisible();
});

test('Progressive overload', async ({ app }) => {
  await app.launch('sessions-0', 'mon');
  await app.tapButtons('Start');
  // The warmup and every set of the bench press, then two of the three sets of the overhead press.
  await app.logSets(6);
  await app.tapButtons('Finish', 'Finish workout');
  await expect(app.getByRole('radiogroup')).toHaveAccessibleName('Barbell Bench Press');

  await app.tapControl('radio', 'Raise');
  await app.tapButtons('Save', 'Start Push');

  await expect(app.getButton(/^Set \d weight/)).toHaveText(['85', '85', '85']);
});

test('Body weight sync', async ({ app }) => {
  await app.launch('empty-week', 'mon', '/profile');
  await app.tapButtons(/^Body weight/);
  await app.enterNumber('Log weight', 80);

  await app.tapButtons('Back', /^Body stats/);
  await app.enterNumber('Weight Logged today 80 kg', 79);

  await app.tapButtons('Back', /^Body weight/);
  await expect(app.getButton(/kg$/)).toHaveAccessibleName('Today 79 kg');
});

test('Cloud restore', async ({ app, secondApp }) => {
  await app.launch('sessions-5');
  await openSignInForm(app);
  const email = await createAccount(app);
  await expect(app.getText('Synced')).toBeVisible();

  await secondApp.launch('fresh-install');
  await secondApp.tapButtons('I already have an account');
  await submitCredentials(secondApp, 'Sign in', email);
  await secondApp.openTab('History');

  await expect(secondApp.getHistoryRows()).toHaveCount(5);
});

test('Guest history', async ({ app, context }) => {
  await app.launch('techniques', 'tue');
  await context.setOffline(true);

  await app.tapButtons('Start');
  await app.logSets(3);
  await app.tapButtons('Finish', 'Save');
  await app.openTab('History');

  await expect(app.getHistoryRows()).toContainText(['1,440 kg, 3 sets']);
});

test('Ads removed', async ({ app, page }) => {
  await app.launch('techniques');

  await app.tapButtons(/^Ad /);
  await app.tapControl('radio', /^One-time/);
  await app.tapButtons(/^Continue/, 'Done');

  await app.getButton('Start').waitFor();
  await expect(app.getButton(/^Ad /)).toBeHidden();
  await page.reload();
  await app.getButton('Start').waitFor();
  await expect(app.getButton(/^Ad /)).toBeHidden();
});
