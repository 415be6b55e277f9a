import { test } from './fixtures';

test('onboarding', async ({ app, capture }) => {
  await app.launch('fresh-install');
  await capture('onboarding-welcome');
  await app.tapButtons('Get started');
  await capture('onboarding-split');
  await app.tapButtons('Use this split');
  await capture('today-first-day');
});

test('a training week', async ({ app, capture }) => {
  await app.launch('regular', 'thu');
  await capture('today-planned');
  await app.tapControl('radio', /^Tuesday/);
  await capture('today-done');
  await app.tapControl('radio', /^Thursday/);
  await app.tapButtons('Start');
  await app.logSets(5);
  await app.tapButtons('Minimize workout');
  await capture('today-in-progress');
  await app.tapControl('radio', /^Friday/);
  await app.tapButtons('Start now');
  await capture('today-resume-or-discard');
});

for (const [name, scenario, day] of [
  ['today-rest-day', 'regular', 'wed'],
  ['today-empty-week', 'empty-week', 'mon'],
  ['today-no-exercises', 'techniques', 'sat'],
  ['today-longest', 'longest', 'mon'],
] as const) {
  test(name, async ({ app, capture }) => {
    await app.launch(scenario, day);
    await capture(name);
  });
}

test('storage errors', async ({ app, page, capture }) => {
  await app.launch('regular', 'thu', '/nowhere');
  await capture('error-not-found');
  await page.evaluate(() => localStorage.setItem('session/corrupt', '{'));
  await page.goto('/');
  await app.getButton('OK').waitFor();
  await capture('error-unreadable-record');
  await page.evaluate(() => {
    localStorage.setItem('formatVersion', '2');
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full.');
    };
  });
  await app.tapButtons('OK', 'Start');
  await capture('error-failed-write');
  await page.reload();
  await app.getButton('Try again').waitFor();
  await capture('error-newer-format');
});
