import { addPendingDeletions } from '../database/fileDeletionRepository';
import { listVisitPhotos } from '../database/photoRepository';
import { listStoreStatistics } from '../database/statisticsRepository';
import { deleteVisitRow, getVisit } from '../database/visitRepository';
import { updateStatistics } from '../state/createAppState';
import { runFileTransaction } from './photoFiles';

export async function deleteVisit(context, { id }) {
  const result = await runFileTransaction(context, [], async (connection) => {
    // The caller's copy of the visit can predate an edit that moved it to another store.
    const visit = await getVisit(connection, id);
    const storeIds = visit ? [visit.storeId] : [];
    await addPendingDeletions(connection, await listVisitPhotos(connection, id));
    await deleteVisitRow(connection, id);
    return { storeIds, statistics: await listStoreStatistics(connection, storeIds) };
  });
  updateStatistics(context.state, result.storeIds, result.statistics);
}
