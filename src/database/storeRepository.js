export function listStores(connection) {
  return connection.getAllAsync(
    `SELECT id, source_id AS sourceId, name, address, prefecture_code AS prefectureCode, lat, lng,
       official_url AS officialUrl, status, updated_at AS updatedAt
     FROM stores`
  );
}

function toColumnValues(store) {
  const { id, sourceId, name, address, prefectureCode, lat, lng, officialUrl, status } = store;
  return [id, sourceId, name, address, prefectureCode, lat, lng, officialUrl, status];
}

/** Upserts by `sourceId`. One JSON parameter replaces several native calls for each row. */
export function upsertStores(connection, stores, updatedAt) {
  return connection.runAsync(
    `INSERT INTO stores
       (id, source_id, name, address, prefecture_code, lat, lng, official_url, status, updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, ?
     FROM json_each(?) WHERE true
     ON CONFLICT (source_id) DO UPDATE SET
       name = excluded.name, address = excluded.address,
       prefecture_code = excluded.prefecture_code, lat = excluded.lat, lng = excluded.lng,
       official_url = excluded.official_url, status = excluded.status,
       updated_at = excluded.updated_at`,
    [updatedAt, JSON.stringify(stores.map(toColumnValues))]
  );
}
