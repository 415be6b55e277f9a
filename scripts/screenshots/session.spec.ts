import { test } from './fixtures';

test('a session', async ({ app, capture }) => {
  await app.launch('premium-year', 'thu');
  await app.tapButtons('Start');
  await capture('session-warmup');
  await app.logSets(2, 270);
  await app.advanceTime(18);
  await capture('session-rest');
  await app.tapButtons('Skip rest');
  await capture('session-set');
  await app.tapButtons(/^Set 2 weight/, '8', '5');
  await capture('session-keypad');
  await app.tapButtons('0', '0', 'OK');
  await capture('session-keypad-error');
  await app.tapButtons('Delete digit', 'Delete digit', 'OK', /^Next:/);
  await capture('session-queue');
  await app.closeSheet();
  await app.logSets(10, 200);
  await capture('session-superset');
  await app.advanceTime(100);
  await capture('session-rest-over');
  await app.tapButtons(/^Next:/);
  await capture('session-queue-late');
  await app.closeSheet();
  await app.logSets(3, 120);
  await capture('session-last-exercise');
  await app.logSets(1, 60);
  await capture('session-all-done');
  await app.tapButtons('Finish');
  await capture('summary');
  await app.tapControl('radio', 'Raise');
  await app.fillField('Note', 'Bench moved well.');
  await capture('summary-overload');
});

test('the sheets of a session', async ({ app, capture }) => {
  await app.launch('pounds', 'thu');
  await app.tapButtons('Start', 'Finish');
  await capture('session-discard');
  await app.tapButtons('Keep going');
  await app.logSets(2, 270);
  await app.tapButtons('Plates');
  await capture('session-plates');
  await app.closeSheet();
  await app.tapButtons('Exercise menu');
  await capture('session-menu');
  await app.tapButtons('Form and note');
  await capture('session-form');
  await app.closeSheet();
  await app.tapButtons(
    /of 60 min/,
    'Decrease target',
    'Decrease target',
    'Decrease target',
    'Decrease target',
  );
  await capture('session-fit');
  await app.tapButtons('Only change the target', /^Next:/, 'Swap');
  await capture('session-swap');
  await app.tapButtons(/^Dumbbell Shoulder Press/, /^Set 2 options/);
  await capture('session-set-menu');
  await app.tapButtons(/^Add a drop/);
  await app.logSets(1);
  await capture('session-drop-set');
  await app.tapButtons('Finish');
  await capture('session-finish-early');
  await app.tapButtons('Finish workout');
  await capture('summary-plan-changes');
});

test('a timed set', async ({ app, capture }) => {
  await app.launch('techniques', 'fri');
  await app.tapButtons('Start');
  await capture('session-timed');
  await app.logSets(2);
  await capture('session-bodyweight');
});

test('the longest session', async ({ app, capture }) => {
  await app.launch('longest');
  await app.tapButtons('Start');
  await app.logSets(12);
  await capture('session-longest');
  await app.tapButtons(/^Next:/);
  await capture('session-queue-longest');
  await app.tapButtons('Do now');
  await capture('session-longest-name');
});
