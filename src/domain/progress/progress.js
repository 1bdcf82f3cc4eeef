import { isOpen } from '../catalog/storeStatus';
import { PREFECTURES } from '../geography/prefectures';
import { REGIONS } from '../geography/regions';

function sumProgress(areas) {
  return {
    visitedCount: areas.reduce((total, area) => total + area.visitedCount, 0),
    openCount: areas.reduce((total, area) => total + area.openCount, 0),
    visitCount: areas.reduce((total, area) => total + area.visitCount, 0),
  };
}

/**
 * Returns the figures of Japan, of each region and of each prefecture (at index `code - 1`).
 * `visitedCount` and `openCount` count open stores only; `visitCount` includes closed stores.
 */
export function computeProgress(stores, statisticsByStoreId) {
  const prefectures = PREFECTURES.map(({ code }) => ({
    code,
    visitedCount: 0,
    openCount: 0,
    visitCount: 0,
    lastVisitedAt: '',
  }));
  let maxStoreVisitCount = 0;

  for (const store of stores) {
    const prefecture = prefectures[store.prefectureCode - 1];
    const statistics = statisticsByStoreId.get(store.id);
    if (isOpen(store)) {
      prefecture.openCount += 1;
      if (statistics) prefecture.visitedCount += 1;
    }
    if (!statistics) continue;
    prefecture.visitCount += statistics.visitCount;
    maxStoreVisitCount = Math.max(maxStoreVisitCount, statistics.visitCount);
    if (statistics.lastVisitedAt > prefecture.lastVisitedAt) {
      prefecture.lastVisitedAt = statistics.lastVisitedAt;
    }
  }

  const regions = REGIONS.map(({ id, prefectureCodes }) => {
    const regionPrefectures = prefectureCodes.map((code) => prefectures[code - 1]);
    return { id, prefectures: regionPrefectures, ...sumProgress(regionPrefectures) };
  });

  return {
    national: sumProgress(regions),
    regions,
    prefectures,
    stampCount: statisticsByStoreId.size,
    maxStoreVisitCount,
    reachedPrefectureCount: prefectures.filter(({ visitCount }) => visitCount > 0).length,
    completedPrefectureCount: prefectures.filter(isComplete).length,
  };
}

export function getPrefectureProgress(progress, prefectureCode) {
  return progress.prefectures[prefectureCode - 1];
}

export function isComplete({ visitedCount, openCount }) {
  return openCount > 0 && visitedCount === openCount;
}

export function getRemainingCount({ visitedCount, openCount }) {
  return openCount - visitedCount;
}

export function getVisitedFraction({ visitedCount, openCount }) {
  return openCount === 0 ? 0 : visitedCount / openCount;
}

/** Rounds to one decimal, but to 0 only with no store visited and to 100 only with all of them. */
export function getVisitedPercentage(area) {
  if (area.visitedCount === 0) return 0;
  if (isComplete(area)) return 100;
  const percentage = Math.round(getVisitedFraction(area) * 1000) / 10;
  return Math.min(Math.max(percentage, 0.1), 99.9);
}

/** Returns 0 (not started), 1 to 3 (thirds of the way) or 4 (complete). */
export function getProgressLevel(area) {
  return isComplete(area) ? 4 : Math.ceil(getVisitedFraction(area) * 3);
}
