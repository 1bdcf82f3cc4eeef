import { createVisitSchema } from '../visits/visitSchema';
import { createRejectedRow } from './createRejectedRow';
import { assertVisitCount } from './importLimits';
import { isRecord, isUuid, toNumber, toText } from './jsonValues';
import { parseDateColumn } from './parseDateColumn';
import { parsePhotoRecords } from './parsePhotoRecords';
import { readJsonRecords } from './readJsonRecords';
import { resolveStoreRecords } from './resolveStoreRecords';

const VISIT_ID = /^[\w.:-]{1,64}$/;
const VISIT_SOURCES = ['checkin', 'manual'];

/** Returns the parsed `{ visitedAt, createdAt, updatedAt }` of each record. */
function parseRecordDates(records) {
  const parseField = (field) => parseDateColumn(records.map((record) => toText(record?.[field])));
  const creationDates = parseField('createdAt');
  const updateDates = parseField('updatedAt');
  return parseField('visitedAt').map((visitedAt, index) => ({
    visitedAt,
    createdAt: creationDates[index],
    updatedAt: updateDates[index],
  }));
}

/** Returns `{ visit }`, whose photos are not yet filled in, or `{ error }`. */
function parseVisitRecord(record, dates, { localIdsByFileId, visitSchema }) {
  if (!isRecord(record)) return { error: { code: 'invalid_record', value: record } };
  const id = toText(record.id);
  if (!VISIT_ID.test(id)) return { error: { code: 'invalid_id', value: id } };
  const fileStoreId = toText(record.storeId);
  if (fileStoreId === '') return { error: { code: 'missing_store' } };
  const storeId = localIdsByFileId.get(fileStoreId);
  if (!storeId) return { error: { code: 'unknown_store', value: fileStoreId } };
  const source = toText(record.source).toLowerCase() || 'manual';
  if (!VISIT_SOURCES.includes(source)) return { error: { code: 'invalid_source', value: source } };
  const { instant: visitedAt, errorCode } = dates.visitedAt;
  if (errorCode) return { error: { code: errorCode, value: record.visitedAt } };

  // The user never sees these two timestamps, so an unreadable one does not reject the visit.
  const createdAt = dates.createdAt.instant ?? visitedAt;
  const updatedAt = dates.updatedAt.instant ?? createdAt;
  const visit = {
    id: isUuid(id) ? id.toLowerCase() : id,
    storeId,
    visitedAt,
    rating: toNumber(record.rating),
    comment: typeof record.comment === 'number' ? String(record.comment) : (record.comment ?? ''),
    source,
    createdAt,
    updatedAt,
    photos: [],
  };
  const issue = visitSchema.safeParse(visit).error?.issues[0];
  return issue ? { error: { code: issue.message, value: record[issue.path[0]] } } : { visit };
}

/**
 * Parses an export file, or a bare array of visits, against the local `stores`. `missingStores`
 * must be inserted before `visits`. `skippedPhotoCount` counts the photo entries of valid visits
 * that were left out. Throws an AppError when the file as a whole cannot be read.
 */
export function parseVisitJson(text, { stores, now }) {
  const { storeRecords, visitRecords } = readJsonRecords(text);
  assertVisitCount(visitRecords.length);
  const { localIdsByFileId, missingStores } = resolveStoreRecords(storeRecords, stores, now);
  const recordDates = parseRecordDates(visitRecords);
  const context = { localIdsByFileId, visitSchema: createVisitSchema(now) };

  const visits = [];
  const rejectedRows = [];
  const visitIdsWithPhotos = new Set();
  const usedPhotoIds = new Set();
  let skippedPhotoCount = 0;
  visitRecords.forEach((record, index) => {
    const { visit, error } = parseVisitRecord(record, recordDates[index], context);
    if (error) {
      rejectedRows.push(createRejectedRow(index + 1, error));
      return;
    }
    const photoRecords = Array.isArray(record.photos) ? record.photos : [];
    // Only one record of a repeated visit id keeps photos, or their orders would collide.
    if (photoRecords.length > 0 && !visitIdsWithPhotos.has(visit.id)) {
      visitIdsWithPhotos.add(visit.id);
      visit.photos = parsePhotoRecords(photoRecords, usedPhotoIds);
    }
    skippedPhotoCount += photoRecords.length - visit.photos.length;
    visits.push(visit);
  });

  const visitedStoreIds = new Set(visits.map((visit) => visit.storeId));
  return {
    visits,
    rejectedRows,
    missingStores: missingStores.filter((store) => visitedStoreIds.has(store.id)),
    skippedPhotoCount,
  };
}
