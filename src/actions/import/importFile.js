import { detectFileType } from '../../domain/importExport/detectFileType';
import { createTransferPath, deleteTransferDirectory } from '../transferFiles';
import { commitImport } from './commitImport';
import { readVisitCsv, readVisitJson } from './readVisitFile';
import { restoreBackup } from './restoreBackup';

const HEADER_BYTE_COUNT = 512;

/**
 * Imports a picked backup or JSON file and returns `{ result }`. A CSV file is only parsed and
 * returned as `{ spreadsheet }`, because the user reviews it first. The type comes from the
 * content: Android reports unreliable MIME types.
 */
export async function importFile(context, uri, { onProgress, signal } = {}) {
  const { fileStorage } = context.services;
  const directory = createTransferPath();
  const path = `${directory}/source`;
  try {
    await fileStorage.importFile(uri, path);
    const fileType = detectFileType(await fileStorage.readBytes(path, HEADER_BYTE_COUNT));
    if (fileType === 'csv') return { spreadsheet: await readVisitCsv(context, path) };
    if (fileType === 'zip') {
      const options = { onProgress, signal };
      return { result: await restoreBackup(context, path, `${directory}/extracted`, options) };
    }
    const { rejectedRows, ...parsed } = await readVisitJson(context, path);
    return { result: { ...(await commitImport(context, parsed, { signal })), rejectedRows } };
  } finally {
    await deleteTransferDirectory(context, directory);
  }
}
