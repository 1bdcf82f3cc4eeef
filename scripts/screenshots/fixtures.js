import { test as baseTest } from '@playwright/test';
import { Preview } from '../../test/e2e/Preview';

const ANIMATION_TIMEOUT_MS = 600;

export const test = baseTest.extend({
  async preview({ page, locale, viewport }, provide) {
    // A phone that is 320 points wide has a plain status bar and no home indicator.
    const insets = viewport.width === 320 ? { top: 20 } : { top: 47, bottom: 34 };
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await provide(new Preview(page, locale));
  },

  async captureScreen({ page }, provide, { project }) {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    });
  },

  async scrollDown({ page, viewport }, provide) {
    await provide(async (distance) => {
      await page.mouse.move(8, viewport.height / 2);
      await page.mouse.wheel(0, distance);
    });
  },
});
