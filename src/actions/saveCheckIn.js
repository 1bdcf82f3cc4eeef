import { countOtherStoresOnDay, hasDayWithStoreCount } from '../database/statisticsRepository';
import {
  DAILY_STORE_TARGET,
  findNewAchievements,
  listAchievements,
} from '../domain/progress/achievements';
import { selectProgress } from '../state/selectProgress';
import { getDayKey } from '../domain/time/japanTime';
import { reportEvent } from './diagnostics';
import { saveVisit } from './saveVisit';

function getProgress({ catalog, visits }) {
  return selectProgress(catalog.getState().stores, visits.getState().statisticsByStoreId);
}

/** Returns whether saving the draft makes its day the first with DAILY_STORE_TARGET stores. */
async function reachesDailyTarget(connection, { visitedAt, storeId }) {
  const storeCount = (await countOtherStoresOnDay(connection, getDayKey(visitedAt), storeId)) + 1;
  return storeCount === DAILY_STORE_TARGET && !(await hasDayWithStoreCount(connection, storeCount));
}

/** Saves a new visit and starts its celebration. */
export async function saveCheckIn(context, draft) {
  const { database, state } = context;
  const isDailyTargetReached = await database.runQuery((connection) =>
    reachesDailyTarget(connection, draft)
  );
  // Only a change matters here, so the daily figure is 0 unless this visit reaches the target.
  const previousAchievements = listAchievements(getProgress(state), 0);

  await saveVisit(context, draft);

  const progress = getProgress(state);
  const achievements = listAchievements(progress, isDailyTargetReached ? DAILY_STORE_TARGET : 0);
  state.session.setState({
    celebration: {
      visitId: draft.id,
      store: state.catalog.getState().storesById.get(draft.storeId),
      statistics: state.visits.getState().statisticsByStoreId.get(draft.storeId),
      progress,
      newAchievements: findNewAchievements(previousAchievements, achievements),
    },
  });
  reportEvent(context, 'visit_saved');
}
