import { commitImport } from '../../src/actions/import/commitImport';
import { updateSettings } from '../../src/actions/settings';
import { syncCatalog } from '../../src/actions/syncCatalog';
import { startApp } from '../../src/bootstrap/startApp';
import { compareText } from '../../src/domain/collections/compare';
import { getPhotoFilePaths } from '../../src/domain/photos/photoPaths';
import { renderSamplePhotos, SAMPLE_PHOTO_SIZE } from './samplePhotos';

const VISITS_WITH_PHOTOS_COUNT = 80;
const PHOTO_COUNT_CYCLE = [3, 0, 1, 2, 1, 0, 1, 1];

function createPhotos(visits, idGenerator) {
  return visits
    .toSorted((first, second) => compareText(second.visitedAt, first.visitedAt))
    .slice(0, VISITS_WITH_PHOTOS_COUNT)
    .flatMap((visit, index) =>
      Array.from({ length: PHOTO_COUNT_CYCLE[index % PHOTO_COUNT_CYCLE.length] }, (_, order) => ({
        id: idGenerator.createUuid(),
        visitId: visit.id,
        order,
        ...SAMPLE_PHOTO_SIZE,
      }))
    );
}

async function writePhotoFiles(files, photos) {
  const images = await renderSamplePhotos();
  await Promise.all(
    photos.flatMap((photo, index) =>
      getPhotoFilePaths([photo]).map((path) => files.set(path, images[index % images.length]))
    )
  );
}

/**
 * Fills a database that has never synced. The connection stays open, because closing it would
 * discard an in-memory database; expo-sqlite gives the app the same one.
 */
export async function seedHistory(services, createHistory) {
  const { clock, fileStorage, idGenerator } = services;
  const { context } = await startApp(services);
  if (context.state.catalog.getState().sync.lastSyncAt !== null) return;

  await syncCatalog(context);
  const history = createHistory(context.state.catalog.getState().stores, clock.getNow());
  const visits = history.map((visit) => ({ ...visit, id: idGenerator.createUuid() }));
  const photos = createPhotos(visits, idGenerator);
  await writePhotoFiles(fileStorage.files, photos);
  await commitImport(context, { visits, photos });
  await updateSettings(context, { lastBackupAt: clock.getNow().toISOString() });
}
