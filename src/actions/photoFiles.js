import {
  addPendingDeletions,
  clearPendingDeletions,
  listDeletablePhotos,
} from '../database/fileDeletionRepository';
import { getPhotoFilePaths } from '../domain/photos/photoPaths';
import { reportError } from './diagnostics';

/** Never rejects: a file that cannot be deleted stays listed for the next attempt. */
export async function deletePendingFiles(context) {
  try {
    // Holding the queue prevents a transaction from reusing a path while it is being deleted.
    await context.database.runQuery(async (connection) => {
      const paths = getPhotoFilePaths(await listDeletablePhotos(connection));
      for (const path of paths) await context.services.fileStorage.deleteFile(path);
      await clearPendingDeletions(connection);
    });
  } catch (error) {
    reportError(context, 'file_deletion_failed', error);
  }
}

/**
 * Runs a transaction whose callback creates the files of `newPhotos`. They are listed for deletion
 * until it commits, so a failure or a crash leaves neither a row without a file nor a stray file.
 */
export async function runFileTransaction(context, newPhotos, callback) {
  const { database } = context;
  try {
    await database.runQuery((connection) => addPendingDeletions(connection, newPhotos));
    return await database.runTransaction(callback);
  } finally {
    await deletePendingFiles(context);
  }
}

/** Stores the image at `uri` as a JPEG of limited size at `path`, and returns its dimensions. */
export async function storeResizedImage({ imageResizer, fileStorage }, uri, maxEdgePx, path) {
  const { uri: resizedUri, width, height } = await imageResizer.resizeToJpeg(uri, maxEdgePx);
  await fileStorage.importFile(resizedUri, path);
  return { width, height };
}
