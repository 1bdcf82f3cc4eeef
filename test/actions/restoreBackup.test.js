import { strToU8, unzipSync, zipSync } from 'fflate';
import { addVisit, createSyncedContext } from '../support/actions';
import {
  buildVisit,
  createFreshContext,
  getVisitCounts,
  listFileTexts,
  queryValues,
  readStoredData,
} from '../support/storedData';
import { buildExportText, createBackupBytes, importContent } from '../support/transfers';

const PHOTO = { id: 'ab000000-0000-4000-8000-000000000001', width: 4, height: 3, order: 0 };
const PHOTO_ENTRY = `ab/${PHOTO.id}.jpg`;
const THUMBNAIL_ENTRY = `ab/${PHOTO.id}-thumbnail.jpg`;

/** Returns a backup of visit `a` with one photo. `changes` replaces entries, or omits them for null. */
function buildArchive(changes, prefix = '') {
  const entries = Object.entries({
    'visits.json': buildExportText([buildVisit('a', { photos: [PHOTO] })]),
    [PHOTO_ENTRY]: 'photo',
    [THUMBNAIL_ENTRY]: 'thumbnail',
    ...changes,
  }).filter(([, text]) => text !== null);
  return zipSync(Object.fromEntries(entries.map(([path, text]) => [prefix + path, strToU8(text)])));
}

let context;
beforeEach(async () => {
  context = await createSyncedContext();
});

test('1,000 visits with photos restore on a fresh install with equal rows and bytes', async () => {
  for (let index = 0; index < 1000; index += 1) {
    await addVisit(context, {
      storeId: index % 2 === 0 ? 'kyoto' : 'shibuya',
      visitedAt: new Date(Date.UTC(2020, 0, 1 + index, 3, 4, 5, index)).toISOString(),
      comment: `訪問 ${index} ☕`,
      photoNames: [`写真${index}`],
    });
  }
  const target = await createFreshContext();

  const { result } = await importContent(target, await createBackupBytes(context));

  expect(result).toEqual({
    addedCount: 1000,
    existingCount: 0,
    rejectedRows: [],
    restoredPhotoCount: 1000,
    missingPhotoCount: 0,
  });
  const expected = await readStoredData(context);
  const restored = await readStoredData(target);
  expect(restored.visits).toEqual(expected.visits);
  expect(restored.photos).toEqual(expected.photos);
  expect(restored.files).toEqual(expected.files);
});

describe('a visit that is already present', () => {
  test('is unchanged by a second restore', async () => {
    await importContent(context, buildArchive());

    const { result } = await importContent(context, buildArchive({ [PHOTO_ENTRY]: 'other' }));

    expect(result).toMatchObject({ addedCount: 0, existingCount: 1, restoredPhotoCount: 0 });
    expect(listFileTexts(context, 'photos')).toEqual(['photo', 'thumbnail']);
  });

  test.each([
    ['photo', PHOTO_ENTRY],
    ['thumbnail', THUMBNAIL_ENTRY],
  ])('gets a missing %s file back', async (_, entryPath) => {
    await importContent(context, buildArchive());
    await context.services.fileStorage.deleteFile(`photos/${entryPath}`);

    await importContent(context, buildArchive());

    expect(listFileTexts(context, 'photos')).toEqual(['photo', 'thumbnail']);
  });

  test("gets the backup's photos when it has none", async () => {
    await addVisit(context, { id: 'a' });

    await importContent(context, buildArchive());

    expect(await queryValues(context, 'SELECT visit_id FROM photos')).toEqual(['a']);
  });

  test('gets no photo when it has its own', async () => {
    await addVisit(context, { id: 'a', photoNames: ['latte'] });

    await importContent(context, buildArchive());

    expect(listFileTexts(context, 'photos')).toEqual(['latte@2048', 'latte@2048@800']);
  });
});

