import { importSpreadsheetRows } from '../../src/actions/import/importSpreadsheetRows';
import { addVisit, createSyncedContext, queryRows } from '../support/actions';
import { createFreshContext, getVisitCounts, queryValues } from '../support/storedData';
import { importContent } from '../support/transfers';

const CSV_TEXT = '店舗名,訪問日,評価\n京都四条店,2024/3/1,\n渋谷坂上,2024/3/2 7:30,5';

let context;
let rows;
beforeEach(async () => {
  context = await createSyncedContext();
  rows = (await importContent(context, CSV_TEXT)).spreadsheet.visits;
});

test('stores nothing before the user confirms', async () => {
  expect(await queryValues(context, 'SELECT id FROM visits')).toEqual([]);
});

test('stores manual visits in Japan time, with the default rating where a row has none', async () => {
  await importSpreadsheetRows(context, rows, 3);

  expect(
    await queryRows(context.services, 'SELECT visited_at, rating, source FROM visits ORDER BY 1')
  ).toEqual([
    { visited_at: '2024-02-29T15:00:00.000Z', rating: 3, source: 'manual' },
    { visited_at: '2024-03-01T22:30:00.000Z', rating: 5, source: 'manual' },
  ]);
});

test('adds nothing the second time', async () => {
  await importSpreadsheetRows(context, rows, 3);

  expect(await importSpreadsheetRows(context, rows, 3)).toEqual({
    addedCount: 0,
    existingCount: 2,
  });
});

test('adds each row once when it is started twice at once', async () => {
  await Promise.all([
    importSpreadsheetRows(context, rows, 3),
    importSpreadsheetRows(context, rows, 3),
  ]);

  expect(getVisitCounts(context)).toEqual({ kyoto: 1, shibuya: 1 });
});

test('skips a row without a time when the store has a check-in on that day', async () => {
  await addVisit(context, { storeId: 'kyoto', visitedAt: '2024-03-01T05:00:00.000Z' });

  expect(await importSpreadsheetRows(context, rows, 3)).toEqual({
    addedCount: 1,
    existingCount: 1,
  });
});

test('adds a row whose time differs from a check-in on that day', async () => {
  await addVisit(context, { storeId: 'shibuya', visitedAt: '2024-03-02T05:00:00.000Z' });

  expect(await importSpreadsheetRows(context, rows, 3)).toEqual({
    addedCount: 2,
    existingCount: 0,
  });
});

test('is refused before the first sync', async () => {
  await expect(importContent(await createFreshContext(), CSV_TEXT)).rejects.toMatchObject({
    code: 'no_catalog',
  });
});
