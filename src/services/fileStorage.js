import { File, FileMode, Paths } from 'expo-file-system';
import { deleteIfExists, prepareTargetFile, resolveDirectory, resolveFile } from './filePaths';

// With `overwrite`, iOS deletes the target before it finds that the source is missing.
function requireExistingFile(file) {
  if (!file.exists) throw new Error(`Source file ${file.uri} does not exist`);
  return file;
}

export const fileStorage = {
  getFileUri(path) {
    return resolveFile(path).uri;
  },

  async importFile(uri, path) {
    const source = requireExistingFile(new File(uri));
    await source.move(prepareTargetFile(path), { overwrite: true });
  },

  async deleteTemporaryFile(uri) {
    deleteIfExists(new File(uri));
  },

  async copyFile(sourcePath, targetPath) {
    const source = requireExistingFile(resolveFile(sourcePath));
    await source.copy(prepareTargetFile(targetPath), { overwrite: true });
  },

  async moveFile(sourcePath, targetPath) {
    const source = requireExistingFile(resolveFile(sourcePath));
    await source.move(prepareTargetFile(targetPath), { overwrite: true });
  },

  async deleteFile(path) {
    deleteIfExists(resolveFile(path));
  },

  async deleteDirectory(path) {
    deleteIfExists(resolveDirectory(path));
  },

  async getFileSize(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },

  async getDirectorySize(path) {
    const directory = resolveDirectory(path);
    return directory.exists ? directory.size : 0;
  },

  async readBytes(path, maxByteCount) {
    const file = resolveFile(path);
    if (maxByteCount === undefined) return file.bytes();

    const handle = file.open(FileMode.ReadOnly);
    try {
      return await handle.readBytes(maxByteCount);
    } finally {
      handle.close();
    }
  },

  async writeText(path, text) {
    await prepareTargetFile(path).write(text);
  },

  async getFreeByteCount() {
    return Paths.availableDiskSpace;
  },
};
