import { AppError } from '../errors/AppError';
import { assertByteCount, assertNotBlank } from './importLimits';
import { isRecord, toNumber } from './jsonValues';
import { VISIT_JSON_FORMAT, VISIT_JSON_VERSION } from './visitJsonFormat';

function parseJson(text) {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new AppError('invalid_json', `text is not valid JSON: ${cause.message}`, { cause });
  }
}

function hasVisitKeys(value) {
  return isRecord(value) && ('storeId' in value || 'visitedAt' in value);
}

function assertSupportedVersion(version) {
  if (version === VISIT_JSON_VERSION) return;
  const message = `version is ${version}, expected ${VISIT_JSON_VERSION}`;
  if (version > VISIT_JSON_VERSION) {
    throw new AppError('newer_version', message, { details: { version } });
  }
  throw new AppError('unknown_format', message);
}

/** Returns the unvalidated records of an export file or of a bare array of visits. */
export function readJsonRecords(text) {
  // Text never has more UTF-16 code units than its file has bytes.
  assertByteCount(text.length);
  assertNotBlank(text);
  const root = parseJson(text);

  if (Array.isArray(root) && (root.length === 0 || root.some(hasVisitKeys))) {
    return { storeRecords: [], visitRecords: root };
  }
  if (root?.format !== VISIT_JSON_FORMAT) {
    throw new AppError('unknown_format', `Expected format "${VISIT_JSON_FORMAT}" or a visit array`);
  }
  assertSupportedVersion(toNumber(root.version));
  const storeRecords = root.stores ?? [];
  if (!Array.isArray(storeRecords) || !Array.isArray(root.visits)) {
    throw new AppError('unknown_format', 'Expected stores and visits to be arrays');
  }
  return { storeRecords, visitRecords: root.visits };
}
