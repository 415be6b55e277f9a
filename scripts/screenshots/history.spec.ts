import { test } from './fixtures';

test('history', async ({ app, capture }) => {
  await app.launch('regular', 'fri', '/history');
  await capture('history');
  await app.tapButtons(/^Push, Thursday/);
  await capture('history-detail');
  await app.tapButtons('Correct Barbell Bench Press', /^Set 1 reps/);
  await capture('history-correction');
  await app.closeSheet('Done');
  await app.tapButtons('Delete workout');
  await capture('history-delete');
});

test('a year of data', async ({ app, capture }) => {
  await app.launch('premium-year', 'fri', '/history');
  await capture('history-year');
  await app.openTab('Profile');
  await capture('profile');
  await app.tapButtons(/^Body weight/);
  await capture('body-weight');
  await app.tapControl('radio', '1 y');
  await app.tapControl('img', 'Body weight over time');
  await capture('body-weight-year');
  await app.tapButtons(/^Thu 14 Jan/);
  await capture('body-weight-edit');
  await app.tapButtons(/^Date/);
  await capture('body-weight-date');
  await app.tapControl('radio', /^Monday 11/);
  await app.tapButtons('OK');
  await capture('body-weight-replace');
});

test('an empty log', async ({ app, capture }) => {
  await app.launch('empty-week', 'fri', '/history');
  await capture('history-empty');
  await app.openTab('Profile');
  await capture('profile-empty');
  await app.tapButtons(/^Body weight/);
  await capture('body-weight-empty');
  await app.enterNumber('Log weight', 80);
  await capture('body-weight-one-entry');
});

test('body stats', async ({ app, capture }) => {
  await app.launch('regular', 'fri', '/body-stats');
  await capture('body-stats');
  await app.tapControl('radio', 'Pounds');
  await capture('body-stats-pounds');
  await app.tapButtons(/^Height/);
  await capture('body-stats-height');
});
