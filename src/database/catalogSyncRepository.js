export function getCatalogSync(connection) {
  return connection.getFirstAsync(
    `SELECT last_sync_at AS lastSyncAt, store_count AS storeCount, status, error,
       error_code AS errorCode, added_count AS addedCount, closed_count AS closedCount,
       rejected_count AS rejectedCount
     FROM catalog_sync`
  );
}

export function updateCatalogSync(connection, sync) {
  return connection.runAsync(
    `UPDATE catalog_sync SET last_sync_at = ?, store_count = ?, status = ?, error = ?,
       error_code = ?, added_count = ?, closed_count = ?, rejected_count = ?`,
    [
      sync.lastSyncAt,
      sync.storeCount,
      sync.status,
      sync.error,
      sync.errorCode,
      sync.addedCount,
      sync.closedCount,
      sync.rejectedCount,
    ]
  );
}
