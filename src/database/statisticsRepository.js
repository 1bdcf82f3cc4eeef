const SELECT_STORE_STATISTICS = `SELECT store_id AS storeId, count(*) AS visitCount,
  min(visited_at) AS firstVisitedAt, max(visited_at) AS lastVisitedAt FROM visits`;

// Day keys compare as text, so -31 is an upper bound for every month.
function getDayRange(monthKey) {
  return [`${monthKey}-01`, `${monthKey}-31`];
}

async function getCount(connection, sql, parameters = []) {
  const row = await connection.getFirstAsync(sql, parameters);
  return row.count;
}

/** Returns one row for each visited store. */
export function listAllStoreStatistics(connection) {
  return connection.getAllAsync(`${SELECT_STORE_STATISTICS} GROUP BY store_id`);
}

export function listStoreStatistics(connection, storeIds) {
  return connection.getAllAsync(
    `${SELECT_STORE_STATISTICS}
     WHERE store_id IN (SELECT value FROM json_each(?)) GROUP BY store_id`,
    [JSON.stringify(storeIds)]
  );
}

/** Returns `{ monthKey, visitCount }` for each of `monthKeys`, in the same order. */
export async function countVisitsByMonth(connection, monthKeys) {
  const months = [];
  for (const monthKey of monthKeys) {
    const sql = 'SELECT count(*) AS count FROM visits WHERE visited_on BETWEEN ? AND ?';
    months.push({ monthKey, visitCount: await getCount(connection, sql, getDayRange(monthKey)) });
  }
  return months;
}

/** Returns `{ dayKey, visitCount }` for each day of the month that has a visit. */
export function countVisitsByDay(connection, monthKey) {
  return connection.getAllAsync(
    `SELECT visited_on AS dayKey, count(*) AS visitCount FROM visits
     WHERE visited_on BETWEEN ? AND ? GROUP BY visited_on`,
    getDayRange(monthKey)
  );
}

/** Counts the visits added or edited after `instant`, or every visit when it is null. */
export function countVisitsStoredAfter(connection, instant) {
  const sql = 'SELECT count(*) AS count FROM visits WHERE stored_at > ?';
  return getCount(connection, sql, [instant ?? '']);
}

export function countOtherStoresOnDay(connection, dayKey, storeId) {
  return getCount(
    connection,
    'SELECT count(DISTINCT store_id) AS count FROM visits WHERE visited_on = ? AND store_id != ?',
    [dayKey, storeId]
  );
}

export function getMaxDailyStoreCount(connection) {
  return getCount(
    connection,
    `SELECT coalesce(max(store_count), 0) AS count
     FROM (SELECT count(DISTINCT store_id) AS store_count FROM visits GROUP BY visited_on)`
  );
}

/** Stops at the first matching day, so a save can use it where getMaxDailyStoreCount is too slow. */
export async function hasDayWithStoreCount(connection, minStoreCount) {
  const row = await connection.getFirstAsync(
    'SELECT 1 FROM visits GROUP BY visited_on HAVING count(DISTINCT store_id) >= ? LIMIT 1',
    [minStoreCount]
  );
  return row !== null;
}
