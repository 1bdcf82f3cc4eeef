/**
 * A file system over `files`, a Map from path to Uint8Array whose `set` and `delete` may be
 * asynchronous. `uris` resolves the URIs of the environment: `getFileUri(path)`, `readUri(uri)` and
 * `deleteUri(uri)`.
 */
export function createFakeFileStorage(files, uris) {
  function readFile(path) {
    if (!files.has(path)) throw new Error(`File ${path} does not exist`);
    return files.get(path);
  }

  function listPaths(directoryPath) {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    files,
    listPaths,
    getFileUri: uris.getFileUri,
    async importFile(uri, path) {
      await files.set(path, await uris.readUri(uri));
      uris.deleteUri(uri);
    },
    async deleteTemporaryFile(uri) {
      uris.deleteUri(uri);
    },
    async copyFile(sourcePath, targetPath) {
      await files.set(targetPath, readFile(sourcePath));
    },
    async moveFile(sourcePath, targetPath) {
      await files.set(targetPath, readFile(sourcePath));
      await files.delete(sourcePath);
    },
    async deleteFile(path) {
      await files.delete(path);
    },
    async deleteDirectory(directoryPath) {
      await Promise.all(listPaths(directoryPath).map((path) => files.delete(path)));
    },
    getFileSize: async (path) => files.get(path)?.length ?? null,
    getDirectorySize: async (directoryPath) =>
      listPaths(directoryPath).reduce((total, path) => total + readFile(path).length, 0),
    readBytes: async (path, maxByteCount) => readFile(path).subarray(0, maxByteCount),
    async writeText(path, text) {
      await files.set(path, new TextEncoder().encode(text));
    },
    getFreeByteCount: async () => Number.MAX_SAFE_INTEGER,
  };
}
