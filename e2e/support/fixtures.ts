import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Chromium logs each refused or offline request, which several tests cause on purpose. */
const NETWORK_ERROR = /^(Failed to load resource|WebSocket connection)/;

export const test = baseTest.extend<{ app: AppDriver; secondApp: AppDriver }>({
  async app({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR.test(message.text()))
        errors.push(message.text());
    });
    await provide(new AppDriver(page));
    expect(errors).toEqual([]);
  },
  /** Another phone: a browser context with its own storage. */
  async secondApp({ browser }, provide) {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },
});

export { expect };
