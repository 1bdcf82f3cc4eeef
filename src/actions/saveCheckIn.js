import { countOtherStoresOnDay, hasDayWithStoreCount } from '../database/statisticsRepository';
import { findNewAchievements, listAchievements } from '../domain/progress/achievements';
import { selectProgress } from '../state/selectProgress';
import { getDayKey } from '../domain/time/japanTime';
import { reportEvent } from './diagnostics';
import { saveVisit } from './saveVisit';

function getProgress({ catalog, visits }) {
  return selectProgress(catalog.getState().stores, visits.getState().statisticsByStoreId);
}

/** Returns the store count of the draft's day once it is saved, and how much of it is no record. */
async function getDailyStoreCounts(connection, { visitedAt, storeId }) {
  const count = (await countOtherStoresOnDay(connection, getDayKey(visitedAt), storeId)) + 1;
  const isRecord = !(await hasDayWithStoreCount(connection, count));
  return { count, previousCount: isRecord ? count - 1 : count };
}

/** Saves a new visit and starts its celebration. */
export async function saveCheckIn(context, draft) {
  const { database, state } = context;
  const daily = await database.runQuery((connection) => getDailyStoreCounts(connection, draft));
  const previousAchievements = listAchievements(getProgress(state), daily.previousCount);

  await saveVisit(context, draft);

  const progress = getProgress(state);
  const achievements = listAchievements(progress, daily.count);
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
