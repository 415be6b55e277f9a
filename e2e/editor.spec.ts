import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.launch('techniques', 'mon', '/week'));

test('two days swap their workouts', async ({ app }) => {
  await app.tapButtons('Straight sets menu', 'Move or swap day', 'Tuesday Swaps with No rest');

  await expect(app.getButton(/^(Monday|Tuesday), /)).toContainText(['No rest', 'Straight sets']);
});

test('a deleted workout comes back with Undo', async ({ app }) => {
  await app.tapButtons('Straight sets menu', 'Delete workout');
  await app.getButton(/^Monday, Rest/).waitFor();

  await app.tapButtons('Undo');

  await expect(app.getButton(/^Monday, Straight sets/)).toBeVisible();
});

test('a rest day takes an existing workout', async ({ app }) => {
  await app.tapButtons(/^Sunday/, 'Use an existing workout', /^Superset/);

  await expect(app.getButton(/^Sunday, Superset/)).toBeVisible();
});

test('an invalid Save says what is allowed', async ({ app }) => {
  await app.tapButtons(/^Monday/);
  await app.fillField('Workout name', '   ');

  await app.tapButtons('Save');

  await expect(app.getByRole('alert')).toHaveText('Enter a name of 1 to 40 characters.');
});

test('discarded changes leave the workout as it was', async ({ app }) => {
  await app.tapButtons(/^Monday/, /^Dumbbell Curl/, 'Remove');

  await app.tapButtons('Close', 'Discard changes');

  await expect(app.getButton(/^Monday, Straight sets, 3 exercises/)).toBeVisible();
});

test('an editor without changes closes without asking', async ({ app }) => {
  await app.tapButtons(/^Monday/, /^Dumbbell Curl/, 'Remove', 'Undo', 'Close');

  await expect(app.getByRole('heading', 'Week')).toBeVisible();
});

test('dragging moves a superset as one', async ({ app }) => {
  await app.tapButtons(/^Wednesday/);

  await app.dragExercise('dumbbell-curl', 'lateral-raise');
  await app.tapButtons('Save', 'Superset menu', 'Start now');

  await expect(app.getExerciseTitle()).toHaveText('Dumbbell Curl');
  await expect(app.getNextLine()).toContainText('Lateral Raise');
});

test('Fit to target brings the draft within its target', async ({ app, page }) => {
  await app.tapButtons(/^Monday/);
  await app.enterNumber(/^Target/, 25);

  await app.tapButtons('Fit to target', 'Apply');

  await expect(page.getByLabel('Estimated: 25 minutes')).toBeVisible();
});

test('an exercise created in the picker is added to the workout', async ({ app }) => {
  await app.tapButtons(/^Monday/, 'Add exercises');
  await app.fillField('Search exercises', 'Zorblax');
  await app.tapButtons('Create it', /^Main muscle/);
  await app.tapControl('checkbox', 'Lats');

  await app.tapButtons('Save exercise', 'Add 1 exercise');

  await expect(app.getButton(/^Zorblax/)).toBeVisible();
});
