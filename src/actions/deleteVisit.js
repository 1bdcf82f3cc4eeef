import { addPendingDeletions } from '../database/fileDeletionRepository';
import { listVisitPhotos } from '../database/photoRepository';
import { listStoreStatistics } from '../database/statisticsRepository';
import { deleteVisitRow } from '../database/visitRepository';
import { updateStatistics } from '../state/createAppState';
import { deletePendingFiles } from './photoFiles';

export async function deleteVisit(context, { id, storeId }) {
  const statistics = await context.database.runTransaction(async (connection) => {
    await addPendingDeletions(connection, await listVisitPhotos(connection, id));
    await deleteVisitRow(connection, id);
    return listStoreStatistics(connection, [storeId]);
  });
  updateStatistics(context.state, [storeId], statistics);
  await deletePendingFiles(context);
}
