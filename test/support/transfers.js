import { createBackup } from '../../src/actions/backup';
import { importFile } from '../../src/actions/import/importFile';
import { STORES } from './fixtures';

export function buildExportText(visits, fields) {
  return JSON.stringify({
    format: 'mameguri-visits',
    version: 1,
    stores: STORES,
    visits,
    ...fields,
  });
}

/** Imports text or bytes as a picked file. */
export function importContent(context, content, options) {
  return importFile(context, context.services.fileStorage.addTemporaryFile(content), options);
}

export async function createBackupBytes(context) {
  const { path } = await createBackup(context);
  return context.services.fileStorage.files.get(path);
}
