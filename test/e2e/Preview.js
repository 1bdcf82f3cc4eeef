import { expect } from '@playwright/test';
import { createI18n } from '../../src/locales/i18n';

const STARTUP_TIMEOUT_MS = 120_000;
const TOUCH_STEP_COUNT = 20;

/** Drives the browser preview by role and label, in either language. */
export class Preview {
  constructor(page, language = 'en') {
    this.page = page;
    this.t = createI18n(language).t;
    this.map = page.getByTestId('store-map');
  }

  /** Returns the topmost visible control whose name starts with the translation of `key`. */
  getControl(role, key, values) {
    const text = this.t(key, values).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${text}`) }).last();
  }

  pressButton(key, values) {
    return this.getControl('button', key, values).click();
  }

  selectTab(key) {
    return this.getControl('tab', key).click();
  }

  async openScenario(scenarioName) {
    await this.page.goto(`/?scenario=${scenarioName}`);
    await this.page.getByRole('button').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
  }

  async openScreen(routeName) {
    await this.pressButton('common.menu');
    const menuItem = this.getControl('menuitem', `screens.${routeName}`);
    await menuItem.click();
    await expect(menuItem).not.toBeInViewport();
  }

  /** Returns the `storeId` and `isVisited` of every marker. */
  getMarkers() {
    return this.map.evaluate(({ maplibreMap }) =>
      (maplibreMap.getStyle()?.sources.markers.data.features ?? []).map(
        (feature) => feature.properties
      )
    );
  }

  async centerMap({ lat, lng }, zoom = 18) {
    await expect.poll(async () => (await this.getMarkers()).length).toBeGreaterThan(0);
    await this.map.evaluate(
      async ({ maplibreMap }, camera) => {
        await maplibreMap.jumpTo(camera).once('idle');
      },
      { center: [lng, lat], zoom }
    );
  }

  async pressMarker(store) {
    await this.centerMap(store);
    await this.map.click();
  }

  async longPressMap(position) {
    await this.centerMap(position);
    await this.map.click({ delay: 800 });
  }

  /** Performs a touch gesture. `getTouchPoints(fraction)` gives the fingers from 0 to 1 of it. */
  async moveTouches(getTouchPoints) {
    const devTools = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', getTouchPoints(0));
    for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
      await sendTouch('touchMove', getTouchPoints(step / TOUCH_STEP_COUNT));
    }
    await sendTouch('touchEnd', []);
  }

  /** Presses a button that opens a file picker, and picks `{ name, mimeType, buffer }` files. */
  async chooseFiles(buttonKey, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonKey);
    await (await fileChooser).setFiles(files);
  }
}
