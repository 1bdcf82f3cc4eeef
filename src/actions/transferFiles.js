import { nanoid } from 'nanoid/non-secure';
import { AppError } from '../domain/errors/AppError';
import { LIBRARY_DIRECTORY } from '../domain/photos/photoPaths';
import { getDayKey } from '../domain/time/japanTime';
import { reportError } from './diagnostics';

const TRANSFER_DIRECTORY = 'cache/transfers';
// Headroom for archive headers, the database and the operating system.
const RESERVED_BYTE_COUNT = 50_000_000;

export const BACKUP_JSON_NAME = 'visits.json';
export const BACKUP_JSON_PATH = `${LIBRARY_DIRECTORY}/${BACKUP_JSON_NAME}`;
export const BACKUP_DIRECTORY = `${TRANSFER_DIRECTORY}/backup`;

/** Returns an unused directory path for the temporary files of one export or import. */
export function createTransferPath() {
  return `${TRANSFER_DIRECTORY}/${nanoid()}`;
}

/** Returns a name such as mameguri-backup-2027-01-09.zip. */
export function getSharedFileName(subject, extension, now) {
  return `mameguri-${subject}-${getDayKey(now)}.${extension}`;
}

/** Never rejects: the next launch deletes what remains. */
export function deleteTransferDirectory(context, path) {
  return context.services.fileStorage
    .deleteDirectory(path)
    .catch((error) => reportError(context, 'file_deletion_failed', error));
}

/** Runs at launch, not after sharing, because the receiving app can read a shared file late. */
export async function deleteTransferFiles({ services }) {
  await services.fileStorage.deleteDirectory(TRANSFER_DIRECTORY);
  await services.fileStorage.deleteFile(BACKUP_JSON_PATH);
}

export async function assertFreeSpace(fileStorage, byteCount) {
  const freeByteCount = await fileStorage.getFreeByteCount();
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  if (freeByteCount >= requiredByteCount) return;
  throw new AppError(
    'insufficient_space',
    `freeByteCount is ${freeByteCount}, expected at least ${requiredByteCount}`,
    { details: { megabyteCount: Math.ceil((requiredByteCount - freeByteCount) / 1_000_000) } }
  );
}
