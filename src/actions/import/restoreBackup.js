import { MAX_THUMBNAIL_EDGE_PX } from '../../constants/limits';
import { listAllPhotos } from '../../database/photoRepository';
import { assertByteCount } from '../../domain/importExport/importLimits';
import { getPhotoFilePaths, getPhotoPath, getThumbnailPath } from '../../domain/photos/photoPaths';
import { selectNewPhotos } from '../../domain/photos/selectNewPhotos';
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

async function createMissingThumbnails(services, archive, photos) {
  for (const { id } of photos) {
    if (archive.hasFile(getThumbnailPath(id))) continue;
    const photoUri = services.fileStorage.getFileUri(archive.getExtractedPath(getPhotoPath(id)));
    const thumbnailPath = archive.getExtractedPath(getThumbnailPath(id));
    await storeResizedImage(services, photoUri, MAX_THUMBNAIL_EDGE_PX, thumbnailPath);
  }
}

/** Imports a backup's visits and photos, and replaces missing files of existing photos. */
export async function restoreBackup(context, archivePath, outputDirectory, extractionOptions) {
  const { services, database } = context;
  const archive = await openBackupArchive(services, archivePath, outputDirectory);

  assertByteCount(archive.getFileSize(BACKUP_JSON_PATH));
  await archive.extractFiles([BACKUP_JSON_PATH], { signal: extractionOptions.signal });
  const parsed = await readVisitJson(context, archive.getExtractedPath(BACKUP_JSON_PATH));

  const existingPhotos = await database.runQuery(listAllPhotos);
  const listedPhotos = selectNewPhotos(parsed.visits, existingPhotos);
  const photos = listedPhotos.filter(({ id }) => archive.hasFile(getPhotoPath(id)));
  const replaceablePaths = getPhotoFilePaths(existingPhotos).filter(archive.hasFile);
  const missingPaths = new Set(await listMissingPaths(services.fileStorage, replaceablePaths));
  const targetPaths = [...getPhotoFilePaths(photos), ...missingPaths];

  await archive.extractFiles(targetPaths.filter(archive.hasFile), extractionOptions);
  await createMissingThumbnails(services, archive, photos);
  const files = targetPaths.map((targetPath) => ({
    sourcePath: archive.getExtractedPath(targetPath),
    targetPath,
  }));
  const replacedPhotos = existingPhotos.filter(({ id }) => missingPaths.has(getPhotoPath(id)));

  return {
    ...(await commitImport(context, { ...parsed, photos, files })),
    rejectedRows: parsed.rejectedRows,
    restoredPhotoCount: photos.length + replacedPhotos.length,
    missingPhotoCount: listedPhotos.length - photos.length + parsed.skippedPhotoCount,
  };
}
