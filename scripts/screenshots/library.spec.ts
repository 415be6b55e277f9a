import { test } from './fixtures';

test('the library', async ({ app, capture }) => {
  await app.launch('regular', 'thu', '/library');
  await capture('library');
  await app.tapButtons('Plate calculator');
  await app.enterNumber(/^Total weight/, 100);
  await capture('library-plates');
  await app.enterNumber(/^Total weight/, 101);
  await capture('library-plates-inexact');
  await app.closeSheet();
  await app.tapButtons(/^Equipment filter/);
  await capture('library-filter');
  await app.closeSheet();
  await app.tapButtons(/^Barbell Bench Press/);
  await capture('exercise-form');
  await app.tapControl('radio', 'Progress');
  await capture('exercise-progress');
  await app.tapControl('radio', 'Plates');
  await capture('exercise-plates');
  await app.tapButtons('Add to workout');
  await capture('exercise-add-to-workout');
});

test('a custom exercise', async ({ app, capture }) => {
  await app.launch('regular', 'thu', '/library');
  await app.fillField('Search exercises', 'Zorblax');
  await capture('library-no-match');
  await app.tapButtons('Create it', 'Save exercise');
  await capture('exercise-create');
  await app.tapButtons(/^Main muscle/);
  await capture('exercise-create-muscle');
  await app.tapControl('checkbox', 'Lats');
  await app.tapButtons('Save exercise');
  await capture('exercise-custom');
  await app.tapControl('radio', 'Progress');
  await capture('exercise-progress-empty');
  await app.tapButtons('Add to workout', /^Pull/, 'Exercise menu', 'Delete exercise');
  await capture('exercise-in-use');
});
