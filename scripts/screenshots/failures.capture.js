import { createSampleCatalog } from '../../dev/sample/sampleCatalog';
import { test } from './fixtures';

test('file failures', async ({ page, preview, captureScreen, scrollDown }) => {
  await preview.openScenario('failing-files');
  await preview.pressMarker(createSampleCatalog()[0]);
  await preview.pressButton('checkIn.title');
  await preview.pressButton('units.stars', { count: 4 });
  await preview.pressButton('photos.library');
  await preview.getControl('button', 'photos.useDate').waitFor();
  await scrollDown(1000);
  await captureScreen('check-in-photo-date');
  await preview.pressButton('common.save');
  await captureScreen('check-in-save-failed');
  await preview.pressButton('common.close');
  await preview.pressButton('checkIn.discard');

  await preview.openScreen('History');
  await captureScreen('history-missing-photo');
  await page.getByRole('button', { name: /店, / }).first().click();
  await captureScreen('visit-missing-photo');
  await preview.pressButton('common.back');

  await preview.openScreen('Settings');
  await preview.pressButton('catalog.refresh');
  await captureScreen('settings-mass-closure');
  await preview.pressButton('settings.backup');
  await preview.pressButton('backup.start');
  await captureScreen('backup-progress');
});

test('query failures', async ({ preview, captureScreen }) => {
  await preview.openScenario('failing-queries');
  await preview.openScreen('History');
  await captureScreen('history-loading');
  await preview.getControl('button', 'common.retry').waitFor();
  await captureScreen('history-failed');
});
