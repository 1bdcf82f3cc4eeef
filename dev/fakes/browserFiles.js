import * as indexedDb from 'idb-keyval';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeZipArchive } from './fakeZipArchive';

const MISSING_FILE_URI = 'data:image/jpeg;base64,';

/** Returns a Map-like object that also writes its changes to IndexedDB. */
async function loadPersistentFiles(storageName) {
  const objectStore = indexedDb.createStore(`files-${storageName}`, 'files');
  const files = new Map(await indexedDb.entries(objectStore));
  return {
    keys: () => files.keys(),
    has: (path) => files.has(path),
    get: (path) => files.get(path),
    set(path, bytes) {
      files.set(path, bytes);
      return indexedDb.set(path, bytes, objectStore);
    },
    delete(path) {
      files.delete(path);
      return indexedDb.del(path, objectStore);
    },
  };
}

/** The file, archive and sharing services of a browser. A null `storageName` persists nothing. */
export async function createBrowserFileServices(storageName) {
  const files = storageName ? await loadPersistentFiles(storageName) : new Map();
  const urlsByBytes = new WeakMap();

  function getFileUri(path) {
    const bytes = files.get(path);
    if (!bytes) return MISSING_FILE_URI;
    if (!urlsByBytes.has(bytes)) urlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
    return urlsByBytes.get(bytes);
  }

  async function readUri(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }

  async function downloadFile(path) {
    const link = document.createElement('a');
    link.href = getFileUri(path);
    link.download = path.split('/').pop();
    link.click();
  }

  const fileStorage = createFakeFileStorage(files, {
    getFileUri,
    readUri,
    deleteUri: URL.revokeObjectURL,
  });
  return {
    fileStorage,
    zipArchive: createFakeZipArchive(fileStorage),
    fileSharing: { shareFile: downloadFile },
  };
}
