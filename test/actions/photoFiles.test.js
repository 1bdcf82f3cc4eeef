import { deleteVisit } from '../../src/actions/deleteVisit';
import { deletePendingFiles } from '../../src/actions/photoFiles';
import { saveVisit } from '../../src/actions/saveVisit';
import { createFakeDatabase } from '../fakes/fakeDatabase';
import { addVisit, buildDraft, createSyncedContext } from '../support/actions';
import { failNextStatement } from '../support/faultInjection';
import { listFileTexts, restartContext } from '../support/storedData';

let context;
beforeEach(async () => {
  context = await createSyncedContext();
});

test('a failed save leaves no file when a cleanup runs at the same time', async () => {
  const draft = await buildDraft(context, { photoNames: ['latte'] });
  failNextStatement(context.services, 'runAsync', /INSERT INTO photos/);

  await Promise.allSettled([saveVisit(context, draft), deletePendingFiles(context)]);

  expect(listFileTexts(context, 'photos')).toEqual([]);
});

test('a photo removal whose COMMIT and ROLLBACK both fail keeps the files', async () => {
  const visit = await addVisit(context, { photoNames: ['latte'] });
  failNextStatement(context.services, 'execAsync', /^COMMIT/);
  failNextStatement(context.services, 'execAsync', /^ROLLBACK/);

  await expect(saveVisit(context, { ...visit, photos: [] })).rejects.toThrow('disk I/O error');

  expect(listFileTexts(context, 'photos')).toEqual(['latte@2048', 'latte@2048@800']);
});

test('a file that cannot be deleted does not block the deletion of other photos', async () => {
  const visit = await addVisit(context, { photoNames: ['latte', 'cake', 'tea'] });
  jest.spyOn(context.services.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('EPERM'));

  await deleteVisit(context, visit);

  expect(listFileTexts(context, 'photos')).toHaveLength(2);
});

test('starting with an empty database deletes no photo', async () => {
  await addVisit(context, { photoNames: ['latte'] });
  context.services.database = await createFakeDatabase();

  await restartContext(context);

  expect(listFileTexts(context, 'photos')).toEqual(['latte@2048', 'latte@2048@800']);
});
