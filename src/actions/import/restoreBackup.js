import { MAX_THUMBNAIL_EDGE_PX } from '../../constants/limits';
import { listAllPhotos } from '../../database/photoRepository';
import { assertByteCount } from '../../domain/importExport/importLimits';
import { getPhotoFilePaths, getPhotoPath, getThumbnailPath } from '../../domain/photos/photoPaths';
import { selectNewPhotos } from '../../domain/photos/selectNewPhotos';
import { reportError } from '../diagnostics';
import { storeResizedImage } from '../photoFiles';
import { BACKUP_JSON_PATH } from '../transferFiles';
import { commitImport } from './commitImport';
import { openBackupArchive } from './openBackupArchive';
import { readVisitJson } from './readVisitFile';

async function listMissingPaths(fileStorage, paths) {
  const missingPaths = [];
  for (const path of paths) {
    if (!(await fileStorage.getFileSize(path))) missingPaths.push(path);
  }
  return missingPaths;
}

/** Falls back to a copy of the photo, so that one undecodable file does not fail the restore. */
async function createThumbnail(context, archive, photoId) {
  const { services } = context;
  const photoPath = archive.getExtractedPath(getPhotoPath(photoId));
  const thumbnailPath = archive.getExtractedPath(getThumbnailPath(photoId));
  try {
    const photoUri = services.fileStorage.getFileUri(photoPath);
    await storeResizedImage(services, photoUri, MAX_THUMBNAIL_EDGE_PX, thumbnailPath);
  } catch (error) {
    reportError(context, 'thumbnail_failed', error);
    await services.fileStorage.copyFile(photoPath, thumbnailPath);
  }
}

/** Imports a backup's visits and photos, and replaces missing files of existing photos. */
export async function restoreBackup(context, archivePath, outputDirectory, extractionOptions) {
  const { services, database } = context;
  const { signal } = extractionOptions;
  const archive = await openBackupArchive(services, archivePath, outputDirectory);

  assertByteCount(archive.getFileSize(BACKUP_JSON_PATH));
  await archive.extractFiles([BACKUP_JSON_PATH], { signal });
  const parsed = await readVisitJson(context, archive.getExtractedPath(BACKUP_JSON_PATH));

  const existingPhotos = await database.runQuery(listAllPhotos);
  const listedPhotos = selectNewPhotos(parsed.visits, existingPhotos);
  const photos = listedPhotos.filter(({ id }) => archive.hasFile(getPhotoPath(id)));
  const replaceablePaths = getPhotoFilePaths(existingPhotos).filter(archive.hasFile);
  const missingPaths = new Set(await listMissingPaths(services.fileStorage, replaceablePaths));
  const targetPaths = [...getPhotoFilePaths(photos), ...missingPaths];

  await archive.extractFiles(targetPaths.filter(archive.hasFile), extractionOptions);
  for (const { id } of photos) {
    if (!archive.hasFile(getThumbnailPath(id))) await createThumbnail(context, archive, id);
  }
  const files = targetPaths.map((targetPath) => ({
    sourcePath: archive.getExtractedPath(targetPath),
    targetPath,
  }));
  const replacedPhotos = existingPhotos.filter(({ id }) => missingPaths.has(getPhotoPath(id)));

  return {
    ...(await commitImport(context, { ...parsed, photos, files }, { signal })),
    rejectedRows: parsed.rejectedRows,
    restoredPhotoCount: photos.length + replacedPhotos.length,
    missingPhotoCount: listedPhotos.length - photos.length + parsed.skippedPhotoCount,
  };
}
