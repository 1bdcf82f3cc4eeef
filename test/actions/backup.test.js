import { confirmBackup, createBackup, shareBackup } from '../../src/actions/backup';
import { countVisitsStoredAfter } from '../../src/database/statisticsRepository';
import { addVisit, createSyncedContext } from '../support/actions';
import { buildVisit, listFileTexts, restartContext } from '../support/storedData';
import { buildExportText, importContent } from '../support/transfers';

let context;
beforeEach(async () => {
  context = await createSyncedContext();
  await addVisit(context, { photoNames: ['latte'] });
});

test('shares one ZIP file', async () => {
  await shareBackup(context, await createBackup(context));

  expect(context.services.fileSharing.sharedFiles).toMatchObject([
    { name: 'mameguri-backup-2027-01-09.zip', mimeType: 'application/zip' },
  ]);
});

test('sharing alone does not record the backup date', async () => {
  await shareBackup(context, await createBackup(context));

  expect(context.state.settings.getState().lastBackupAt).toBeNull();
});

test('a confirmed backup date persists across a restart', async () => {
  await confirmBackup(context, await createBackup(context));

  const { state } = await restartContext(context);
  expect(state.settings.getState().lastBackupAt).toBe('2027-01-09T05:00:00.000Z');
});

test('an old visit that is imported after a backup counts as newer than it', async () => {
  const { createdAt } = await createBackup(context);
  context.services.clock.now = '2027-01-10T00:00:00.000Z';

  await importContent(context, buildExportText([buildVisit('a')]));

  expect(await countVisitsStoredAfter(context.services.database.connection, createdAt)).toBe(1);
});

test('reports too little space before archiving', async () => {
  context.services.fileStorage.getFreeByteCount = async () => 40_000_000;
  const createArchive = jest.spyOn(context.services.zipArchive, 'createArchive');

  await expect(createBackup(context)).rejects.toMatchObject({
    code: 'insufficient_space',
    details: { megabyteCount: 11 },
  });
  expect(createArchive).not.toHaveBeenCalled();
});

test('a cancelled backup leaves only the photos', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createBackup(context, options)).rejects.toMatchObject({ code: 'cancelled' });
  expect(listFileTexts(context, 'photos')).toEqual(['latte@2048', 'latte@2048@800']);
  expect(listFileTexts(context, 'cache')).toEqual([]);
});

test('returns a finished archive although its temporary JSON cannot be deleted', async () => {
  jest.spyOn(context.services.fileStorage, 'deleteFile').mockRejectedValue(new Error('EPERM'));

  expect((await createBackup(context)).path).toBe(
    'cache/transfers/backup/mameguri-backup-2027-01-09.zip'
  );
});
