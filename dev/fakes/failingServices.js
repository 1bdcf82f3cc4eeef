import { AppError } from '../../src/domain/errors/AppError';
import { LIBRARY_DIRECTORY } from '../../src/domain/photos/photoPaths';
import { createSampleCatalog } from '../sample/sampleCatalog';
import { SAMPLE_PHOTO_SVGS } from '../sample/samplePhotos';
import { createFakeCatalogFeed } from './fakeCatalogFeed';
import { createFakePhotoPicker } from './fakePhotoPicker';

const QUERY_DELAY_MS = 4000;

function createStalledArchive(directoryPath, archivePath, { onProgress, signal }) {
  onProgress(0.4);
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new AppError('cancelled', 'signal was aborted')));
  });
}

/** Photo files are missing, saving a photo fails, a backup stalls and the feed is incomplete. */
export function createFailingFileServices({ fileStorage, zipArchive }) {
  for (const path of fileStorage.listPaths(LIBRARY_DIRECTORY)) fileStorage.files.delete(path);
  const uri = `data:image/svg+xml,${encodeURIComponent(SAMPLE_PHOTO_SVGS[0])}`;
  return {
    catalogFeed: createFakeCatalogFeed({ stores: createSampleCatalog().slice(0, -400) }),
    fileStorage: { ...fileStorage, copyFile: () => Promise.reject(new Error('Fake disk is full')) },
    photoPicker: createFakePhotoPicker({ photos: [{ uri, takenAt: '2025-04-06T01:30:00.000Z' }] }),
    zipArchive: { ...zipArchive, createArchive: createStalledArchive },
  };
}

/** Each query for a page of visits fails after a delay. */
export function createFailingQueryServices({ database }) {
  async function openConnection() {
    const connection = await database.openConnection();
    const getAllAsync = connection.getAllAsync.bind(connection);
    connection.getAllAsync = async (sql, ...parameters) => {
      if (!sql.includes('firstPhotoId')) return getAllAsync(sql, ...parameters);
      await new Promise((resolve) => setTimeout(resolve, QUERY_DELAY_MS));
      throw new Error('Fake query failure');
    };
    return connection;
  }
  return { database: { openConnection } };
}
