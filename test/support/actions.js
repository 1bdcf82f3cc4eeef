import { createDraft, createDraftPhoto } from '../../src/actions/drafts';
import { saveVisit } from '../../src/actions/saveVisit';
import { syncCatalog } from '../../src/actions/syncCatalog';
import { startApp } from '../../src/bootstrap/startApp';
import { createFakeServices } from '../fakes/createFakeServices';

/** Returns the action context of a fresh install that has synced its catalog. */
export async function createSyncedContext(serviceOptions) {
  const { context } = await startApp(await createFakeServices(serviceOptions));
  await syncCatalog(context);
  return context;
}

/** Returns a valid draft. `photoNames` become photos whose file content starts with that name. */
export async function buildDraft(context, { photoNames = [], ...fields } = {}) {
  const photos = [];
  for (const name of photoNames) {
    photos.push(
      await createDraftPhoto(context, context.services.fileStorage.addTemporaryFile(name))
    );
  }
  return { ...createDraft(context, { storeId: 'toyama-park' }), rating: 4, photos, ...fields };
}

export async function addVisit(context, fields) {
  const draft = await buildDraft(context, fields);
  await saveVisit(context, draft);
  return draft;
}

export function queryRows(services, sql) {
  return services.database.connection.getAllAsync(sql);
}
