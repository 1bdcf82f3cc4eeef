import { deleteVisit } from '../../src/actions/deleteVisit';
import { saveCheckIn } from '../../src/actions/saveCheckIn';
import { listVisitPage } from '../../src/database/visitPageRepository';
import { addVisit, buildDraft, createSyncedContext } from '../support/actions';
import { buildVisit } from '../support/storedData';

let context;
beforeEach(async () => {
  context = await createSyncedContext();
});

/** Returns the query plan steps of every statement that `operation` runs. */
async function explainOperation(operation) {
  const { connection } = context.services.database;
  const spies = ['getAllAsync', 'getFirstAsync', 'runAsync'].map((name) =>
    jest.spyOn(connection, name)
  );
  await operation(connection);

  const steps = [];
  for (const [sql, parameters] of spies.flatMap((spy) => spy.mock.calls)) {
    steps.push(...(await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
  }
  return steps.map((step) => step.detail);
}

const listScans = (steps) => steps.filter((step) => /^SCAN (visits|photos|stores)/.test(step));

test.each([
  ['History', 'visits_by_time', {}],
  ['filtered History', 'visits_by_time', { terms: [{ key: 'らて', storeIds: ['kyoto'] }] }],
  ["a store's visits", 'visits_by_store', { storeId: 'kyoto' }],
])('a later page of %s searches %s and does not sort', async (_, indexName, filter) => {
  const steps = await explainOperation((connection) =>
    listVisitPage(connection, filter, { lastVisit: buildVisit('a'), limit: 30 })
  );

  expect(steps[0]).toContain(`SEARCH visits USING INDEX ${indexName}`);
  expect(steps.join()).not.toMatch(/TEMP B-TREE|SCAN photos/);
});

test('the first page of History reads visits_by_time in order', async () => {
  const steps = await explainOperation((connection) =>
    listVisitPage(connection, {}, { limit: 30 })
  );

  expect(listScans(steps)).toEqual(['SCAN visits USING INDEX visits_by_time']);
  expect(steps.join()).not.toContain('TEMP B-TREE');
});

test("a day's page searches visits_by_day", async () => {
  const steps = await explainOperation((connection) =>
    listVisitPage(connection, { dayKey: '2024-03-01' }, { limit: 30 })
  );

  expect(steps[0]).toBe('SEARCH visits USING INDEX visits_by_day (visited_on=?)');
});

test('saving and deleting a visit scan no table', async () => {
  const steps = await explainOperation(async () =>
    deleteVisit(context, await addVisit(context, { photoNames: ['latte'] }))
  );

  expect(listScans(steps)).toEqual([]);
});

test('a check-in scans no table', async () => {
  const steps = await explainOperation(async () => saveCheckIn(context, await buildDraft(context)));

  expect(listScans(steps)).toEqual([]);
});
