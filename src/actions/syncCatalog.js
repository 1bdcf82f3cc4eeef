import { updateCatalogSync } from '../database/catalogSyncRepository';
import { listStores, upsertStores } from '../database/storeRepository';
import { parseCatalogFeed } from '../domain/catalog/parseCatalogFeed';
import { planCatalogSync } from '../domain/catalog/planCatalogSync';
import { getErrorCode } from '../domain/errors/AppError';
import { setStores } from '../state/createAppState';
import { reportError, reportEvent } from './diagnostics';

async function applyFeed({ services, database, state }, acceptedClosedCount) {
  const feed = parseCatalogFeed(await services.catalogFeed.fetchFeed());
  const lastSyncAt = services.clock.getNow().toISOString();

  const result = await database.runTransaction(async (connection) => {
    const currentStores = await listStores(connection);
    const { changedStores, ...counts } = planCatalogSync(currentStores, feed, acceptedClosedCount);
    const sync = { ...counts, lastSyncAt, status: 'idle', error: null, errorCode: null };
    await upsertStores(connection, changedStores, lastSyncAt);
    await updateCatalogSync(connection, sync);
    return { sync, stores: await listStores(connection) };
  });

  setStores(state, result.stores);
  state.catalog.setState({ sync: result.sync });
}

async function recordFailure(context, error) {
  const sync = {
    ...context.state.catalog.getState().sync,
    status: 'failed',
    error: error.message,
    errorCode: getErrorCode(error),
    closedCount: error.details?.closedCount ?? 0,
  };
  context.state.catalog.setState({ sync });
  reportError(context, 'catalog_sync_failed', error);
  await context.database
    .runTransaction((connection) => updateCatalogSync(connection, sync))
    .catch((writeError) => reportError(context, 'catalog_status_write_failed', writeError));
}

/**
 * Downloads the feed and applies it. The outcome is in the catalog state's `sync`; it never rejects.
 * `acceptedClosedCount` is a number of closures that the user has confirmed.
 */
export async function syncCatalog(context, { acceptedClosedCount } = {}) {
  const { sync } = context.state.catalog.getState();
  if (sync.status === 'running') return;

  context.state.catalog.setState({ sync: { ...sync, status: 'running' } });
  try {
    await applyFeed(context, acceptedClosedCount);
    reportEvent(context, 'catalog_synced');
  } catch (error) {
    await recordFailure(context, error);
  }
}

/** Syncs unless a sync has already succeeded. */
export async function ensureCatalog(context) {
  if (context.state.catalog.getState().sync.lastSyncAt === null) await syncCatalog(context);
}
