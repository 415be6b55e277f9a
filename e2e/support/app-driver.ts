import { expect, type Locator, type Page } from '@playwright/test';

import type { DevServices } from '../../dev/dev-services';
import type { FakeNotifier } from '../../dev/FakeNotifier';

declare global {
  /** Set by the dev entry. */
  var devServices: DevServices & { notifier: FakeNotifier };
}

/** Days of January 2027. */
const DAY_NUMBERS = { mon: 11, tue: 12, wed: 13, thu: 14, fri: 15, sat: 16, sun: 17 };

const ANIMATION_TIMEOUT_MS = 1000;

type Name = string | RegExp;

/** Operates the app as a user does: by the role and label of each control. */
export class AppDriver {
  tapCount = 0;

  constructor(readonly page: Page) {}

  async launch(scenario: string, day: keyof typeof DAY_NUMBERS = 'mon', path = '/'): Promise<void> {
    await this.page.clock.install({ time: `2027-01-${DAY_NUMBERS[day]}T18:00:00Z` });
    await this.page.goto(`${path}?scenario=${scenario}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getByRole('button', name);
  }

  /** Ignores the text of screens that are covered by another screen or by a sheet. */
  getText(text: Name): Locator {
    const uncovered = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(uncovered).filter({ visible: true });
  }

  getNextLine(): Locator {
    return this.page.getByTestId('next-line');
  }

  getExerciseTitle(): Locator {
    return this.page.getByTestId('session-exercise');
  }

  getFocusPanel(): Locator {
    return this.page.getByTestId('focus-panel');
  }

  /** Each set's weight cell and reps cell, in order. */
  getSetCells(): Locator {
    return this.getButton(/^Set \d+ (weight|reps)/);
  }

  getHistoryRows(): Locator {
    return this.page.getByTestId('history-row');
  }

  async tapControl(role: Parameters<Page['getByRole']>[0], name: Name): Promise<void> {
    const control = this.getByRole(role, name).first();
    await control.waitFor();
    // Playwright would scroll the whole page to reach a sheet that has not slid in yet.
    await this.page.waitForFunction(() =>
      [...document.querySelectorAll('[data-testid="sheet"]')].every(
        (sheet) => sheet.getBoundingClientRect().bottom <= window.innerHeight + 1,
      ),
    );
    await control.click();
    this.tapCount += 1;
  }

  async tapButtons(...names: Name[]): Promise<void> {
    for (const name of names) await this.tapControl('button', name);
  }

  async openTab(name: string): Promise<void> {
    await this.tapControl('tab', name);
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getByRole('textbox', label).fill(text);
  }

  /** Taps `buttonName` to open the keypad, types `value` and confirms it. */
  async enterNumber(buttonName: Name, value: number): Promise<void> {
    await this.tapButtons(buttonName, ...String(value), 'OK');
  }

  async closeSheet(buttonName = 'Close'): Promise<void> {
    const sheet = await this.getByRole('dialog').elementHandle();
    await this.tapButtons(buttonName);
    await sheet?.waitForElementState('hidden');
  }

  /** Drags one exercise's handle onto that of another. */
  async dragExercise(exerciseId: string, targetExerciseId: string): Promise<void> {
    const { page } = this;
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.getByTestId(`drag-${exerciseId}`).hover();
    const target = (await page.getByTestId(`drag-${targetExerciseId}`).boundingBox())!;
    await page.mouse.down();
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.mouse.move(target.x + target.width / 2, target.y, { steps: 25 });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.mouse.up();
  }

  async advanceTime(seconds: number): Promise<void> {
    await this.page.clock.fastForward(seconds * 1000);
  }

  /** Presses Done `setCount` times, each `secondsPerSet` after the previous. */
  async logSets(setCount: number, secondsPerSet = 1): Promise<void> {
    for (let index = 0; index < setCount; index += 1) {
      await this.advanceTime(secondsPerSet);
      await this.tapButtons('Done');
    }
  }

  /** Searches the open picker for each exercise and selects it. */
  async pickExercises(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.fillField('Search exercises', name);
      const firstResult = this.getByRole('checkbox', /, /).first();
      await expect(firstResult).toHaveAccessibleName(new RegExp(`^${name} \\w+,`));
      await this.tapControl('checkbox', /, /);
    }
    await this.tapButtons(/^Add \d+ exercise/);
  }
}
