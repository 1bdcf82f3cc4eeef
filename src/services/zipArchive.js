import {
  ErrorCodes,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { AppError } from '../domain/errors/AppError';
import { deleteIfExists, prepareTargetFile, resolveDirectory, resolveFile } from './filePaths';

const APP_ERROR_CODES = {
  [ErrorCodes.CANCELLED]: 'cancelled',
  [ErrorCodes.CORRUPT_ARCHIVE]: 'invalid_archive',
  [ErrorCodes.UNSAFE_PATH]: 'invalid_archive',
  [ErrorCodes.WRONG_PASSWORD]: 'invalid_archive',
};

// The library does not decode the percent escapes of a file URI.
function getAbsolutePath(fileOrDirectory) {
  return decodeURIComponent(fileOrDirectory.uri).replace('file://', '').replace(/\/$/, '');
}

async function runArchiveOperation(operation, onProgress) {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } catch (cause) {
    const code = APP_ERROR_CODES[cause.code];
    throw code ? new AppError(code, cause.message, { cause }) : cause;
  } finally {
    subscription.remove();
  }
}

export const zipArchive = {
  async createArchive(directoryPath, archivePath, { onProgress, signal } = {}) {
    const archiveFile = prepareTargetFile(archivePath);
    // Android appends to an existing archive.
    deleteIfExists(archiveFile);
    const source = getAbsolutePath(resolveDirectory(directoryPath));
    const target = getAbsolutePath(archiveFile);
    await runArchiveOperation(
      () => zip(source, target, { compressionLevel: NO_COMPRESSION, signal }),
      onProgress
    );
  },

  async listEntries(archivePath) {
    try {
      const entries = await listContents(getAbsolutePath(resolveFile(archivePath)));
      return entries
        .filter((entry) => !entry.isDirectory)
        .map(({ path, size }) => ({ path, size }));
    } catch (cause) {
      // The native code is no guide: iOS reports a file that is not an archive as not found.
      throw new AppError('invalid_archive', `${archivePath} is not a ZIP archive`, { cause });
    }
  },

  async extractEntries(archivePath, entryPaths, directoryPath, { onProgress, signal } = {}) {
    // The library rejects an empty list.
    if (entryPaths.length === 0) return;
    const source = getAbsolutePath(resolveFile(archivePath));
    const target = getAbsolutePath(resolveDirectory(directoryPath));
    await runArchiveOperation(
      () => unzip(source, target, { entries: entryPaths, signal }),
      onProgress
    );
  },
};
