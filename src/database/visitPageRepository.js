function buildConditions({ storeId, dayKey, terms = [] }, lastVisit) {
  const conditions = terms.map(({ key, storeIds }) => ({
    sql: '(instr(comment_key, ?) > 0 OR store_id IN (SELECT value FROM json_each(?)))',
    parameters: [key, JSON.stringify(storeIds)],
  }));
  if (storeId) conditions.push({ sql: 'store_id = ?', parameters: [storeId] });
  if (dayKey) conditions.push({ sql: 'visited_on = ?', parameters: [dayKey] });
  if (lastVisit) {
    conditions.push({
      sql: '(visited_at, id) < (?, ?)',
      parameters: [lastVisit.visitedAt, lastVisit.id],
    });
  }
  return conditions;
}

/**
 * Returns up to `limit` visits after `lastVisit`, newest first. `filter` can hold a `storeId`, a
 * `dayKey` and `terms`. A term matches a comment that contains its `key`, or one of its `storeIds`.
 */
export function listVisitPage(connection, filter, { lastVisit, limit }) {
  const conditions = buildConditions(filter, lastVisit);
  return connection.getAllAsync(
    `SELECT id, store_id AS storeId, visited_at AS visitedAt, rating, comment,
       substr(visited_on, 1, 7) AS monthKey,
       (SELECT count(*) FROM photos WHERE visit_id = visits.id) AS photoCount,
       (SELECT id FROM photos WHERE visit_id = visits.id ORDER BY sort_order) AS firstPhotoId
     FROM visits
     WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'true'}
     ORDER BY visited_at DESC, id DESC
     LIMIT ?`,
    [...conditions.flatMap(({ parameters }) => parameters), limit]
  );
}
