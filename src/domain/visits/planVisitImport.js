import { reserveStoreId } from '../catalog/reserveStoreId';

/**
 * Returns the visits and stores of an import that `existing` lacks. After the file was parsed, a
 * sync can add one of `missingStores` or give its id to another store, so ids are resolved again.
 */
export function planVisitImport({ visits, missingStores }, existing) {
  const idsBySourceId = new Map(existing.stores.map((store) => [store.sourceId, store.id]));
  const usedStoreIds = new Set(idsBySourceId.values());
  const resolvedStoreIds = new Map(
    missingStores.map((store) => [
      store.id,
      idsBySourceId.get(store.sourceId) ?? reserveStoreId(store, usedStoreIds),
    ])
  );

  const usedVisitIds = new Set(existing.visitIds);
  const requiredStoreIds = new Set();
  const newVisits = [];
  for (const visit of visits) {
    if (usedVisitIds.has(visit.id)) continue;
    usedVisitIds.add(visit.id);
    requiredStoreIds.add(visit.storeId);
    newVisits.push({ ...visit, storeId: resolvedStoreIds.get(visit.storeId) ?? visit.storeId });
  }

  const newStores = missingStores
    .filter((store) => requiredStoreIds.has(store.id) && !idsBySourceId.has(store.sourceId))
    .map((store) => ({ ...store, id: resolvedStoreIds.get(store.id) }));
  return { newVisits, newStores };
}
