import { reserveStoreId } from '../catalog/reserveStoreId';
import { storeSchema } from '../catalog/storeSchema';
import { isRecord, toText } from './jsonValues';

/** Maps each id to its record, or to null when the file gives that id to different stores. */
function indexRecordsById(storeRecords) {
  const recordsById = new Map();
  for (const record of storeRecords.filter(isRecord)) {
    const sourceId = toText(record.sourceId);
    const id = toText(record.id) || sourceId;
    if (!recordsById.has(id)) recordsById.set(id, record);
    else if (toText(recordsById.get(id)?.sourceId) !== sourceId) recordsById.set(id, null);
  }
  return recordsById;
}

/**
 * Matches a file's `storeRecords` to `localStores` by sourceId. `localIdsByFileId` translates a
 * visit's storeId. `missingStores` are the valid records that have no local store, marked closed.
 */
export function resolveStoreRecords(storeRecords, localStores, now) {
  const localIdsBySourceId = new Map(localStores.map((store) => [store.sourceId, store.id]));
  const usedIds = new Set(localStores.map((store) => store.id));
  // A storeId that the file does not describe, as in a bare array, refers to the local catalog.
  const localIdsByFileId = new Map(localStores.map((store) => [store.id, store.id]));
  const missingStores = [];

  for (const [fileId, record] of indexRecordsById(storeRecords)) {
    const sourceId = toText(record?.sourceId);
    const store = localIdsBySourceId.has(sourceId) ? null : storeSchema.safeParse(record).data;
    if (store) {
      const id = reserveStoreId(store, usedIds);
      localIdsBySourceId.set(sourceId, id);
      missingStores.push({ ...store, id, status: 'closed', updatedAt: now.toISOString() });
    }
    // An unusable record maps to undefined, never to a local store that merely shares its id.
    localIdsByFileId.set(fileId, localIdsBySourceId.get(sourceId));
  }
  return { localIdsByFileId, missingStores };
}
