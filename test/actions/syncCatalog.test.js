import { ensureCatalog, syncCatalog } from '../../src/actions/syncCatalog';
import { addVisit, createSyncedContext } from '../support/actions';
import { buildStore, buildStores, STORES } from '../support/fixtures';
import {
  createFreshContext,
  getVisitCounts,
  queryValues,
  restartContext,
} from '../support/storedData';

const getSync = ({ state }) => state.catalog.getState().sync;
const getStore = ({ state }, id) => state.catalog.getState().storesById.get(id);

async function countOpenStores(context) {
  return (await queryValues(context, "SELECT count(*) FROM stores WHERE status = 'open'"))[0];
}

async function syncFeed(context, feed, options) {
  context.services.catalogFeed.stores = feed;
  await syncCatalog(context, options);
  return getSync(context);
}

describe('with a catalog of four stores', () => {
  const [PARK, ...OTHER_STORES] = STORES;
  let context;
  beforeEach(async () => {
    context = await createSyncedContext();
  });

  test('the result of a sync persists across a restart', async () => {
    await syncFeed(context, [...OTHER_STORES, ...buildStores('new', 2), {}]);

    expect(getSync(await restartContext(context))).toEqual({
      lastSyncAt: '2027-01-09T05:00:00.000Z',
      status: 'idle',
      error: null,
      errorCode: null,
      storeCount: 5,
      addedCount: 2,
      closedCount: 1,
      rejectedCount: 1,
    });
  });

  test('a store that leaves the feed closes and keeps its visits', async () => {
    await addVisit(context);

    await syncFeed(context, OTHER_STORES);

    expect(getStore(context, 'toyama-park').status).toBe('closed');
    expect(getVisitCounts(await restartContext(context))).toEqual({ 'toyama-park': 1 });
  });

  test('a closed store that returns to the feed reopens', async () => {
    await syncFeed(context, OTHER_STORES);
    await syncFeed(context, STORES);

    expect(getStore(context, 'toyama-park').status).toBe('open');
  });

  test('the store of an invalid row is not treated as missing', async () => {
    await syncFeed(context, [{ ...PARK, lat: null }, ...OTHER_STORES]);

    expect(getStore(context, 'toyama-park')).toMatchObject({ status: 'open', lat: 36.71 });
  });

  test('an upsert never changes id', async () => {
    await syncFeed(context, [{ ...PARK, id: 'other', name: '改名店' }, ...OTHER_STORES]);

    expect(getStore(context, 'toyama-park').name).toBe('改名店');
  });

  test('a new store does not take the id of an existing one', async () => {
    await syncFeed(context, [...STORES, buildStore('kyoto', { sourceId: 'new' })]);

    expect(getStore(context, 'kyoto').sourceId).toBe('kyoto');
    expect(getStore(context, 'kyoto:new').sourceId).toBe('new');
  });

  test('an unchanged store keeps updatedAt', async () => {
    context.services.clock.now = '2027-02-01T00:00:00.000Z';

    await syncCatalog(context);

    expect(getStore(context, 'kyoto').updatedAt).toBe('2027-01-09T05:00:00.000Z');
  });

  test.each([
    ['HTML', '<html></html>'],
    ['an empty list', []],
    ['no valid row', [{ sourceId: 'kyoto' }]],
  ])('a feed with %s fails and keeps the catalog', async (_, feed) => {
    expect(await syncFeed(context, feed)).toMatchObject({
      status: 'failed',
      errorCode: 'invalid_feed',
    });
    expect(await countOpenStores(context)).toBe(4);
  });

  test.each(['network', 'timeout', 'http_status'])(
    'a %s failure persists across a restart',
    async (errorCode) => {
      context.services.catalogFeed.errorCode = errorCode;
      context.services.clock.now = '2027-02-01T00:00:00.000Z';

      await syncCatalog(context);

      expect(getSync(await restartContext(context))).toMatchObject({
        status: 'failed',
        errorCode,
        error: `Fake feed failed: ${errorCode}`,
        lastSyncAt: '2027-01-09T05:00:00.000Z',
        storeCount: 4,
      });
    }
  );

  test('a success clears the previous error', async () => {
    await syncFeed(context, []);

    expect(await syncFeed(context, STORES)).toMatchObject({
      status: 'idle',
      error: null,
      errorCode: null,
    });
  });

  test('ensureCatalog sends no request after a restart', async () => {
    await ensureCatalog(await restartContext(context));

    expect(context.services.catalogFeed.requestCount).toBe(1);
  });
});

test('a sync that starts during another sends no request', async () => {
  const context = await createFreshContext();

  await Promise.all([syncCatalog(context), syncCatalog(context)]);

  expect(context.services.catalogFeed.requestCount).toBe(1);
});

test('ensureCatalog tries again after a failed first sync', async () => {
  const context = await createFreshContext({ stores: [] });
  await ensureCatalog(context);
  context.services.catalogFeed.stores = STORES;

  await ensureCatalog(await restartContext(context));

  expect(await countOpenStores(context)).toBe(4);
});

test.each([
  // openCount, closedCount, acceptedClosedCount, errorCode, expectedOpenCount
  [200, 50, 0, null, 150],
  [200, 51, 0, 'mass_closure', 200],
  [600, 60, 0, null, 540],
  [600, 61, 0, 'mass_closure', 600],
  [200, 51, 51, null, 149],
  [200, 52, 51, 'mass_closure', 200],
  [200, 100, 100, null, 100],
  [200, 101, 101, 'different_feed', 200],
])(
  'of %i open stores, closing %i with %i accepted gives errorCode %s',
  async (openCount, closedCount, acceptedClosedCount, errorCode, expectedOpenCount) => {
    const stores = buildStores('s', openCount);
    const context = await createSyncedContext({ stores });

    const sync = await syncFeed(context, stores.slice(closedCount), { acceptedClosedCount });

    expect(sync).toMatchObject({ errorCode, closedCount });
    expect(await countOpenStores(context)).toBe(expectedOpenCount);
  }
);
