import { reportError, reportEvent } from '../actions/diagnostics';
import { deleteDraftFiles } from '../actions/drafts';
import { deletePendingFiles } from '../actions/photoFiles';
import { loadSettings } from '../actions/settings';
import { deleteTransferFiles } from '../actions/transferFiles';
import { getCatalogSync } from '../database/catalogSyncRepository';
import { getDraft } from '../database/draftRepository';
import { openDatabase } from '../database/openDatabase';
import { listAllStoreStatistics } from '../database/statisticsRepository';
import { listStores } from '../database/storeRepository';
import { createAppState } from '../state/createAppState';

async function loadData(connection) {
  return {
    stores: await listStores(connection),
    sync: await getCatalogSync(connection),
    statistics: await listAllStoreStatistics(connection),
    draft: await getDraft(connection),
  };
}

async function deleteLeftoverFiles(context, draft) {
  await deletePendingFiles(context);
  if (!draft) await deleteDraftFiles(context);
  await deleteTransferFiles(context).catch((error) =>
    reportError(context, 'file_deletion_failed', error)
  );
}

/**
 * Opens the database and loads the state. Returns the `context` that every action takes, and the
 * `draft` of a form that was open when the app last stopped.
 */
export async function startApp(services) {
  const settings = await loadSettings(services);
  const database = await openDatabase(services.database);
  try {
    const { draft, ...data } = await database.runQuery(loadData);
    const context = { services, database, state: createAppState({ ...data, settings }) };
    await deleteLeftoverFiles(context, draft);
    reportEvent(context, 'app_started');
    return { context, draft };
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}
