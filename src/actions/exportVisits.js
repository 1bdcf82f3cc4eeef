import { listAllVisits } from '../database/visitRepository';
import { buildVisitJson } from '../domain/importExport/buildVisitJson';
import { createTransferPath, getSharedFileName } from './transferFiles';

/** Writes every visit to a JSON file and opens the share sheet. */
export async function exportVisits({ services, database, state }) {
  const now = services.clock.getNow();
  const visits = await database.runQuery(listAllVisits);
  const { stores } = state.catalog.getState();
  const path = `${createTransferPath()}/${getSharedFileName('visits', 'json', now)}`;
  await services.fileStorage.writeText(path, buildVisitJson({ stores, visits, now }));
  await services.fileSharing.shareFile(path, { mimeType: 'application/json' });
}
