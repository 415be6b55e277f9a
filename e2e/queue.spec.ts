import { expect, test } from './support/fixtures';

test.describe('with bench press, overhead press and curls to do', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch('techniques');
    await app.tapButtons('Start');
  });

  test('a taken next machine costs two taps', async ({ app }) => {
    await app.tapButtons(/^Next:/, 'Do last');

    await expect(app.getButton(/^Next: Dumbbell Curl/)).toBeVisible();
  });

  test('a taken current machine costs two taps', async ({ app }) => {
    await app.tapButtons(/^Next:/, 'Do now');

    await expect(app.getButton(/^Overhead Press Exercise 1/)).toBeVisible();
  });

  test('dragging reorders the queue', async ({ app }) => {
    await app.tapButtons(/^Next:/);

    await app.dragExercise('dumbbell-curl', 'barbell-bench-press');

    await expect(app.getExerciseTitle()).toHaveText('Dumbbell Curl');
  });

  test('Swap offers the same muscle first', async ({ app }) => {
    await app.tapButtons(/^Next:/, 'Swap');

    await expect(app.getButton(/(Barbell|Dumbbell|Machine), /).first()).toContainText(
      'front shoulders',
    );
  });

  test('a swap survives a relaunch', async ({ app, page }) => {
    await app.tapButtons(/^Next:/, 'Swap', /^Dumbbell Shoulder Press/);

    await page.reload();

    await expect(app.getNextLine()).toContainText('Next: Dumbbell Shoulder Press');
  });

  test('Undo takes back a skip', async ({ app }) => {
    await app.tapButtons(/^Next:/, 'Skip');
    await app.closeSheet();
    await expect(app.getNextLine()).toContainText('Dumbbell Curl');

    await app.tapButtons('Undo');

    await expect(app.getNextLine()).toContainText('Overhead Press');
  });

  test('an added exercise comes last', async ({ app }) => {
    await app.logSets(6);
    await app.tapButtons(/^Last exercise/, 'Add exercise');

    await app.pickExercises('Plank');

    await expect(app.getNextLine()).toContainText('Next: Plank');
  });

  test("a finished exercise's sets can be corrected", async ({ app }) => {
    await app.logSets(4);
    await app.tapButtons(/^Next:/, /^Barbell Bench Press 3 of 3/, 'Edit sets');

    await app.enterNumber(/^Set 1 reps/, 5);

    await expect(app.getSetCells()).toHaveText(['60', '5', '60', '8', '60', '8']);
  });

  test("lowering today's target cuts sets", async ({ app }) => {
    await app.tapButtons(/of 60 min/);
    await app.enterNumber(/^Target/, 26);

    await app.tapButtons('Apply for today');

    await expect(app.getNextLine()).toContainText('2 × 8 at 50 kg');
  });

  test('Summary carries a reorder into the plan on request', async ({ app }) => {
    await app.tapButtons(/^Next:/, 'Do now', 'Done', 'Finish', 'Finish workout');

    await app.tapControl('switch', /^Update plan: Exercise order/);
    await app.tapButtons('Save', 'Start Straight sets');

    await expect(app.getExerciseTitle()).toHaveText('Overhead Press');
  });
});

test('the Next line and the focused row stay in view on a small phone with 23 sets', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launch('longest');
  await app.tapButtons('Start');

  await app.logSets(12);

  await expect(app.getNextLine()).toBeInViewport({ ratio: 1 });
  await expect(app.getByRole('checkbox', 'Set 13 done')).toBeInViewport({ ratio: 1 });
});
