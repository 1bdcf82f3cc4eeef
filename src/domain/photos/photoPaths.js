// Paths are relative to the document directory, whose absolute path changes with iOS updates.
// A backup is an archive of LIBRARY_DIRECTORY.
export const LIBRARY_DIRECTORY = 'photos';
export const DRAFT_DIRECTORY = 'drafts';

// On Android, archiving reports progress, checks for cancellation and rewrites its index once for
// each top-level entry. Up to 256 subdirectories keep that frequent but bounded.
function getBasePath(photoId, directory) {
  return `${directory}/${photoId.slice(0, 2)}/${photoId}`;
}

export function getPhotoPath(photoId, directory = LIBRARY_DIRECTORY) {
  return `${getBasePath(photoId, directory)}.jpg`;
}

export function getThumbnailPath(photoId, directory = LIBRARY_DIRECTORY) {
  return `${getBasePath(photoId, directory)}-thumbnail.jpg`;
}

/** Returns the library paths of both files of each photo. */
export function getPhotoFilePaths(photos) {
  return photos.flatMap(({ id }) => [getPhotoPath(id), getThumbnailPath(id)]);
}

/** Returns a library path relative to LIBRARY_DIRECTORY. Drafts and backups use the same layout. */
export function getRelativePath(libraryPath) {
  return libraryPath.slice(LIBRARY_DIRECTORY.length + 1);
}
