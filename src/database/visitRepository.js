import { getSearchKey } from '../domain/search/searchKey';

const UPSERT_BATCH_SIZE = 2000;

const VISIT_COLUMNS = `id, store_id AS storeId, visited_at AS visitedAt, rating, comment, source,
  created_at AS createdAt, updated_at AS updatedAt`;

export function getVisit(connection, visitId) {
  return connection.getFirstAsync(`SELECT ${VISIT_COLUMNS} FROM visits WHERE id = ?`, [visitId]);
}

export function listAllVisits(connection) {
  return connection.getAllAsync(`SELECT ${VISIT_COLUMNS} FROM visits ORDER BY visited_at, id`);
}

export function listVisitTimes(connection, storeIds) {
  return connection.getAllAsync(
    `SELECT store_id AS storeId, visited_at AS visitedAt FROM visits
     WHERE store_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(storeIds)]
  );
}

export async function listVisitIds(connection) {
  const rows = await connection.getAllAsync('SELECT id FROM visits');
  return rows.map((row) => row.id);
}

function toColumnValues({ id, storeId, visitedAt, rating, comment, source, createdAt, updatedAt }) {
  const commentKey = getSearchKey(comment);
  return [id, storeId, visitedAt, rating, comment, commentKey, source, createdAt, updatedAt];
}

/** Inserts visits. An existing id is updated and keeps its `source` and `createdAt`. */
export async function upsertVisits(connection, visits, storedAt) {
  for (let startIndex = 0; startIndex < visits.length; startIndex += UPSERT_BATCH_SIZE) {
    const rows = visits.slice(startIndex, startIndex + UPSERT_BATCH_SIZE).map(toColumnValues);
    await connection.runAsync(
      `INSERT INTO visits (id, store_id, visited_at, rating, comment, comment_key, source,
         created_at, updated_at, stored_at)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
         value ->> 6, value ->> 7, value ->> 8, ?
       FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET
         store_id = excluded.store_id, visited_at = excluded.visited_at, rating = excluded.rating,
         comment = excluded.comment, comment_key = excluded.comment_key,
         updated_at = excluded.updated_at, stored_at = excluded.stored_at`,
      [storedAt, JSON.stringify(rows)]
    );
  }
}

export function deleteVisitRow(connection, visitId) {
  return connection.runAsync('DELETE FROM visits WHERE id = ?', [visitId]);
}
