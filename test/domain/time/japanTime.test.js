import {
  addMonths,
  getDayKey,
  getMonthKey,
  getPeriodStart,
  listLastTwelveMonths,
  parseJapanTime,
} from '../../../src/domain/time/japanTime';

test.each([
  ['2024-02-29T14:59:59.999Z', '2024-02-29', '2024-02'],
  ['2024-02-29T15:00:00.000Z', '2024-03-01', '2024-03'],
  ['2024-02-29T12:30:00-10:00', '2024-03-01', '2024-03'],
  ['2026-12-31T15:00:00.000Z', '2027-01-01', '2027-01'],
])('%s is on %s in Japan', (instant, dayKey, monthKey) => {
  expect([getDayKey(instant), getMonthKey(instant)]).toEqual([dayKey, monthKey]);
});

test('text without a zone is parsed as Japan time', () => {
  expect(parseJapanTime('2024-03-01 07:30', 'YYYY-MM-DD HH:mm').toISOString()).toBe(
    '2024-02-29T22:30:00.000Z'
  );
});

test('a day that does not exist is invalid', () => {
  expect(parseJapanTime('2023-02-29', 'YYYY-MM-DD').isValid()).toBe(false);
});

test.each(['2024-03', '2024-03-01'])('%s starts at midnight in Japan', (periodKey) => {
  expect(getPeriodStart(periodKey)).toBe('2024-02-29T15:00:00.000Z');
});

test('addMonths crosses a year', () => {
  expect(addMonths('2026-12', 1)).toBe('2027-01');
});

test('the last twelve months end with the given one', () => {
  expect(listLastTwelveMonths('2027-01').join(' ')).toBe(
    '2026-02 2026-03 2026-04 2026-05 2026-06 2026-07 2026-08 2026-09 2026-10 2026-11 2026-12 2027-01'
  );
});
