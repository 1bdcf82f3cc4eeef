import { deleteVisit } from '../../src/actions/deleteVisit';
import { syncCatalog } from '../../src/actions/syncCatalog';
import { getMaxDailyStoreCount } from '../../src/database/statisticsRepository';
import { isEarned, listAchievements } from '../../src/domain/progress/achievements';
import { computeProgress } from '../../src/domain/progress/progress';
import { addVisit, createSyncedContext } from '../support/actions';
import { buildStore, buildStores } from '../support/fixtures';

const TOKYO_STORES = buildStores('tokyo', 10, { prefectureCode: 13 });
const STORES = [
  ...TOKYO_STORES,
  ...buildStores('toyama', 2),
  buildStore('ishikawa', { prefectureCode: 17 }),
  buildStore('kyoto', { prefectureCode: 26 }),
  buildStore('okinawa', { prefectureCode: 47 }),
];

let context;
beforeEach(async () => {
  context = await createSyncedContext({ stores: STORES });
});

async function listEarnedIds() {
  const { catalog, visits } = context.state;
  const progress = computeProgress(
    catalog.getState().stores,
    visits.getState().statisticsByStoreId
  );
  const maxDailyStoreCount = await context.database.runQuery(getMaxDailyStoreCount);
  return listAchievements(progress, maxDailyStoreCount)
    .filter(isEarned)
    .map(({ id }) => id);
}

function closeStore(storeId) {
  context.services.catalogFeed.stores = STORES.filter(({ id }) => id !== storeId);
  return syncCatalog(context);
}

describe.each([
  ['stores:10', TOKYO_STORES.slice(1).map(({ id }) => id), 'tokyo-1'],
  ['prefecturesReached:5', ['tokyo-1', 'toyama-1', 'ishikawa', 'kyoto'], 'okinawa'],
  ['storeVisits:10', Array(9).fill('kyoto'), 'kyoto'],
  ['storesInDay:5', ['tokyo-1', 'tokyo-2', 'tokyo-3', 'tokyo-4'], 'tokyo-5'],
  ['prefectureCompleted:16', ['toyama-1'], 'toyama-2'],
  ['regionCompleted:chubu', ['toyama-1', 'toyama-2'], 'ishikawa'],
])('%s', (achievementId, earlierStoreIds, lastStoreId) => {
  beforeEach(async () => {
    for (const storeId of earlierStoreIds) await addVisit(context, { storeId });
  });

  test('is earned by the last required visit', async () => {
    expect(await listEarnedIds()).not.toContain(achievementId);

    await addVisit(context, { storeId: lastStoreId });

    expect(await listEarnedIds()).toContain(achievementId);
  });

  test('is locked again when that visit is deleted', async () => {
    await deleteVisit(context, await addVisit(context, { storeId: lastStoreId }));

    expect(await listEarnedIds()).not.toContain(achievementId);
  });

  test("stays earned when that visit's store closes", async () => {
    await addVisit(context, { storeId: lastStoreId });

    await closeStore(lastStoreId);

    expect(await listEarnedIds()).toContain(achievementId);
  });
});

test('a prefecture is completed when its last unvisited store closes', async () => {
  await addVisit(context, { storeId: 'toyama-1' });

  await closeStore('toyama-2');

  expect(await listEarnedIds()).toEqual(['stores:1', 'prefectureCompleted:16']);
});
