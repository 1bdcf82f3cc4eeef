import { deleteDraft } from '../database/draftRepository';
import { addPendingDeletions } from '../database/fileDeletionRepository';
import { deleteVisitPhotos, insertPhotos, listVisitPhotos } from '../database/photoRepository';
import { listStoreStatistics } from '../database/statisticsRepository';
import { getVisit, upsertVisits } from '../database/visitRepository';
import { AppError } from '../domain/errors/AppError';
import { DRAFT_DIRECTORY, getPhotoFilePaths, getRelativePath } from '../domain/photos/photoPaths';
import { getVisitErrors } from '../domain/visits/visitSchema';
import { updateStatistics } from '../state/createAppState';
import { deleteDraftFiles } from './drafts';
import { runFileTransaction } from './photoFiles';

function assertValidDraft(draft, now) {
  const [firstError] = Object.entries(getVisitErrors(draft, now));
  if (!firstError) return;
  const [field, code] = firstError;
  throw new AppError(code, `draft.${field} is invalid: ${code}`);
}

function excludePhotos(photos, excludedPhotos) {
  return photos.filter((photo) => !excludedPhotos.some(({ id }) => id === photo.id));
}

async function replacePhotos(connection, fileStorage, { id: visitId, photos }) {
  const previousPhotos = await listVisitPhotos(connection, visitId);
  // Copied, not moved, so that the form still has its photos when the save fails.
  for (const path of getPhotoFilePaths(excludePhotos(photos, previousPhotos))) {
    await fileStorage.copyFile(`${DRAFT_DIRECTORY}/${getRelativePath(path)}`, path);
  }
  await addPendingDeletions(connection, excludePhotos(previousPhotos, photos));
  await deleteVisitPhotos(connection, visitId);
  await insertPhotos(
    connection,
    photos.map((photo, order) => ({ ...photo, visitId, order }))
  );
}

/** Stores a new or edited visit with its photos, completely or not at all. */
export async function saveVisit(context, draft) {
  const { clock, fileStorage } = context.services;
  const now = clock.getNow();
  assertValidDraft(draft, now);
  const savedAt = now.toISOString();
  const newPhotos = draft.photos.filter((photo) => photo.isDraft);

  const result = await runFileTransaction(context, newPhotos, async (connection) => {
    const previousVisit = await getVisit(connection, draft.id);
    await upsertVisits(connection, [{ ...draft, createdAt: savedAt, updatedAt: savedAt }], savedAt);
    await replacePhotos(connection, fileStorage, draft);
    await deleteDraft(connection);
    const storeIds = previousVisit ? [draft.storeId, previousVisit.storeId] : [draft.storeId];
    return { storeIds, statistics: await listStoreStatistics(connection, storeIds) };
  });

  updateStatistics(context.state, result.storeIds, result.statistics);
  await deleteDraftFiles(context);
}
