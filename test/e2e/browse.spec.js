import { expect, test } from './fixtures';

test('moves the map to a place typed in kana', async ({ page, preview }) => {
  await preview.openScenario('at-store');

  await page.getByRole('searchbox').fill('しぶや');
  await page.getByRole('button', { name: /^渋谷区/ }).click();

  const getCamera = () =>
    preview.map.evaluate(({ maplibreMap }) => ({
      ...maplibreMap.getCenter(),
      zoom: maplibreMap.getZoom(),
    }));
  await expect
    .poll(getCamera)
    .toEqual({ lat: expect.closeTo(35.66, 1), lng: expect.closeTo(139.7, 1), zoom: 13 });
});

test('mounts only the Store list rows near the viewport', async ({ page, preview }) => {
  await preview.openScenario('fresh');

  await preview.openScreen('Search');

  const rows = page.getByRole('button', { name: /Not visited yet$/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(30);
});

test('shows the app at phone size in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  await expect(page.frameLocator('iframe').getByTestId('store-map')).toHaveJSProperty(
    'clientWidth',
    390
  );
});

test("keeps History's scroll position while another screen is open", async ({ page, preview }) => {
  await preview.openScenario('at-store');
  await preview.openScreen('History');
  const list = page.getByTestId('visit-list');
  await expect(list.getByRole('button').first()).toBeVisible();
  await list.hover();
  await page.mouse.wheel(0, 3000);
  await expect(list).toHaveJSProperty('scrollTop', 3000);

  await preview.openScreen('Settings');
  await preview.openScreen('History');

  await expect(list).toHaveJSProperty('scrollTop', 3000);
});
