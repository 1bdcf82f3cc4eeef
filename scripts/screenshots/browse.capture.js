import { createSampleCatalog } from '../../dev/sample/sampleCatalog';
import { test } from './fixtures';

test('search', async ({ page, preview, captureScreen, scrollDown }) => {
  await preview.openScenario('at-store');
  await preview.openScreen('Search');
  await captureScreen('search');
  await preview.pressButton('search.sortTitle');
  await captureScreen('search-sort');
  await preview.getControl('radio', 'search.sorts.visitCount').click();
  await page.getByRole('button', { name: /40 m/ }).click();
  await page.waitForTimeout(1000);
  await captureScreen('store');
  await preview.pressButton('common.back');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen('search-no-results');
  const { name } = createSampleCatalog().find((store) => store.status === 'closed');
  await page.getByRole('searchbox').fill(name);
  await captureScreen('search-only-closed');
  await preview.pressButton('search.showClosed', { count: 1 });
  await captureScreen('search-closed');
  await page.getByRole('button', { name }).click();
  await captureScreen('store-closed');
  await preview.pressButton('common.back');
  await preview.selectTab('search.tabs.prefectures');
  await page.waitForTimeout(500);
  await scrollDown(1000);
  await captureScreen('search-prefectures');
});

test('history', async ({ page, preview, captureScreen }) => {
  await preview.openScenario('at-store');
  await preview.openScreen('History');
  await captureScreen('history');
  await page.getByRole('button', { name: /店, / }).first().click();
  await captureScreen('visit');
  await preview.pressButton('visit.delete');
  await captureScreen('visit-delete');
  await preview.pressButton('common.cancel');
  await preview.pressButton('checkIn.editTitle');
  await captureScreen('visit-edit');
  await preview.pressButton('checkIn.changeStore');
  await captureScreen('visit-store-picker');
  await preview.openScenario('at-store');
  await preview.openScreen('History');
  await preview.pressButton('history.search');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen('history-no-results');
});

for (const [scenarioName, suffix] of [
  ['at-store', ''],
  ['fresh', '-empty'],
  ['complete', '-complete'],
]) {
  test(`review${suffix}`, async ({ page, preview, captureScreen, scrollDown }) => {
    await preview.openScenario(scenarioName);
    await preview.openScreen('Review');
    await captureScreen(`review${suffix}`);
    await page.getByTestId('prefecture-20').click({ force: true });
    await scrollDown(600);
    await captureScreen(`review-chart${suffix}`);
    await scrollDown(700);
    await captureScreen(`review-rankings${suffix}`);
    await preview.selectTab('review.tabs.calendar');
    await preview.pressButton('calendar.previousMonth');
    await captureScreen(`review-calendar${suffix}`);
    await page.getByRole('button', { name: preview.t('calendar.chooseMonth') }).click();
    await captureScreen('review-month-picker');
    await preview.pressButton('common.close');
    await preview.selectTab('review.tabs.stamps');
    await captureScreen(`review-stamps${suffix}`);
    await preview.pressButton('common.seeAll');
    await captureScreen(`achievements${suffix}`);
    await preview.pressButton('common.back');
    await preview.pressButton('share.open');
    await captureScreen(`share${suffix}`);
  });
}
