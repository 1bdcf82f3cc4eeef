import fc from 'fast-check';
import { deleteVisit } from '../../src/actions/deleteVisit';
import { saveCheckIn } from '../../src/actions/saveCheckIn';
import { saveVisit } from '../../src/actions/saveVisit';
import { syncCatalog } from '../../src/actions/syncCatalog';
import { computeProgress, getPrefectureProgress } from '../../src/domain/progress/progress';
import { rankByVisitCount } from '../../src/domain/progress/rankings';
import { buildDraft, createSyncedContext } from '../support/actions';
import { STORES } from '../support/fixtures';
import { restartContext } from '../support/storedData';

const PREFECTURE_CODES = [13, 16, 26];

// Each command changes the app and the model, `{ visits, openStores }`, in the same way.
const COMMANDS = {
  async save(context, model, { storeId, visitedAt }) {
    const draft = await buildDraft(context, { storeId, visitedAt });
    await saveCheckIn(context, draft);
    model.visits.push(draft);
  },
  async edit(context, model, { visitIndex, storeId, visitedAt }) {
    if (model.visits.length === 0) return;
    const visit = model.visits[visitIndex % model.visits.length];
    await saveVisit(context, Object.assign(visit, { storeId, visitedAt }));
  },
  async delete(context, model, { visitIndex }) {
    if (model.visits.length === 0) return;
    const [visit] = model.visits.splice(visitIndex % model.visits.length, 1);
    await deleteVisit(context, visit);
  },
  async sync(context, model, { openStores }) {
    context.services.catalogFeed.stores = openStores;
    await syncCatalog(context);
    model.openStores = openStores;
  },
};

const commandArbitrary = fc.record({
  name: fc.constantFrom('save', 'save', 'save', 'edit', 'delete', 'sync'),
  storeId: fc.constantFrom(...STORES.map((store) => store.id)),
  dayIndex: fc.nat(400),
  visitIndex: fc.nat(30),
  openStores: fc.subarray(STORES, { minLength: 1 }),
});

/** Returns `[key, visitCount, lastVisitedAt]` for each key, in ranking order. */
function rankModelVisits(visits, getKey) {
  const newestFirst = [...visits].sort(
    (first, second) => Date.parse(second.visitedAt) - Date.parse(first.visitedAt)
  );
  return [...new Set(newestFirst.map(getKey))]
    .map((key) => newestFirst.filter((visit) => getKey(visit) === key))
    .sort((first, second) => second.length - first.length)
    .map((group) => [getKey(group[0]), group.length, group[0].visitedAt]);
}

function summarizeModel({ visits, openStores }) {
  const isVisited = (store) => visits.some((visit) => visit.storeId === store.id);
  const getCounts = (stores) => [stores.filter(isVisited).length, stores.length];
  const getStore = (visit) => STORES.find((store) => store.id === visit.storeId);
  return {
    storeRanking: rankModelVisits(visits, (visit) => visit.storeId),
    prefectureRanking: rankModelVisits(visits, (visit) => getStore(visit).prefectureCode),
    national: getCounts(openStores),
    prefectures: PREFECTURE_CODES.map((code) =>
      getCounts(openStores.filter((store) => store.prefectureCode === code))
    ),
  };
}

function summarizeApp({ state }) {
  const { statisticsByStoreId } = state.visits.getState();
  const progress = computeProgress(state.catalog.getState().stores, statisticsByStoreId);
  const getCounts = ({ visitedCount, openCount }) => [visitedCount, openCount];
  const rankRows = (rows, keyName) =>
    rankByVisitCount(rows).map((row) => [row[keyName], row.visitCount, row.lastVisitedAt]);
  return {
    storeRanking: rankRows(statisticsByStoreId.values(), 'storeId'),
    prefectureRanking: rankRows(progress.prefectures, 'code'),
    national: getCounts(progress.national),
    prefectures: PREFECTURE_CODES.map((code) => getCounts(getPrefectureProgress(progress, code))),
  };
}

async function verifyCommands(commands) {
  const context = await createSyncedContext();
  const model = { visits: [], openStores: STORES };
  for (const [index, command] of commands.entries()) {
    // Distinct minutes leave no ranking tie that the last visit cannot break.
    const visitedAt = new Date(Date.UTC(2025, 0, 1 + command.dayIndex, 0, index)).toISOString();
    await COMMANDS[command.name](context, model, { ...command, visitedAt });
    expect(summarizeApp(context)).toEqual(summarizeModel(model));
  }
  expect(summarizeApp(await restartContext(context))).toEqual(summarizeModel(model));
}

test('counts, rankings and progress equal the model after each command and a restart', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 30, size: 'max' });

  await fc.assert(fc.asyncProperty(commandsArbitrary, verifyCommands), { numRuns: 40 });
});