describe('a modified archive', () => {
  test('restores from inside a directory', async () => {
    await importContent(context, buildArchive({}, 'バックアップ 2027/'));

    expect(listFileTexts(context, 'photos')).toEqual(['photo', 'thumbnail']);
  });

  test('is read from its outermost visits.json', async () => {
    const archive = zipSync({ 'old/visits.json': strToU8('[]'), ...unzipSync(buildArchive()) });

    await importContent(context, archive);

    expect(getVisitCounts(context)).toEqual({ 'toyama-park': 1 });
  });

  test('restores a visit without the photo that the archive lacks', async () => {
    const { result } = await importContent(context, buildArchive({ [PHOTO_ENTRY]: null }));

    expect(result).toMatchObject({ addedCount: 1, restoredPhotoCount: 0, missingPhotoCount: 1 });
    expect(await queryValues(context, 'SELECT id FROM photos')).toEqual([]);
  });

  test('creates a thumbnail that the archive lacks', async () => {
    await importContent(context, buildArchive({ [THUMBNAIL_ENTRY]: null }));

    expect(listFileTexts(context, 'photos')).toEqual(['photo', 'photo@800']);
  });

  test('uses the photo as its thumbnail when it cannot be resized', async () => {
    jest
      .spyOn(context.services.imageResizer, 'resizeToJpeg')
      .mockRejectedValue(new Error('Bad JPEG'));

    await importContent(context, buildArchive({ [THUMBNAIL_ENTRY]: null }));

    expect(listFileTexts(context, 'photos')).toEqual(['photo', 'photo']);
  });
});

describe('paths inside an archive', () => {
  test.each(['../', 'a/../../', '/', '..\\a/'])('a backup under %s is refused', async (prefix) => {
    await expect(importContent(context, buildArchive({}, prefix))).rejects.toMatchObject({
      code: 'unknown_format',
    });
  });

  test('neither localUri nor an entry name decides where a file goes', async () => {
    const text = buildExportText([
      buildVisit('a', { photos: [{ ...PHOTO, localUri: '../other.jpg' }] }),
    ]);

    await importContent(context, buildArchive({ 'visits.json': text, '../other.jpg': 'other' }));

    expect([...context.services.fileStorage.files.keys()]).toEqual([
      `photos/${PHOTO_ENTRY}`,
      `photos/${THUMBNAIL_ENTRY}`,
    ]);
    expect(await queryValues(context, 'SELECT local_uri FROM photos')).toEqual([
      `photos/${PHOTO_ENTRY}`,
    ]);
  });

  test('a photo whose id is a path is skipped', async () => {
    const text = buildExportText([buildVisit('a', { photos: [{ ...PHOTO, id: '../other' }] })]);

    const { result } = await importContent(
      context,
      buildArchive({ 'visits.json': text, '../../other.jpg': 'other' })
    );

    expect(result).toMatchObject({ addedCount: 1, missingPhotoCount: 1 });
    expect(context.services.fileStorage.files.size).toBe(0);
  });
});

test('too little space is reported before any entry is extracted', async () => {
  context.services.fileStorage.getFreeByteCount = async () => 50_000_000;
  const extractEntries = jest.spyOn(context.services.zipArchive, 'extractEntries');

  await expect(importContent(context, buildArchive())).rejects.toMatchObject({
    code: 'insufficient_space',
  });
  expect(extractEntries).not.toHaveBeenCalled();
});

test.each([0.5, 1])(
  'cancelling at progress %d leaves no visit and no file',
  async (abortProgress) => {
    const controller = new AbortController();
    const onProgress = (progress) => progress === abortProgress && controller.abort();

    const importPromise = importContent(context, buildArchive(), {
      signal: controller.signal,
      onProgress,
    });

    await expect(importPromise).rejects.toMatchObject({ code: 'cancelled' });
    expect(await queryValues(context, 'SELECT id FROM visits')).toEqual([]);
    expect(context.services.fileStorage.files.size).toBe(0);
  }
);
