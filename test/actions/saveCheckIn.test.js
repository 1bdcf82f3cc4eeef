import { saveCheckIn } from '../../src/actions/saveCheckIn';
import { buildDraft, createSyncedContext } from '../support/actions';
import { buildStores } from '../support/fixtures';
import { buildVisit } from '../support/storedData';
import { importContent } from '../support/transfers';

let context;
beforeEach(async () => {
  context = await createSyncedContext({ stores: buildStores('s', 8) });
});

/** Checks in at each store and returns the last celebration. */
async function checkInAtStores(storeIds, fields) {
  for (const storeId of storeIds)
    await saveCheckIn(context, await buildDraft(context, { storeId, ...fields }));
  return context.state.session.getState().celebration;
}

const FIVE_STORE_IDS = ['s-1', 's-2', 's-3', 's-4', 's-5'];

test("celebrates with the store's visit count after the save", async () => {
  expect(await checkInAtStores(['s-1', 's-1'])).toMatchObject({
    store: { id: 's-1' },
    statistics: { visitCount: 2 },
  });
});

test('celebrates with the progress after the save', async () => {
  const { progress } = await checkInAtStores(['s-1']);

  expect(progress.national).toEqual({ visitedCount: 1, openCount: 8, visitCount: 1 });
});

test.each([
  ['the first store', ['s-1'], ['stores:1']],
  ['nothing on a second visit', ['s-1', 's-1'], []],
  ['the tenth visit to a store', Array(10).fill('s-1'), ['storeVisits:10']],
  ['the fifth store of a day', FIVE_STORE_IDS, ['storesInDay:5']],
  ['nothing for five visits to four stores', ['s-1', 's-2', 's-3', 's-4', 's-4'], []],
  ['nothing at the sixth store of a day', [...FIVE_STORE_IDS, 's-6'], []],
  ['nothing on returning to the fifth store', [...FIVE_STORE_IDS, 's-5'], []],
])('announces %s', async (_, storeIds, expectedIds) => {
  const { newAchievements } = await checkInAtStores(storeIds);

  expect(newAchievements.map(({ id }) => id)).toEqual(expectedIds);
});

test('does not announce five stores in a day a second time', async () => {
  await checkInAtStores(FIVE_STORE_IDS, { visitedAt: '2026-05-01T03:00:00.000Z' });

  expect((await checkInAtStores(FIVE_STORE_IDS)).newAchievements).toEqual([]);
});

test('an import starts no celebration', async () => {
  await importContent(context, JSON.stringify([buildVisit('a', { storeId: 's-1' })]));

  expect(context.state.session.getState().celebration).toBeNull();
});

test('does not announce an achievement that an import earned', async () => {
  await importContent(context, JSON.stringify([buildVisit('a', { storeId: 's-1' })]));

  expect((await checkInAtStores(['s-2'])).newAchievements).toEqual([]);
});

test('a failed save starts no celebration', async () => {
  await expect(checkInAtStores(['s-1'], { rating: null })).rejects.toThrow('invalid_rating');
  expect(context.state.session.getState().celebration).toBeNull();
});
