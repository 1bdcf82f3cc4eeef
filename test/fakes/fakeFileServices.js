import { createFakeFileStorage } from '../../dev/fakes/fakeFileStorage';
import { createFakeZipArchive } from '../../dev/fakes/fakeZipArchive';
import { AppError } from '../../src/domain/errors/AppError';

const URI_PREFIX = 'file:///';

/**
 * The services that share one in-memory file system. `fileStorage.addTemporaryFile(content)` returns
 * a URI as a picker would, and an empty file is an unreadable image.
 */
export function createFakeFileServices() {
  const files = new Map();
  const getPath = (uri) => uri.slice(URI_PREFIX.length);
  const uris = {
    getFileUri: (path) => `${URI_PREFIX}${path}`,
    readUri: (uri) => files.get(getPath(uri)),
    deleteUri: (uri) => files.delete(getPath(uri)),
  };
  let temporaryFileCount = 0;

  function addTemporaryFile(content) {
    temporaryFileCount += 1;
    const path = `temporary/${temporaryFileCount}`;
    files.set(path, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    return uris.getFileUri(path);
  }

  async function resizeToJpeg(uri, maxEdgePx) {
    const bytes = uris.readUri(uri);
    if (!bytes?.length) throw new AppError('unreadable_photo', `${uri} is not an image`);
    const content = `${new TextDecoder().decode(bytes)}@${maxEdgePx}`;
    return { uri: addTemporaryFile(content), width: maxEdgePx, height: (maxEdgePx * 3) / 4 };
  }

  const fileStorage = { ...createFakeFileStorage(files, uris), addTemporaryFile };
  const documentPicker = { document: null, pickDocument: async () => documentPicker.document };
  const fileSharing = {
    sharedFiles: [],
    async shareFile(path, { mimeType }) {
      fileSharing.sharedFiles.push({
        name: path.split('/').pop(),
        mimeType,
        bytes: files.get(path),
      });
    },
  };

  return {
    documentPicker,
    fileSharing,
    fileStorage,
    imageResizer: { resizeToJpeg },
    viewCapture: { capturePng: async () => addTemporaryFile('png') },
    zipArchive: createFakeZipArchive(fileStorage),
  };
}
