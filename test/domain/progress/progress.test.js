import {
  computeProgress,
  getPrefectureProgress,
  getProgressLevel,
  getVisitedPercentage,
  isComplete,
} from '../../../src/domain/progress/progress';
import { buildStore, buildStores } from '../../support/fixtures';
import { buildStatistics } from '../../support/statistics';

const progress = computeProgress(
  [
    ...buildStores('toyama', 10),
    buildStore('ishikawa', { prefectureCode: 17 }),
    buildStore('former', { prefectureCode: 13, status: 'closed' }),
  ],
  buildStatistics(['toyama-1', 'ishikawa', 'former'], { 'toyama-1': { visitCount: 3 } })
);

test('repeated visits to one of ten stores give 1/10', () => {
  expect(getPrefectureProgress(progress, 16)).toMatchObject({ visitedCount: 1, openCount: 10 });
});

test('a closed store counts in visits but not in progress', () => {
  expect(progress.national).toEqual({ visitedCount: 2, openCount: 11, visitCount: 5 });
});

test('a region sums its prefectures', () => {
  expect(progress.regions.find(({ id }) => id === 'chubu')).toMatchObject({
    visitedCount: 2,
    openCount: 11,
    visitCount: 4,
  });
});

test('a prefecture with no open store is not complete', () => {
  expect(isComplete(getPrefectureProgress(progress, 13))).toBe(false);
});

test.each([
  [0, 0, 0],
  [1, 2119, 0.1],
  [1, 3, 33.3],
  [2118, 2119, 99.9],
  [2119, 2119, 100],
])('%i of %i stores is %d percent', (visitedCount, openCount, percentage) => {
  expect(getVisitedPercentage({ visitedCount, openCount })).toBe(percentage);
});

test.each([
  [0, 0, 0],
  [0, 9, 0],
  [3, 9, 1],
  [4, 9, 2],
  [6, 9, 2],
  [8, 9, 3],
  [9, 9, 4],
])('%i of %i stores is level %i', (visitedCount, openCount, level) => {
  expect(getProgressLevel({ visitedCount, openCount })).toBe(level);
});
