import { unzipSync, zipSync } from 'fflate';
import { AppError } from '../../src/domain/errors/AppError';

async function forEachEntry(entries, { onProgress, signal } = {}, callback) {
  for (const [index, entry] of entries.entries()) {
    if (signal?.aborted) throw new AppError('cancelled', 'The archive operation was cancelled');
    await callback(entry);
    onProgress?.((index + 1) / entries.length);
  }
}

/** Reads and writes real ZIP archives in a fake file storage. */
export function createFakeZipArchive({ files, listPaths }) {
  function readArchive(archivePath) {
    try {
      return unzipSync(files.get(archivePath));
    } catch (cause) {
      throw new AppError('invalid_archive', `${archivePath} is not a ZIP archive`, { cause });
    }
  }

  return {
    async createArchive(directoryPath, archivePath, options) {
      const contents = {};
      await forEachEntry(listPaths(directoryPath), options, (path) => {
        contents[path.slice(directoryPath.length + 1)] = files.get(path);
      });
      await files.set(archivePath, zipSync(contents, { level: 0 }));
    },
    async listEntries(archivePath) {
      return Object.entries(readArchive(archivePath))
        .filter(([path]) => !path.endsWith('/'))
        .map(([path, bytes]) => ({ path, size: bytes.length }));
    },
    async extractEntries(archivePath, entryPaths, directoryPath, options) {
      const contents = readArchive(archivePath);
      await forEachEntry(entryPaths, options, (path) =>
        files.set(`${directoryPath}/${path}`, contents[path])
      );
    },
  };
}
