import { test as baseTest } from '@playwright/test';
import { Preview } from '../../test/e2e/Preview';

const ANIMATION_TIMEOUT_MS = 600;

/** Runs in the page. A browser has no system text size, so this scales the style rules. */
function scaleText(fontScale) {
  window.scaledRules ??= new Set();
  for (const rule of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    if (window.scaledRules.has(rule)) continue;
    window.scaledRules.add(rule);
    for (const property of ['fontSize', 'lineHeight']) {
      const value = rule.style?.[property];
      if (value?.endsWith('px')) rule.style[property] = `${parseFloat(value) * fontScale}px`;
    }
  }
}

export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  async preview({ page, locale, viewport }, provide) {
    // A phone that is 320 points wide has a plain status bar and no home indicator.
    const insets = viewport.width === 320 ? { top: 20 } : { top: 47, bottom: 34 };
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await provide(new Preview(page, locale));
  },

  async captureScreen({ page, fontScale }, provide, { project }) {
    await provide(async (name) => {
      await page.evaluate(scaleText, fontScale);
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
