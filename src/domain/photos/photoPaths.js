// Paths are relative to the document directory, whose absolute path changes with iOS updates.
export const PHOTO_DIRECTORY = 'photos';
export const THUMBNAIL_DIRECTORY = 'thumbnails';
export const DRAFT_DIRECTORY = 'drafts';

export function getPhotoPath(photoId) {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function getThumbnailPath(photoId) {
  return `${THUMBNAIL_DIRECTORY}/${photoId}.jpg`;
}

/** Returns the paths of both files of a photo. */
export function getPhotoFilePaths(photoId) {
  return [getPhotoPath(photoId), getThumbnailPath(photoId)];
}

/** Returns where the file at `path` is kept until its visit is saved. */
export function getDraftPath(path) {
  return `${DRAFT_DIRECTORY}/${path}`;
}
