export function listStores(connection) {
  return connection.getAllAsync(
    `SELECT id, source_id AS sourceId, name, address, prefecture_code AS prefectureCode, lat, lng,
       official_url AS officialUrl, status, updated_at AS updatedAt
     FROM stores`
  );
}

/** Upserts by `sourceId`. One JSON parameter replaces several native calls for each row. */
export function upsertStores(connection, stores, updatedAt) {
  return connection.runAsync(
    `INSERT INTO stores
       (id, source_id, name, address, prefecture_code, lat, lng, official_url, status, updated_at)
     SELECT value ->> 'id', value ->> 'sourceId', value ->> 'name', value ->> 'address',
       value ->> 'prefectureCode', value ->> 'lat', value ->> 'lng', value ->> 'officialUrl',
       value ->> 'status', ?
     FROM json_each(?) WHERE true
     ON CONFLICT (source_id) DO UPDATE SET
       name = excluded.name, address = excluded.address,
       prefecture_code = excluded.prefecture_code, lat = excluded.lat, lng = excluded.lng,
       official_url = excluded.official_url, status = excluded.status,
       updated_at = excluded.updated_at`,
    [updatedAt, JSON.stringify(stores)]
  );
}
