import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_VISIT_COUNT } from '../../constants/limits';
import { AppError } from '../errors/AppError';

const BYTES_PER_MEGABYTE = 1_000_000;

export function assertByteCount(byteCount) {
  if (byteCount <= MAX_IMPORT_BYTE_COUNT) return;
  throw new AppError('file_too_large', `byteCount ${byteCount} exceeds ${MAX_IMPORT_BYTE_COUNT}`, {
    details: { maxMegabyteCount: MAX_IMPORT_BYTE_COUNT / BYTES_PER_MEGABYTE },
  });
}

export function assertVisitCount(visitCount) {
  if (visitCount <= MAX_IMPORT_VISIT_COUNT) return;
  throw new AppError(
    'too_many_visits',
    `visitCount ${visitCount} exceeds ${MAX_IMPORT_VISIT_COUNT}`,
    {
      details: { maxVisitCount: MAX_IMPORT_VISIT_COUNT },
    }
  );
}

export function assertNotBlank(text) {
  if (!/\S/.test(text)) throw new AppError('empty_file', 'text is empty or only whitespace');
}
