import { AppError } from '../errors/AppError';
import { findPrefectureCode } from '../geography/prefectures';
import { hasTimeOfDay } from '../time/splitInstant';
import { createVisitSchema } from '../visits/visitSchema';
import { createRejectedRow } from './createRejectedRow';
import { decodeText } from './decodeText';
import { assertNotBlank } from './importLimits';
import { parseDateColumn } from './parseDateColumn';
import { parseRating } from './parseRating';
import { parseTimeOfDay } from './parseTimeOfDay';
import { readCsvRows } from './readCsvRows';
import { buildStoreNameIndex, matchStoreName } from './storeNameMatching';

const NO_TIME = /^([-－‐–—―−ー]*|n\/a|なし|不明)$/i;
const CONTROL_CHARACTERS = [...'\x00\x01\x02\x03\x04\x05\x06\x07\x1B'];

/** encoding-japanese misreads a file with these characters, which would garble its comments. */
function assertPlainText(text) {
  if (CONTROL_CHARACTERS.some((character) => text.includes(character))) {
    throw new AppError('not_text', 'text contains a control character (U+0000–U+0007 or U+001B)');
  }
}

/** Adds the time column to a date that has no time. Returns null when `timeText` is invalid. */
function addTimeOfDay(instant, timeText) {
  if (NO_TIME.test(timeText) || hasTimeOfDay(instant)) return instant;
  const timeMs = parseTimeOfDay(timeText);
  return timeMs === null ? null : new Date(Date.parse(instant) + timeMs).toISOString();
}

/** Returns `{ fields }`, the visit without its store, or `{ error }`. */
function parseVisitFields(row, date, visitSchema) {
  // An unquoted delimiter in a cell has shifted or cut the values that follow it.
  if (row.excessCell) return { error: { code: 'too_many_cells', value: row.excessCell.trim() } };
  if (row.store === '') return { error: { code: 'missing_store' } };
  if (date.errorCode) return { error: { code: date.errorCode, value: row.date } };
  const visitedAt = addTimeOfDay(date.instant, row.time);
  if (visitedAt === null) return { error: { code: 'invalid_time', value: row.time } };

  const fields = {
    rowNumber: row.rowNumber,
    visitedAt,
    hasTime: hasTimeOfDay(visitedAt),
    rating: parseRating(row.rating),
    comment: row.comment,
    source: 'manual',
  };
  const issue = visitSchema.safeParse(fields).error?.issues[0];
  if (!issue) return { fields };
  const cellsByField = { visitedAt: row.date, rating: row.rating, comment: row.comment };
  return { error: { code: issue.message, value: cellsByField[issue.path[0]] } };
}

/** Returns a function that matches a row to one of `stores`, computing each spelling once. */
function createStoreMatcher(stores) {
  const nameIndex = buildStoreNameIndex(stores);
  const cache = new Map();
  return (row) => {
    const cacheKey = `${row.prefecture}\0${row.store}`;
    if (!cache.has(cacheKey)) {
      const prefectureCode = findPrefectureCode(row.prefecture);
      cache.set(cacheKey, {
        prefectureCode,
        ...matchStoreName(nameIndex, row.store, prefectureCode),
      });
    }
    return cache.get(cacheKey);
  };
}

/**
 * Parses the `bytes` of a spreadsheet saved as CSV. Each visit row appears in exactly one of
 * `visits`, `unmatchedRows` (valid, but naming no single store) and `rejectedRows`.
 * Throws an AppError when the file as a whole cannot be read.
 */
export function parseVisitCsv(bytes, { stores, now }) {
  const text = decodeText(bytes);
  assertNotBlank(text);
  assertPlainText(text);
  const rows = readCsvRows(text);
  if (rows.length === 0) throw new AppError('empty_file', 'The CSV has no rows below its header');

  const dates = parseDateColumn(rows.map((row) => row.date));
  const formSchema = createVisitSchema(now);
  const visitSchema = formSchema.extend({ rating: formSchema.shape.rating.nullable() });
  const matchStore = createStoreMatcher(stores);

  const visits = [];
  const unmatchedRows = [];
  const rejectedRows = [];
  rows.forEach((row, index) => {
    const { fields, error } = parseVisitFields(row, dates[index], visitSchema);
    if (error) {
      rejectedRows.push(createRejectedRow(row.rowNumber, error));
      return;
    }
    const { storeId, prefectureCode, suggestedStoreId } = matchStore(row);
    if (storeId) visits.push({ ...fields, storeId });
    else unmatchedRows.push({ ...fields, storeName: row.store, prefectureCode, suggestedStoreId });
  });
  return { visits, unmatchedRows, rejectedRows };
}
