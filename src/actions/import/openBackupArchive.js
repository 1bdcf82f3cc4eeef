import { AppError } from '../../domain/errors/AppError';
import { getRelativePath } from '../../domain/photos/photoPaths';
import { assertFreeSpace, BACKUP_JSON_NAME } from '../transferFiles';

// Excel, OpenDocument and Numbers workbooks are ZIP archives too.
const WORKBOOK_ENTRY_PATHS = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];

function isBackupJsonPath(entryPath) {
  const segments = entryPath.split('/');
  if (segments.pop() !== BACKUP_JSON_NAME) return false;
  // An empty segment means an absolute path, and an extractor can read a backslash as a separator.
  return !segments.includes('..') && !segments.includes('') && !entryPath.includes('\\');
}

/** A backup that was unpacked and compressed again has its files inside one directory. */
function findEntryPrefix(entryPaths) {
  const [jsonPath] = entryPaths
    .filter(isBackupJsonPath)
    .sort((first, second) => first.split('/').length - second.split('/').length);
  if (jsonPath) return jsonPath.slice(0, -BACKUP_JSON_NAME.length);

  const isWorkbook = entryPaths.some((path) => WORKBOOK_ENTRY_PATHS.includes(path));
  const code = isWorkbook ? 'workbook_file' : 'unknown_format';
  throw new AppError(code, `Archive has no ${BACKUP_JSON_NAME} entry`);
}

/**
 * Gives access to a backup by library path. Entries are looked up from the paths that the app
 * expects, so an entry's own name never decides where a file goes in the library.
 */
export async function openBackupArchive({ zipArchive, fileStorage }, archivePath, outputDirectory) {
  const entries = await zipArchive.listEntries(archivePath);
  const sizesByEntryPath = new Map(entries.map(({ path, size }) => [path, size]));
  const prefix = findEntryPrefix([...sizesByEntryPath.keys()]);
  const getEntryPath = (libraryPath) => `${prefix}${getRelativePath(libraryPath)}`;
  const getFileSize = (libraryPath) => sizesByEntryPath.get(getEntryPath(libraryPath)) ?? 0;

  async function extractFiles(libraryPaths, options) {
    if (libraryPaths.length === 0) return;
    const byteCount = libraryPaths.reduce((total, path) => total + getFileSize(path), 0);
    await assertFreeSpace(fileStorage, byteCount);
    const entryPaths = libraryPaths.map(getEntryPath);
    await zipArchive.extractEntries(archivePath, entryPaths, outputDirectory, options);
  }

  return {
    getFileSize,
    hasFile: (libraryPath) => getFileSize(libraryPath) > 0,
    getExtractedPath: (libraryPath) => `${outputDirectory}/${getEntryPath(libraryPath)}`,
    extractFiles,
  };
}
