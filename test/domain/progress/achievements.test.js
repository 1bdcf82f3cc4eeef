import {
  listAchievements,
  selectFeaturedAchievements,
} from '../../../src/domain/progress/achievements';
import { computeProgress } from '../../../src/domain/progress/progress';
import { buildStores } from '../../support/fixtures';
import { buildStatistics } from '../../support/statistics';

/** Returns the achievements after one visit to each of the first `visitedCount` stores. */
function listAchievementsAfter(stores, visitedCount) {
  const statistics = buildStatistics(stores.slice(0, visitedCount).map(({ id }) => id));
  return listAchievements(computeProgress(stores, statistics), 1);
}

function findAchievement(id, stores, visitedCount) {
  return listAchievementsAfter(stores, visitedCount).find((achievement) => achievement.id === id);
}

test.each([1, 10, 50, 100, 250, 500, 1000, 1500, 2000])(
  'the milestone of %i stores is earned at exactly that count',
  (count) => {
    const stores = buildStores('s', 2001);

    expect(findAchievement(`stores:${count}`, stores, count - 1).isEarned).toBe(false);
    expect(findAchievement(`stores:${count}`, stores, count).isEarned).toBe(true);
  }
);

test.each([5, 10, 25, 47])(
  'the milestone of %i prefectures is earned at exactly that count',
  (count) => {
    const stores = buildStores('s', 47).map((store, index) => ({
      ...store,
      prefectureCode: index + 1,
    }));

    expect(findAchievement(`prefecturesReached:${count}`, stores, count - 1).isEarned).toBe(false);
    expect(findAchievement(`prefecturesReached:${count}`, stores, count).isEarned).toBe(true);
  }
);

test('a locked achievement has its progress', () => {
  expect(findAchievement('prefectureCompleted:16', buildStores('s', 12), 7)).toMatchObject({
    count: 7,
    targetCount: 12,
    isEarned: false,
  });
});

test.each(['prefectureCompleted:13', 'regionCompleted:kanto'])(
  '%s does not exist without an open store',
  (id) => {
    expect(findAchievement(id, buildStores('s', 1), 1)).toBeUndefined();
  }
);

test('features the hardest earned achievement of a type, then the nearest locked ones', () => {
  const featured = selectFeaturedAchievements(listAchievementsAfter(buildStores('s', 12), 11), 3);

  expect(featured.map(({ id }) => id)).toEqual([
    'stores:10',
    'regionCompleted:chubu',
    'prefectureCompleted:16',
  ]);
});
