import { createSampleCatalog } from '../../dev/sample/sampleCatalog';
import { expect, test } from './fixtures';

async function importFile(preview, file) {
  await preview.openScenario('fresh');
  await preview.openScreen('Settings');
  await preview.pressButton('import.title');
  await preview.chooseFiles('import.chooseFile', file);
}

test('restores a backup on a fresh install', async ({ page, preview }) => {
  await preview.openScenario('sample');
  await preview.openScreen('Settings');
  await preview.pressButton('settings.backup');
  await expect(page.getByText('Keep your 802 visits safe')).toBeVisible();
  const download = page.waitForEvent('download');
  await preview.pressButton('backup.start');

  await importFile(preview, await (await download).path());

  await expect(page.getByText('802 visits added')).toBeVisible();
  await expect(page.getByText('90 photos restored')).toBeVisible();
});

for (const timezoneId of ['Pacific/Honolulu', 'Europe/London', 'Asia/Tokyo']) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('shows 2024-03-01 07:30 Japan time on 1 March', async ({ page, preview }) => {
      const [{ name }] = createSampleCatalog();
      const buffer = Buffer.from(`Store,Date,Rating\n${name},2024/3/1 7:30,5`);
      await page.clock.setSystemTime('2024-03-20T03:00:00Z');
      await importFile(preview, { name: 'visits.csv', mimeType: 'text/csv', buffer });
      await preview.pressButton('import.confirm', { count: 1 });
      await preview.pressButton('common.done');

      await preview.openScreen('History');
      await expect(page.getByText('Fri, Mar 1 · Hokkaido')).toBeVisible();
      await preview.openScreen('Review');
      await expect(
        page.getByRole('img', { name: 'February 2024: 0, March 2024: 1' })
      ).toBeVisible();
      await preview.selectTab('review.tabs.calendar');
      await page.getByRole('button', { name: 'Friday, March 1, 1 visit' }).click();
      await expect(page.getByText('07:30 · Hokkaido')).toBeVisible();
    });
  });
}
