import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

async function createMondayWorkout(app: AppDriver, ...exerciseNames: string[]) {
  await app.openTab('Week');
  await app.tapButtons(/^Monday, Rest/, 'Add exercises');
  await app.pickExercises(...exerciseNames);
}

async function saveAndStart(app: AppDriver) {
  await app.tapButtons('Save');
  await app.openTab('Today');
  await app.tapButtons('Start');
}

/** Checks each set on the panel, and whether a rest precedes it, then logs it. */
async function expectSets(app: AppDriver, expectedSets: string[]) {
  for (const expectedSet of expectedSets) {
    await expect(app.getFocusPanel().getByLabel('×')).toHaveAttribute(
      'aria-label',
      expectedSet.replace('rest, ', ''),
    );
    await expect(app.getByRole('timer')).toBeVisible({ visible: expectedSet.startsWith('rest, ') });
    await app.logSets(1);
  }
  await expect(app.getByRole('heading', 'All sets done')).toBeVisible();
}

test.beforeEach(({ app }) => app.launch('empty-week'));

test('five exercises go on a rest day in 9 taps from Week', async ({ app }) => {
  await app.openTab('Week');
  app.tapCount = 0;

  await app.tapButtons(/^Wednesday, Rest/, 'Add exercises');
  await app.pickExercises('Deadlift', 'Barbell Row', 'Lat Pulldown', 'Face Pull', 'Hammer Curl');
  await app.tapButtons('Save');

  await expect(app.getButton(/^Wednesday, Wednesday workout, 5 exercises/)).toBeVisible();
  expect(app.tapCount).toBe(9);
});

test('5 × 5 with warmups', async ({ app }) => {
  await createMondayWorkout(app, 'Barbell Back Squat');
  await app.tapButtons(/^Barbell Back Squat/, '+ Add set', '+ Add set');
  await app.tapButtons(/^Set 1 weight/, ...'100', 'Reps', '5', 'OK');
  await app.tapButtons('Increase warmup sets', 'Increase warmup sets');
  await app.closeSheet('Done');

  await saveAndStart(app);

  await expectSets(app, ['50 kg × 5', 'rest, 50 kg × 5', ...Array(5).fill('rest, 100 kg × 5')]);
});

test('a pyramid', async ({ app }) => {
  await createMondayWorkout(app, 'Barbell Bench Press');
  await app.tapButtons(/^Barbell Bench Press/);
  await app.tapButtons(/^Set 1 weight/, ...'60', 'Reps', ...'12');
  await app.tapButtons(/^Set 2 weight/, ...'70', 'Reps', ...'10');
  await app.tapButtons(/^Set 3 weight/, ...'80', 'Reps', '6');
  await app.closeSheet('Done');

  await saveAndStart(app);

  await expectSets(app, ['60 kg × 12', 'rest, 70 kg × 10', 'rest, 80 kg × 6']);
});

test('a superset of three with unequal sets', async ({ app }) => {
  await createMondayWorkout(app, 'Leg Extension', 'Face Pull', 'Hammer Curl');
  await app.tapButtons(/^Leg Extension/);
  await app.tapControl('switch', /^Superset with next/);
  await app.closeSheet('Done');
  await app.tapButtons(/^Face Pull/, 'Remove set 3');
  await app.tapControl('switch', /^Superset with next/);
  await app.closeSheet('Done');
  await app.tapButtons(/^Hammer Curl/, 'Remove set 3', 'Remove set 2');
  await app.closeSheet('Done');

  await saveAndStart(app);

  await expectSets(app, [
    '30 kg × 10',
    '15 kg × 10',
    '10 kg × 10',
    'rest, 30 kg × 10',
    '15 kg × 10',
    'rest, 30 kg × 10',
  ]);
});

test('a double drop set', async ({ app }) => {
  await createMondayWorkout(app, 'Leg Extension');
  await app.tapButtons(/^Leg Extension/);
  await app.enterNumber(/^Set 1 weight/, 50);
  await app.tapControl('checkbox', 'Row 2 is a drop set');
  await app.tapControl('checkbox', 'Row 3 is a drop set');
  await app.closeSheet('Done');

  await saveAndStart(app);

  await expectSets(app, ['50 kg × 10', '40 kg × 10', '32.5 kg × 10']);
});

test('pull-ups and a plank', async ({ app }) => {
  await createMondayWorkout(app, 'Pull-Up', 'Plank');
  await app.tapButtons(/^Plank/, 'Remove set 3', 'Remove set 2');
  await app.enterNumber(/^Set 1 seconds/, 60);
  await app.closeSheet('Done');

  await saveAndStart(app);

  await expectSets(app, [
    'Bodyweight × 10',
    'rest, Bodyweight × 10',
    'rest, Bodyweight × 10',
    'rest, Bodyweight × 60 s',
  ]);
});

test('one workout on two days, in pounds', async ({ app }) => {
  await app.openTab('Profile');
  await app.tapButtons(/^Body stats/);
  await app.tapControl('radio', 'Pounds');
  await app.tapButtons('Back');
  await createMondayWorkout(app, 'Deadlift');
  await app.tapControl('checkbox', 'Thursday');
  await app.tapButtons(/^Deadlift/);
  await app.enterNumber(/^Set 1 weight/, 225);
  await app.closeSheet('Done');

  await app.advanceTime(3 * 24 * 60 * 60);
  await saveAndStart(app);

  await expectSets(app, ['225 lb × 8', 'rest, 225 lb × 8', 'rest, 225 lb × 8']);
});
