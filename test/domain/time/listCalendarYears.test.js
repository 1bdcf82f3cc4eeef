import { listCalendarYears } from '../../../src/domain/time/listCalendarYears';

test('lists eight years when there is no visit', () => {
  expect(listCalendarYears([], 2027)).toEqual([2027, 2026, 2025, 2024, 2023, 2022, 2021, 2020]);
});

test("extends to the first visit's year in Japan", () => {
  const statistics = [
    { firstVisitedAt: '2026-01-01T00:00:00.000Z' },
    { firstVisitedAt: '2009-12-31T15:00:00.000Z' },
  ];

  expect(listCalendarYears(statistics, 2027).at(-1)).toBe(2010);
});
