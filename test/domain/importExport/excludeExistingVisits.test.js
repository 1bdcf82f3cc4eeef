import { excludeExistingVisits } from '../../../src/domain/importExport/excludeExistingVisits';

// All three are on 1 March in Japan.
const DATE_ONLY = { storeId: 'a', visitedAt: '2024-02-29T15:00:00.000Z', hasTime: false };
const MORNING = { storeId: 'a', visitedAt: '2024-02-29T22:30:00.000Z', hasTime: true };
const EVENING = { storeId: 'a', visitedAt: '2024-03-01T14:59:00.000Z', hasTime: true };

test('keeps identical rows on the first import', () => {
  expect(excludeExistingVisits([DATE_ONLY, DATE_ONLY], [])).toEqual([DATE_ONLY, DATE_ONLY]);
});

test('excludes every row on the second import', () => {
  const rows = [DATE_ONLY, DATE_ONLY, MORNING];

  expect(excludeExistingVisits(rows, rows)).toEqual([]);
});

test('matches one existing visit to only one row', () => {
  expect(excludeExistingVisits([MORNING, MORNING], [MORNING])).toEqual([MORNING]);
});

test('ignores the seconds of an existing visit', () => {
  const checkIn = { storeId: 'a', visitedAt: '2024-02-29T22:30:59.000Z' };

  expect(excludeExistingVisits([MORNING], [checkIn])).toEqual([]);
});

test('keeps a row at another time of the day', () => {
  expect(excludeExistingVisits([MORNING], [EVENING])).toEqual([MORNING]);
});

test('keeps a row at another store', () => {
  expect(excludeExistingVisits([MORNING], [{ ...MORNING, storeId: 'b' }])).toEqual([MORNING]);
});

test('matches a row with no time to a check-in on that day in Japan', () => {
  expect(excludeExistingVisits([DATE_ONLY], [EVENING])).toEqual([]);
});

test('keeps a row with no time when the check-in was on the previous day in Japan', () => {
  const checkIn = { storeId: 'a', visitedAt: '2024-02-29T14:59:00.000Z' };

  expect(excludeExistingVisits([DATE_ONLY], [checkIn])).toEqual([DATE_ONLY]);
});

test('matches a row that has gained a time since it was imported', () => {
  expect(excludeExistingVisits([MORNING], [DATE_ONLY])).toEqual([]);
});

test('prefers the row of the same minute to an earlier row with no time', () => {
  expect(excludeExistingVisits([DATE_ONLY, MORNING], [MORNING])).toEqual([DATE_ONLY]);
});
