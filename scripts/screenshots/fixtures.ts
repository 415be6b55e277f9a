import { test as baseTest } from '../../e2e/support/fixtures';

/** Long enough for a sheet's spring and an image's decoding. */
const SETTLE_DELAY_MS = 700;

export const test = baseTest.extend<{ capture: (name: string) => Promise<void> }>({
  async capture({ page, context, viewport }, provide) {
    const size = `${viewport?.width}x${viewport?.height}`;
    const insets = size === '390x844' ? { top: 47, bottom: 34 } : { top: 24, bottom: 0 };
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `output/screenshots/${size}/${name}.png` });
    });
  },
});
