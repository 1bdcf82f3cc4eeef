import { expect, test } from './fixtures';
import { createSampleCatalog } from '../../dev/sample/sampleCatalog';

const [store] = createSampleCatalog();
const LARGE_IMAGE = {
  name: 'latte.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000"><circle r="900"/></svg>'
  ),
};

async function getVisitedStoreIds(preview) {
  const markers = await preview.getMarkers();
  return markers.filter((marker) => marker.isVisited).map((marker) => marker.storeId);
}

test.beforeEach(async ({ page, preview }) => {
  await preview.openScenario('fresh');
  await preview.pressMarker(store);
  await preview.pressButton('checkIn.title');
  await preview.pressButton('units.stars', { count: 4 });
  await page.getByRole('textbox', { name: 'Comment' }).fill('窓際の席 ☕');
  await preview.chooseFiles('photos.library', LARGE_IMAGE);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await preview.pressButton('common.save');
  await preview.pressButton('common.done');
});

test('keeps a check-in with its photo across a restart', async ({ page, preview }) => {
  await preview.openScenario('fresh');

  await expect.poll(() => getVisitedStoreIds(preview)).toEqual(['sample-1']);
  await preview.openScreen('History');
  await expect(page.getByText('窓際の席 ☕')).toBeVisible();
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('stores a large photo with a long edge of 2048 px', async ({ page, preview }) => {
  await preview.pressButton('photos.position', { number: 1, total: 1 });

  const image = page.getByTestId('current-photo').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
  await expect(image).toHaveJSProperty('naturalHeight', 1536);
});

test('zooms the photo with a two-finger pinch', async ({ page, preview }) => {
  await preview.pressButton('photos.position', { number: 1, total: 1 });
  const photo = page.getByTestId('current-photo');
  await expect(photo).toBeVisible();

  await preview.moveTouches((fraction) => [
    { x: 170 - 120 * fraction, y: 420 },
    { x: 220 + 120 * fraction, y: 420 },
  ]);

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * 390);
});

test('closes the photo viewer with a swipe down', async ({ page, preview }) => {
  await preview.pressButton('photos.position', { number: 1, total: 1 });
  const photo = page.getByTestId('current-photo');
  await expect(photo).toBeVisible();

  await preview.moveTouches((fraction) => [{ x: 195, y: 300 + 300 * fraction }]);

  await expect(photo).toBeHidden();
});
