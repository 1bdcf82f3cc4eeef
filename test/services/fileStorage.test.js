import { fileStorage } from '../../src/services/fileStorage';
import { File, files, resetFileSystem } from './mocks/fileSystem';

jest.mock('expo-file-system', () => require('./mocks/fileSystem'));

beforeEach(resetFileSystem);

test.each([
  ['photos/a.jpg', 'file:///Documents/photos/a.jpg'],
  ['cache/a.json', 'file:///Caches/cache/a.json'],
])('resolves %s to %s', (path, expectedUri) => {
  expect(fileStorage.getFileUri(path)).toBe(expectedUri);
});

test('writeText creates the parent directories', async () => {
  await fileStorage.writeText('a/b/c.txt', 'text');

  expect([...files]).toEqual([['file:///Documents/a/b/c.txt', 'text']]);
});

test('importFile moves the temporary file', async () => {
  files.set('file:///tmp/1.jpg', 'pixels');

  await fileStorage.importFile('file:///tmp/1.jpg', 'photos/a.jpg');

  expect([...files]).toEqual([['file:///Documents/photos/a.jpg', 'pixels']]);
});

test.each([
  ['copyFile', ['file:///Documents/a.txt', 'file:///Documents/b/b.txt']],
  ['moveFile', ['file:///Documents/b/b.txt']],
])('%s leaves %j', async (method, expectedUris) => {
  await fileStorage.writeText('a.txt', 'text');

  await fileStorage[method]('a.txt', 'b/b.txt');

  expect([...files.keys()]).toEqual(expectedUris);
});

describe.each(['copyFile', 'moveFile'])('%s to an existing file', (method) => {
  beforeEach(() => fileStorage.writeText('target.txt', 'old'));

  test('replaces it', async () => {
    await fileStorage.writeText('source.txt', 'new');

    await fileStorage[method]('source.txt', 'target.txt');

    expect(files.get('file:///Documents/target.txt')).toBe('new');
  });

  test('keeps it when the source is missing', async () => {
    await expect(fileStorage[method]('source.txt', 'target.txt')).rejects.toThrow('does not exist');

    expect(files.get('file:///Documents/target.txt')).toBe('old');
  });
});

describe.each([
  ['deleteFile', 'drafts/a.jpg'],
  ['deleteDirectory', 'drafts'],
  ['deleteTemporaryFile', 'file:///Documents/drafts/a.jpg'],
])('%s', (method, target) => {
  test('removes the file', async () => {
    await fileStorage.writeText('drafts/a.jpg', 'pixels');

    await fileStorage[method](target);

    expect(files.size).toBe(0);
  });

  test('succeeds when the target does not exist', async () => {
    await expect(fileStorage[method](target)).resolves.toBeUndefined();
  });
});

describe('reading', () => {
  beforeEach(() => fileStorage.writeText('a.txt', 'ABC'));

  test('getFileSize returns the byte count', async () => {
    expect(await fileStorage.getFileSize('a.txt')).toBe(3);
  });

  test('getFileSize returns null for a missing file', async () => {
    expect(await fileStorage.getFileSize('missing.txt')).toBeNull();
  });

  test('getDirectorySize includes subdirectories', async () => {
    await fileStorage.writeText('photos/ab/1.jpg', 'ABC');
    await fileStorage.writeText('photos/cd/2.jpg', 'DE');

    expect(await fileStorage.getDirectorySize('photos')).toBe(5);
  });

  test('getDirectorySize returns 0 for a missing directory', async () => {
    expect(await fileStorage.getDirectorySize('photos')).toBe(0);
  });

  test('readBytes returns the whole file', async () => {
    expect(await fileStorage.readBytes('a.txt')).toEqual(Uint8Array.of(65, 66, 67));
  });

  test('readBytes stops at maxByteCount', async () => {
    expect(await fileStorage.readBytes('a.txt', 2)).toEqual(Uint8Array.of(65, 66));
  });

  test('readBytes closes its file handle', async () => {
    await fileStorage.readBytes('a.txt', 2);

    expect(File.openHandleCount).toBe(0);
  });
});

test('getFreeByteCount returns the available disk space', async () => {
  expect(await fileStorage.getFreeByteCount()).toBe(5_000_000);
});
