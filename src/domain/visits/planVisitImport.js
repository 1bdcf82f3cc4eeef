/**
 * Returns the visits and stores of an import that `existing` lacks. A sync can add one of
 * `missingStores` after the file was parsed, and its visits then go to the synced store.
 */
export function planVisitImport({ visits, missingStores }, existing) {
  const idsBySourceId = new Map(existing.stores.map((store) => [store.sourceId, store.id]));
  const syncedStoreIds = new Map(
    missingStores.map((store) => [store.id, idsBySourceId.get(store.sourceId)])
  );

  const usedVisitIds = new Set(existing.visitIds);
  const requiredStoreIds = new Set();
  const newVisits = [];
  for (const visit of visits) {
    if (usedVisitIds.has(visit.id)) continue;
    usedVisitIds.add(visit.id);
    requiredStoreIds.add(visit.storeId);
    newVisits.push({ ...visit, storeId: syncedStoreIds.get(visit.storeId) ?? visit.storeId });
  }

  const newStores = missingStores.filter(
    (store) => requiredStoreIds.has(store.id) && !idsBySourceId.has(store.sourceId)
  );
  return { newVisits, newStores };
}
