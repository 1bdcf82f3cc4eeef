/** Returns a `statisticsByStoreId` map with one visit to each store. `fieldsById` overrides rows. */
export function buildStatistics(storeIds, fieldsById = {}) {
  const visitedAt = '2026-05-01T03:00:00.000Z';
  const defaults = { visitCount: 1, firstVisitedAt: visitedAt, lastVisitedAt: visitedAt };
  return new Map(
    storeIds.map((storeId) => [storeId, { storeId, ...defaults, ...fieldsById[storeId] }])
  );
}
