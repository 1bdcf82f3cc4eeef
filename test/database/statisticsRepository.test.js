import {
  countVisitsByDay,
  countVisitsByMonth,
  countVisitsStoredAfter,
  getMaxDailyStoreCount,
  listStoreStatistics,
} from '../../src/database/statisticsRepository';
import { buildVisit } from '../support/storedData';
import { createConnectionWithVisits } from '../support/visitRows';

let connection;
beforeAll(async () => {
  connection = await createConnectionWithVisits([
    buildVisit('a', { visitedAt: '2024-02-29T14:59:59.999Z' }),
    buildVisit('b', { visitedAt: '2024-02-29T15:00:00.000Z' }),
    buildVisit('c', { visitedAt: '2024-03-01T03:00:00.000Z' }),
    buildVisit('d', { visitedAt: '2024-03-01T04:00:00.000Z', storeId: 'kyoto' }),
    buildVisit('e', { visitedAt: '2024-03-31T14:59:59.999Z', storeId: 'shibuya' }),
  ]);
});

test("a store's statistics are its count and its first and last visit", async () => {
  expect(await listStoreStatistics(connection, ['toyama-park'])).toEqual([
    {
      storeId: 'toyama-park',
      visitCount: 3,
      firstVisitedAt: '2024-02-29T14:59:59.999Z',
      lastVisitedAt: '2024-03-01T03:00:00.000Z',
    },
  ]);
});

test('months change at midnight in Japan', async () => {
  expect(await countVisitsByMonth(connection, ['2024-02', '2024-03', '2024-04'])).toEqual([
    { monthKey: '2024-02', visitCount: 1 },
    { monthKey: '2024-03', visitCount: 4 },
    { monthKey: '2024-04', visitCount: 0 },
  ]);
});

test('days change at midnight in Japan', async () => {
  expect(await countVisitsByDay(connection, '2024-03')).toEqual([
    { dayKey: '2024-03-01', visitCount: 3 },
    { dayKey: '2024-03-31', visitCount: 1 },
  ]);
});

test('the daily maximum counts distinct stores', async () => {
  expect(await getMaxDailyStoreCount(connection)).toBe(2);
});

test('every visit of an upsert that spans batches is counted', async () => {
  const visits = Array.from({ length: 2001 }, (_, index) => buildVisit(`visit-${index}`));

  expect(await countVisitsStoredAfter(await createConnectionWithVisits(visits), null)).toBe(2001);
});
