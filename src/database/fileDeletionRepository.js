/** Returns the listed photos that have no row. A photo that has a row always keeps its files. */
export function listDeletablePhotos(connection) {
  return connection.getAllAsync(
    `SELECT photo_id AS id FROM pending_file_deletions
     WHERE NOT EXISTS (SELECT 1 FROM photos WHERE photos.id = photo_id)`
  );
}

export function addPendingDeletions(connection, photos) {
  return connection.runAsync(
    'INSERT OR IGNORE INTO pending_file_deletions (photo_id) SELECT value FROM json_each(?)',
    [JSON.stringify(photos.map((photo) => photo.id))]
  );
}

/** Removes every entry except those of `retainedPhotos`. */
export function clearPendingDeletions(connection, retainedPhotos) {
  return connection.runAsync(
    'DELETE FROM pending_file_deletions WHERE photo_id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(retainedPhotos.map((photo) => photo.id))]
  );
}
