import { findClosestToComplete, rankByVisitCount } from '../../../src/domain/progress/rankings';

describe('rankByVisitCount', () => {
  test('orders by count, then by the newest last visit', () => {
    const entries = [
      { id: 'older', visitCount: 2, lastVisitedAt: '2025-01-01T00:00:00.000Z' },
      { id: 'newer', visitCount: 2, lastVisitedAt: '2026-01-01T00:00:00.000Z' },
      { id: 'most', visitCount: 10, lastVisitedAt: '2020-01-01T00:00:00.000Z' },
    ];

    expect(rankByVisitCount(entries).map(({ id }) => id)).toEqual(['most', 'newer', 'older']);
  });

  test('keeps the top ten', () => {
    const entries = Array.from({ length: 12 }, (_, index) => ({ visitCount: index + 1 }));

    expect(rankByVisitCount(entries).map(({ visitCount }) => visitCount)).toEqual([
      12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
    ]);
  });

  test('omits an entry with no visit', () => {
    expect(rankByVisitCount([{ visitCount: 0, lastVisitedAt: '' }])).toEqual([]);
  });
});

describe('findClosestToComplete', () => {
  test('returns the three with the fewest stores left, then the most visited', () => {
    const prefectures = [
      { code: 1, visitedCount: 1, openCount: 9 },
      { code: 2, visitedCount: 1, openCount: 3 },
      { code: 3, visitedCount: 8, openCount: 10 },
      { code: 4, visitedCount: 1, openCount: 2 },
    ];

    expect(findClosestToComplete(prefectures).map(({ code }) => code)).toEqual([4, 3, 2]);
  });

  test('omits prefectures that are complete or not started', () => {
    expect(
      findClosestToComplete([
        { visitedCount: 0, openCount: 1 },
        { visitedCount: 2, openCount: 2 },
      ])
    ).toEqual([]);
  });
});
