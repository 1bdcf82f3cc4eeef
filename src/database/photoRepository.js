import { getPhotoPath } from '../domain/photos/photoPaths';

const PHOTO_COLUMNS = 'id, visit_id AS visitId, width, height, sort_order AS "order"';

export function listAllPhotos(connection) {
  return connection.getAllAsync(
    `SELECT ${PHOTO_COLUMNS} FROM photos ORDER BY visit_id, sort_order`
  );
}

export function listVisitPhotos(connection, visitId) {
  return connection.getAllAsync(
    `SELECT ${PHOTO_COLUMNS} FROM photos WHERE visit_id = ? ORDER BY sort_order`,
    [visitId]
  );
}

/** Returns the photos of a store, newest visit first. */
export function listStorePhotos(connection, storeId) {
  return connection.getAllAsync(
    `SELECT photos.id, width, height, visited_at AS visitedAt
     FROM visits JOIN photos ON visit_id = visits.id
     WHERE store_id = ? ORDER BY visited_at DESC, visits.id DESC, sort_order`,
    [storeId]
  );
}

export function insertPhotos(connection, photos) {
  const rows = photos.map((photo) => ({ ...photo, localUri: getPhotoPath(photo.id) }));
  return connection.runAsync(
    `INSERT INTO photos (id, visit_id, local_uri, width, height, sort_order)
     SELECT value ->> 'id', value ->> 'visitId', value ->> 'localUri', value ->> 'width',
       value ->> 'height', value ->> 'order'
     FROM json_each(?)`,
    [JSON.stringify(rows)]
  );
}

export function deleteVisitPhotos(connection, visitId) {
  return connection.runAsync('DELETE FROM photos WHERE visit_id = ?', [visitId]);
}
