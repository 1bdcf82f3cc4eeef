import { executeTransaction } from '../database/executeTransaction';
import {
  addPendingDeletions,
  clearPendingDeletions,
  listDeletablePhotos,
} from '../database/fileDeletionRepository';
import { getPhotoFilePaths } from '../domain/photos/photoPaths';
import { reportError } from './diagnostics';

/** Returns the photos that still have a file. */
async function deletePhotoFiles(context, photos) {
  const remainingPhotos = [];
  let lastError;
  for (const photo of photos) {
    try {
      for (const path of getPhotoFilePaths([photo])) {
        await context.services.fileStorage.deleteFile(path);
      }
    } catch (error) {
      remainingPhotos.push(photo);
      lastError = error;
    }
  }
  if (lastError) reportError(context, 'file_deletion_failed', lastError);
  return remainingPhotos;
}

/** Its own transaction guarantees that only committed rows decide which files are deleted. */
function processPendingDeletions(context, connection) {
  return executeTransaction(connection, async () => {
    const remainingPhotos = await deletePhotoFiles(context, await listDeletablePhotos(connection));
    await clearPendingDeletions(connection, remainingPhotos);
  }).catch((error) => reportError(context, 'file_deletion_failed', error));
}

/** Never rejects: a file that cannot be deleted stays listed for the next attempt. */
export function deletePendingFiles(context) {
  return context.database.runQuery((connection) => processPendingDeletions(context, connection));
}

/**
 * Runs a transaction whose callback creates the files of `newPhotos`. They are listed for deletion
 * until it commits, so a failure or a crash leaves neither a row without a file nor a stray file.
 * All steps are one queue task: another task between them could clear the list, or commit rows
 * that make the returned result stale.
 */
export function runFileTransaction(context, newPhotos, callback) {
  return context.database.runQuery(async (connection) => {
    try {
      await addPendingDeletions(connection, newPhotos);
      return await executeTransaction(connection, callback);
    } finally {
      await processPendingDeletions(context, connection);
    }
  });
}

/** Stores the image at `uri` as a JPEG of limited size at `path`, and returns its dimensions. */
export async function storeResizedImage({ imageResizer, fileStorage }, uri, maxEdgePx, path) {
  const { uri: resizedUri, width, height } = await imageResizer.resizeToJpeg(uri, maxEdgePx);
  await fileStorage.importFile(resizedUri, path);
  return { width, height };
}
