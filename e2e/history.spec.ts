import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test('a mistyped set can be corrected', async ({ app, page }) => {
  await app.launch('sessions-5', 'tue', '/history');
  await app.tapButtons(/^Push, Monday/, 'Correct Barbell Bench Press');

  await app.enterNumber(/^Set 2 reps/, 5);
  await page.reload();

  await expect(page.getByLabel('Set 2, 80 kg × 5')).toBeVisible();
});

test('a session can be deleted', async ({ app }) => {
  await app.launch('sessions-5', 'tue', '/history');

  await app.tapButtons(/^Push, Monday/, 'Delete workout', 'Delete');

  await expect(app.getHistoryRows()).toHaveCount(4);
});

test("a free user's export has the sessions outside the history window", async ({ app, page }) => {
  await app.launch('regular', 'mon', '/profile');
  const download = page.waitForEvent('download');

  await app.tapButtons('Export my log');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('\r\n2026-11-16,');
});
