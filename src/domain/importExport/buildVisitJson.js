import { VISIT_JSON_FORMAT, VISIT_JSON_VERSION } from './visitJsonFormat';

function toStoreRecord(store) {
  const { id, sourceId, name, address, prefectureCode, lat, lng, officialUrl, status } = store;
  return { id, sourceId, name, address, prefectureCode, lat, lng, officialUrl, status };
}

function toPhotoRecord({ id, width, height, order }) {
  return { id, width, height, order };
}

function toVisitRecord(visit) {
  const { id, storeId, visitedAt, rating, comment, source, createdAt, updatedAt } = visit;
  const photos = visit.photos?.map(toPhotoRecord);
  return { id, storeId, visitedAt, rating, comment, source, createdAt, updatedAt, photos };
}

/** Returns the text of an export file. Of `stores`, only the visited ones are written. */
export function buildVisitJson({ stores, visits, now }) {
  const visitedStoreIds = new Set(visits.map((visit) => visit.storeId));
  return JSON.stringify({
    format: VISIT_JSON_FORMAT,
    version: VISIT_JSON_VERSION,
    exportedAt: now.toISOString(),
    stores: stores.filter((store) => visitedStoreIds.has(store.id)).map(toStoreRecord),
    visits: visits.map(toVisitRecord),
  });
}
