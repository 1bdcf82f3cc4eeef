import { Directory, File, Paths } from 'expo-file-system';

const CACHE_PREFIX = 'cache/';

// The prefix stays in the path, which keeps the app's files apart from the libraries' own caches.
function getRootDirectory(path) {
  return path.startsWith(CACHE_PREFIX) ? Paths.cache : Paths.document;
}

export function resolveFile(path) {
  return new File(getRootDirectory(path), path);
}

export function resolveDirectory(path) {
  return new Directory(getRootDirectory(path), path);
}

/** Resolves a file that is about to be written, and creates its parent directories. */
export function prepareTargetFile(path) {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}
