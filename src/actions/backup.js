import { listAllPhotos } from '../database/photoRepository';
import { listAllVisits } from '../database/visitRepository';
import { groupBy } from '../domain/collections/groupBy';
import { buildVisitJson } from '../domain/importExport/buildVisitJson';
import { LIBRARY_DIRECTORY } from '../domain/photos/photoPaths';
import { reportError } from './diagnostics';
import { deletePendingFiles } from './photoFiles';
import { updateSettings } from './settings';
import {
  assertFreeSpace,
  BACKUP_DIRECTORY,
  BACKUP_JSON_PATH,
  deleteTransferDirectory,
  getSharedFileName,
} from './transferFiles';

async function listVisitsWithPhotos(connection) {
  const photosByVisitId = groupBy(await listAllPhotos(connection), (photo) => photo.visitId);
  const visits = await listAllVisits(connection);
  return visits.map((visit) => ({ ...visit, photos: photosByVisitId.get(visit.id) ?? [] }));
}

/**
 * Archives the library directory in place, with the visits' JSON added for the duration, so no
 * photo is copied first or read into JavaScript.
 */
export async function createBackup(context, { onProgress, signal } = {}) {
  const { clock, fileStorage, zipArchive } = context.services;
  const now = clock.getNow();
  const path = `${BACKUP_DIRECTORY}/${getSharedFileName('backup', 'zip', now)}`;

  await deletePendingFiles(context);
  await deleteTransferDirectory(context, BACKUP_DIRECTORY);
  await assertFreeSpace(fileStorage, await fileStorage.getDirectorySize(LIBRARY_DIRECTORY));

  const visits = await context.database.runQuery(listVisitsWithPhotos);
  const { stores } = context.state.catalog.getState();
  try {
    await fileStorage.writeText(BACKUP_JSON_PATH, buildVisitJson({ stores, visits, now }));
    await zipArchive.createArchive(LIBRARY_DIRECTORY, path, { onProgress, signal });
  } catch (error) {
    await deleteTransferDirectory(context, BACKUP_DIRECTORY);
    throw error;
  } finally {
    await fileStorage
      .deleteFile(BACKUP_JSON_PATH)
      .catch((error) => reportError(context, 'file_deletion_failed', error));
  }
  return { path, createdAt: now.toISOString() };
}

export function shareBackup({ services }, backup) {
  return services.fileSharing.shareFile(backup.path, { mimeType: 'application/zip' });
}

/** A cancelled share looks like a completed one, so only the user can confirm a backup. */
export function confirmBackup(context, backup) {
  return updateSettings(context, {
    lastBackupAt: backup.createdAt,
    backupReminderDismissedAt: null,
  });
}
