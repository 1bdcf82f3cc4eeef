import { insertPhotos } from '../../database/photoRepository';
import { listAllStoreStatistics } from '../../database/statisticsRepository';
import { listStores, upsertStores } from '../../database/storeRepository';
import { listVisitIds, upsertVisits } from '../../database/visitRepository';
import { AppError } from '../../domain/errors/AppError';
import { planVisitImport } from '../../domain/visits/planVisitImport';
import { setStores, updateStatistics } from '../../state/createAppState';
import { reportEvent } from '../diagnostics';
import { runFileTransaction } from '../photoFiles';

/**
 * Adds parsed visits in one transaction and returns the counts. It changes no existing visit.
 * A restore also passes `photos` to insert and `files` to move into the library.
 * `selectVisits(connection, visits)` narrows the visits inside the transaction.
 */
export async function commitImport(
  context,
  { visits, missingStores = [], photos = [], files = [] },
  { signal, selectVisits } = {}
) {
  const { clock, fileStorage } = context.services;
  const storedAt = clock.getNow().toISOString();

  const result = await runFileTransaction(context, photos, async (connection) => {
    if (signal?.aborted) throw new AppError('cancelled', 'signal was aborted before the commit');
    for (const { sourcePath, targetPath } of files) {
      await fileStorage.moveFile(sourcePath, targetPath);
    }
    const selectedVisits = selectVisits ? await selectVisits(connection, visits) : visits;
    const { newVisits, newStores } = planVisitImport(
      { visits: selectedVisits, missingStores },
      { visitIds: await listVisitIds(connection), stores: await listStores(connection) }
    );
    await upsertStores(connection, newStores, storedAt);
    await upsertVisits(connection, newVisits, storedAt);
    await insertPhotos(connection, photos);
    return {
      addedCount: newVisits.length,
      stores: await listStores(connection),
      statistics: await listAllStoreStatistics(connection),
    };
  });

  setStores(context.state, result.stores);
  updateStatistics(context.state, [], result.statistics);
  reportEvent(context, 'visits_imported');
  return { addedCount: result.addedCount, existingCount: visits.length - result.addedCount };
}
