export const DAILY_STORE_TARGET = 5;

function listMilestones(count, targetCounts) {
  return targetCounts.map((targetCount) => ({ subject: targetCount, count, targetCount }));
}

function getCompletionGoal(subject, { visitedCount, openCount }) {
  return { subject, count: visitedCount, targetCount: openCount };
}

// `listGoals` receives the result of computeProgress plus `maxDailyStoreCount`.
const ACHIEVEMENT_TYPES = [
  {
    type: 'stores',
    group: 'stores',
    icon: 'trophy',
    listGoals: ({ stampCount }) =>
      listMilestones(stampCount, [1, 10, 50, 100, 250, 500, 1000, 1500, 2000]),
  },
  {
    type: 'prefecturesReached',
    group: 'travel',
    icon: 'map',
    listGoals: ({ reachedPrefectureCount }) =>
      listMilestones(reachedPrefectureCount, [5, 10, 25, 47]),
  },
  {
    type: 'storeVisits',
    group: 'travel',
    icon: 'heart',
    listGoals: ({ maxStoreVisitCount }) => listMilestones(maxStoreVisitCount, [10]),
  },
  {
    type: 'storesInDay',
    group: 'travel',
    icon: 'footsteps',
    listGoals: ({ maxDailyStoreCount }) => listMilestones(maxDailyStoreCount, [DAILY_STORE_TARGET]),
  },
  {
    type: 'regionCompleted',
    group: 'regions',
    icon: 'flag',
    listGoals: ({ regions }) => regions.map((region) => getCompletionGoal(region.id, region)),
  },
  {
    type: 'prefectureCompleted',
    group: 'prefectures',
    icon: 'ribbon',
    listGoals: ({ prefectures }) =>
      prefectures.map((prefecture) => getCompletionGoal(prefecture.code, prefecture)),
  },
];

/** An area without an open store has nothing to complete, so it has no achievement. */
export function listAchievements(progress, maxDailyStoreCount) {
  const figures = { ...progress, maxDailyStoreCount };
  return ACHIEVEMENT_TYPES.flatMap(({ type, group, icon, listGoals }) =>
    listGoals(figures)
      .filter(({ targetCount }) => targetCount > 0)
      .map(({ subject, count, targetCount }) => ({
        id: `${type}:${subject}`,
        type,
        group,
        icon,
        subject,
        count,
        targetCount,
        isEarned: count >= targetCount,
      }))
  );
}

export function findNewAchievements(previousAchievements, achievements) {
  const earnedIds = new Set(previousAchievements.filter(isEarned).map(({ id }) => id));
  return achievements.filter(isEarned).filter(({ id }) => !earnedIds.has(id));
}

/** Returns the hardest earned achievements of distinct types, then the nearest locked ones. */
export function selectFeaturedAchievements(achievements, featuredCount) {
  const locked = achievements
    .filter((achievement) => !achievement.isEarned)
    .sort((first, second) => second.count / second.targetCount - first.count / first.targetCount);
  const earned = achievements
    .filter(isEarned)
    .sort((first, second) => second.targetCount - first.targetCount);
  const earnedCount = locked.length > 0 ? featuredCount - 1 : featuredCount;
  return [
    ...keepFirstOfEachType(earned).slice(0, earnedCount),
    ...keepFirstOfEachType(locked),
  ].slice(0, featuredCount);
}

export function isEarned(achievement) {
  return achievement.isEarned;
}

function keepFirstOfEachType(achievements) {
  return achievements.filter(
    (achievement) => achievement === achievements.find(({ type }) => type === achievement.type)
  );
}
