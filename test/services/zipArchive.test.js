import { listContents, subscribe, unzip, zip, ZipError } from 'react-native-zip-archive';
import { zipArchive } from '../../src/services/zipArchive';
import { files, resetFileSystem } from './mocks/fileSystem';

jest.mock('expo-file-system', () => require('./mocks/fileSystem'));
jest.mock('react-native-zip-archive', () => ({
  ...jest.requireActual('react-native-zip-archive'),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  subscribe.mockReturnValue(subscription);
});

describe('createArchive', () => {
  test('passes decoded paths and no compression', async () => {
    await zipArchive.createArchive('cache/backup', 'cache/まめ 1.zip');

    expect(zip).toHaveBeenCalledWith('/Caches/cache/backup', '/Caches/cache/まめ 1.zip', {
      compressionLevel: 0,
    });
  });

  test('deletes an existing archive', async () => {
    files.set('file:///Documents/a.zip', 'old');

    await zipArchive.createArchive('backup', 'a.zip');

    expect(files.size).toBe(0);
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    zip.mockImplementationOnce(async () => {
      const [listener] = subscribe.mock.lastCall;
      listener({ progress: 0.5, filePath: 'a.jpg' });
    });

    await zipArchive.createArchive('backup', 'a.zip', { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  test('unsubscribes from progress after a failure', async () => {
    zip.mockRejectedValueOnce(new ZipError('ERR_ZIP', 'No space left'));

    await expect(zipArchive.createArchive('backup', 'a.zip')).rejects.toThrow('No space left');

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test('rejects with cancelled when the signal is aborted', async () => {
    zip.mockImplementationOnce(async (source, target, { signal }) => {
      if (signal.aborted) throw new ZipError('ERR_CANCELLED', 'Operation cancelled');
    });
    const controller = new AbortController();
    controller.abort();

    const result = zipArchive.createArchive('backup', 'a.zip', { signal: controller.signal });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('listEntries', () => {
  test('omits directories', async () => {
    listContents.mockResolvedValueOnce([
      { path: 'photos/', size: 0, isDirectory: true },
      { path: 'photos/a.jpg', size: 12, isDirectory: false },
    ]);

    expect(await zipArchive.listEntries('a.zip')).toEqual([{ path: 'photos/a.jpg', size: 12 }]);
  });

  test('rejects with invalid_archive when the file cannot be opened', async () => {
    listContents.mockRejectedValueOnce(new ZipError('ERR_FILE_NOT_FOUND', 'failed to open'));

    await expect(zipArchive.listEntries('a.zip')).rejects.toMatchObject({
      code: 'invalid_archive',
    });
  });
});

describe('extractEntries', () => {
  test('extracts only the given entries', async () => {
    await zipArchive.extractEntries('a.zip', ['visits.json'], 'restore');

    expect(unzip).toHaveBeenCalledWith('/Documents/a.zip', '/Documents/restore', {
      entries: ['visits.json'],
    });
  });

  test('extracts nothing for an empty list', async () => {
    await zipArchive.extractEntries('a.zip', [], 'restore');

    expect(unzip).not.toHaveBeenCalled();
  });

  test.each(['ERR_CORRUPT_ARCHIVE', 'ERR_UNSAFE_PATH'])(
    'maps %s to invalid_archive',
    async (code) => {
      unzip.mockRejectedValueOnce(new ZipError(code, 'Native failure'));

      const result = zipArchive.extractEntries('a.zip', ['visits.json'], 'restore');

      await expect(result).rejects.toMatchObject({ code: 'invalid_archive' });
    }
  );
});
