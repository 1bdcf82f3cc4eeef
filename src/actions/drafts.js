import { MAX_PHOTO_EDGE_PX, MAX_THUMBNAIL_EDGE_PX } from '../constants/limits';
import { deleteDraft, upsertDraft } from '../database/draftRepository';
import { DRAFT_DIRECTORY, getPhotoPath, getThumbnailPath } from '../domain/photos/photoPaths';
import { reportError } from './diagnostics';
import { storeResizedImage } from './photoFiles';

/** The draft holds the id of the future visit, so saving it twice stores one visit. */
export function createDraft({ services }, { storeId, source = 'checkin' }) {
  return {
    id: services.idGenerator.createUuid(),
    isNew: true,
    storeId,
    source,
    visitedAt: services.clock.getNow().toISOString(),
    rating: null,
    comment: '',
    photos: [],
  };
}

/** Stores the draft that the next launch reopens, or none for null. Never rejects. */
export function persistDraft(context, draft) {
  return context.database
    .runQuery((connection) => (draft ? upsertDraft(connection, draft) : deleteDraft(connection)))
    .catch((error) => reportError(context, 'draft_write_failed', error));
}

/** Never rejects: the next launch deletes what remains. */
export function deleteDraftFiles(context) {
  return context.services.fileStorage
    .deleteDirectory(DRAFT_DIRECTORY)
    .catch((error) => reportError(context, 'file_deletion_failed', error));
}

/** Never rejects. A draft that cannot be deleted keeps its files, since the next launch reopens it. */
export async function discardDraft(context) {
  try {
    await context.database.runQuery(deleteDraft);
    await deleteDraftFiles(context);
  } catch (error) {
    reportError(context, 'draft_write_failed', error);
  }
}

/** Resizes a picked image into the draft directory and returns the photo to add to the draft. */
export async function createDraftPhoto(context, pickedUri) {
  const { services } = context;
  const id = services.idGenerator.createUuid();
  const photoPath = getPhotoPath(id, DRAFT_DIRECTORY);
  const thumbnailPath = getThumbnailPath(id, DRAFT_DIRECTORY);
  try {
    const size = await storeResizedImage(services, pickedUri, MAX_PHOTO_EDGE_PX, photoPath);
    const photoUri = services.fileStorage.getFileUri(photoPath);
    await storeResizedImage(services, photoUri, MAX_THUMBNAIL_EDGE_PX, thumbnailPath);
    return { id, ...size, isDraft: true };
  } finally {
    // The picker's copy still has its EXIF data, which can include a location.
    await services.fileStorage
      .deleteTemporaryFile(pickedUri)
      .catch((error) => reportError(context, 'file_deletion_failed', error));
  }
}
