import { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

test('a fresh install logs its first set in 4 taps', async ({ app }) => {
  await app.launch('fresh-install');

  await app.tapButtons('Get started', 'Use this split', 'Start', 'Done');

  await expect(app.getByRole('checkbox', 'Set 1 done')).toBeChecked();
});

test('Today rolls over at midnight', async ({ app }) => {
  await app.launch('techniques', 'sun');

  await app.advanceTime(6 * 60 * 60);

  await expect(app.getByRole('heading', 'Straight sets')).toBeVisible();
});

test.describe('in a session', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch('techniques');
    await app.tapButtons('Start');
  });

  test('a relaunch resumes at the same set with the right rest left', async ({ app, page }) => {
    await page.clock.setFixedTime('2027-01-11T18:05:00Z');
    await app.tapButtons('Done');

    await page.clock.setFixedTime('2027-01-11T18:06:00Z');
    await page.goto('/');

    await expect(app.getFocusPanel()).toContainText('Set 2 of 3');
    await expect(app.getByRole('timer')).toHaveAccessibleName('Rest, 30 seconds left');
  });

  test('a relaunch on Summary reopens it with the note', async ({ app, page }) => {
    await app.tapButtons('Done', 'Finish', 'Finish workout');
    await app.fillField('Note', 'Felt strong');

    await page.goto('/');

    await expect(app.getByRole('textbox', 'Note')).toHaveValue('Felt strong');
  });

  test('a change of time zone keeps the date and the sets', async ({ app, browser, context }) => {
    await app.logSets(2);
    const { origins } = await context.storageState();
    const aucklandContext = await browser.newContext({
      timezoneId: 'Pacific/Auckland',
      storageState: { cookies: [], origins },
    });
    const aucklandApp = new AppDriver(await aucklandContext.newPage());

    await aucklandApp.page.clock.install({ time: '2027-01-11T18:10:00Z' });
    await aucklandApp.page.goto('/');
    await aucklandApp.tapButtons('Finish', 'Finish workout', 'Save');
    await aucklandApp.openTab('History');

    await expect(aucklandApp.getHistoryRows()).toHaveAccessibleName(/Monday 11 January.*2 sets/);
    await aucklandContext.close();
  });

  test("Summary's back button resumes the session", async ({ app }) => {
    await app.tapButtons('Done', 'Finish', 'Finish workout', 'Back to workout');

    await expect(app.getFocusPanel()).toContainText('Set 2 of 3');
  });

  test('the keypad edits the weight, then the reps', async ({ app }) => {
    await app.tapButtons(/^Set 2 weight/, '6', '2', '.', '5', 'Reps', '−1', 'OK');

    await expect(app.getSetCells()).toHaveText(['60', '8', '62.5', '7', '62.5', '8']);
  });

  test('the set just logged is one tap away after focus moves on', async ({ app }) => {
    await app.logSets(3);

    await app.enterNumber(/^Correct Barbell Bench Press/, 6);

    await expect(app.getButton('Correct Barbell Bench Press, 60 × 6')).toBeVisible();
  });

  test('the bar above the tabs returns to the session', async ({ app }) => {
    await app.tapButtons('Minimize workout');
    await app.openTab('History');

    await app.tapButtons('Return to Straight sets');

    await expect(app.getFocusPanel()).toBeVisible();
  });

  test('starting another workout can discard this one', async ({ app }) => {
    await app.tapButtons('Minimize workout');
    await app.tapControl('radio', /^Wednesday/);

    await app.tapButtons('Start now', 'Discard and start');

    await expect(app.getExerciseTitle()).toHaveText('Lateral Raise');
  });

  test('Discard returns to the planned day', async ({ app }) => {
    await app.tapButtons('Done', 'Exercise menu', 'Discard workout');
    await app.getByRole('dialog', 'Discard Straight sets?').waitFor();

    await app.tapButtons('Discard workout');

    await expect(app.getButton('Start')).toBeVisible();
  });
});
