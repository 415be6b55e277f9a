import { test } from './fixtures';

test('the week', async ({ app, capture }) => {
  await app.launch('regular', 'thu', '/week');
  await capture('week');
  await app.tapButtons('Legs menu');
  await capture('week-workout-menu');
  await app.tapButtons('Move or swap day');
  await capture('week-move');
  await app.closeSheet();
  await app.tapButtons('Week menu', 'Switch split');
  await capture('week-switch-split');
  await app.tapButtons('Use this split');
  await capture('week-unscheduled');
});

test('the empty week', async ({ app, capture }) => {
  await app.launch('empty-week', 'thu', '/week');
  await capture('week-empty');
});

test('editing a workout', async ({ app, capture }) => {
  await app.launch('regular', 'thu', '/week');
  await app.tapButtons(/^Monday/);
  await capture('editor');
  await app.tapButtons(/^Incline Dumbbell Press/, '+ Add set');
  await app.tapControl('checkbox', 'Row 4 is a drop set');
  await capture('editor-entry');
  await app.tapButtons(/^Set 2 weight/, '2', '8');
  await capture('editor-keypad');
  await app.tapButtons('OK', /^Note/);
  await capture('editor-note');
  await app.closeSheet('Done');
  await app.closeSheet('Done');
  await app.enterNumber(/^Target/, 45);
  await app.tapControl('checkbox', 'Tuesday');
  await app.fillField('Workout name', '');
  await app.tapButtons('Save');
  await capture('editor-invalid-and-over-target');
  await app.tapButtons('Fit to target');
  await capture('editor-fit');
  await app.tapButtons('Apply', 'Close');
  await capture('editor-unsaved-changes');
});

test('a new workout', async ({ app, capture }) => {
  await app.launch('techniques', 'thu', '/week');
  await app.tapButtons(/^Sunday/);
  await capture('editor-new');
  await app.tapButtons('Add exercises');
  for (const name of [/^Barbell Back Squat/, /^Overhead Press/, /^Deadlift/]) {
    await app.tapControl('checkbox', name);
  }
  await capture('editor-picker');
});

test('the longest workout', async ({ app, capture }) => {
  await app.launch('longest', 'thu', '/week');
  await capture('week-longest');
  await app.tapButtons(/^Monday/);
  await capture('editor-longest');
});
