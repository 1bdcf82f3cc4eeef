/** Runs `callback` in a transaction. The caller must already hold the database queue. */
export async function executeTransaction(connection, callback) {
  try {
    // BEGIN fails when an earlier ROLLBACK did, and the catch block then repeats that ROLLBACK.
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await callback(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
