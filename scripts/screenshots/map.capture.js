import { createSampleCatalog, getSamplePosition } from '../../dev/sample/sampleCatalog';
import { SAMPLE_PHOTO_SVGS } from '../../dev/sample/samplePhotos';
import { findStoresWithinRadius } from '../../src/domain/map/nearbyStores';
import { test } from './fixtures';

const stores = createSampleCatalog();
const longNameStore = stores.find((store) => store.name.length > 30);
const overlappingStore = stores.find(
  (store) => findStoresWithinRadius(stores, store, 40).length > 2
);
const photoFiles = SAMPLE_PHOTO_SVGS.slice(0, 2).map((svg, index) => ({
  name: `photo-${index}.svg`,
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(svg),
}));

test('map', async ({ page, preview, captureScreen }) => {
  await preview.openScenario('at-store');
  await page.waitForTimeout(1500);
  await captureScreen('map');
  await preview.pressButton('map.style');
  await captureScreen('map-styles');
  await preview.pressButton('common.close');
  await page.getByRole('searchbox').fill('府中');
  await captureScreen('map-search');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen('map-search-no-results');
  await preview.pressButton('common.clearText');
  await preview.centerMap(overlappingStore, 14.6);
  await preview.map.click();
  await captureScreen('map-chooser');
  await preview.pressButton('common.close');
  await page.getByRole('button', { name: /40 m/ }).click();
  await page.waitForTimeout(1000);
  await captureScreen('map-sheet-visited');
  await preview.longPressMap(getSamplePosition());
  await captureScreen('manual');
  await preview.pressButton('common.back');
  await preview.longPressMap({ lat: 33, lng: 138 });
  await captureScreen('manual-no-store');
  await preview.pressButton('manualCheckIn.backToMap');
  await preview.pressButton('common.menu');
  await captureScreen('drawer');
});

test('check-in', async ({ page, preview, captureScreen, scrollDown }) => {
  await preview.openScenario('fresh');
  await preview.pressMarker(longNameStore);
  await captureScreen('map-sheet-unvisited');
  await preview.pressButton('store.details');
  await captureScreen('store-unvisited');
  await preview.pressButton('checkIn.title');
  await preview.pressButton('common.save');
  await captureScreen('check-in-error');
  await preview.pressButton('units.stars', { count: 4 });
  await preview.chooseFiles('photos.library', photoFiles);
  await page.getByRole('textbox').fill('Snow on the canal. Got the window seat at last.');
  await preview.getControl('button', 'photos.remove', { number: 2 }).waitFor();
  await page.getByRole('textbox').blur();
  await captureScreen('check-in');
  await preview.pressButton('common.close');
  await captureScreen('check-in-discard');
  await preview.pressButton('checkIn.keepEditing');
  await preview.pressButton('common.save');
  await preview.getControl('button', 'common.done').waitFor();
  await captureScreen('celebration');
  await preview.pressButton('common.done');
  await page.waitForTimeout(3000);
  await scrollDown(1000);
  await captureScreen('store-visits');
  await preview.pressButton('photos.position', { number: 1, total: 2 });
  await captureScreen('photo-viewer');
  await preview.openScenario('fresh');
  await preview.openScreen('Review');
  await captureScreen('review-one-visit');
  await preview.selectTab('review.tabs.stamps');
  await captureScreen('review-stamps-one-visit');
});

test('denied permissions', async ({ preview, captureScreen, scrollDown }) => {
  await preview.openScenario('denied');
  await preview.pressMarker(stores[0]);
  await preview.pressButton('checkIn.title');
  await preview.pressButton('photos.camera');
  await scrollDown(1000);
  await captureScreen('check-in-denied');
  await preview.pressButton('common.close');
  await preview.pressButton('map.myLocation');
  await captureScreen('map-location-denied');
});

test('failures', async ({ page, preview, captureScreen }) => {
  await preview.openScenario('offline');
  await captureScreen('map-no-catalog');
  await preview.openScreen('Search');
  await captureScreen('search-no-catalog');
  await preview.openScenario('failing-feed');
  await preview.getControl('button', 'common.retry').waitFor();
  await captureScreen('map-feed-failed');
  await preview.pressButton('common.retry');
  await captureScreen('map-downloading');
  await preview.getControl('button', 'common.retry').waitFor();
  await preview.openScreen('Settings');
  await captureScreen('settings-feed-failed');
  await preview.openScenario('offline-later');
  await captureScreen('map-offline');
  await page.getByRole('searchbox').fill('Kyoto');
  await captureScreen('map-search-offline');
  await preview.openScenario('newer-database');
  await captureScreen('startup-failure');
});
