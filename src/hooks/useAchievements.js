import { getMaxDailyStoreCount } from '../database/statisticsRepository';
import { listAchievements } from '../domain/progress/achievements';
import { useProgress } from './useCatalog';
import { useVisitQuery } from './useVisitQuery';

/** `achievements` is null while loading and after a failure. */
export function useAchievements() {
  const progress = useProgress();
  const { data: maxDailyStoreCount, hasFailed, retryQuery } = useVisitQuery(getMaxDailyStoreCount);
  const achievements =
    maxDailyStoreCount === undefined ? null : listAchievements(progress, maxDailyStoreCount);
  return { achievements, hasFailed, retryQuery };
}
