import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

function createConnection(sqlite) {
  async function getAllAsync(sql, parameters = []) {
    const statement = sqlite.prepare(sql, parameters);
    try {
      // Like expo-sqlite, and unlike getAsObject, this reads the column names once.
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => {
          row[columnNames[index]] = value;
        });
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters = []) {
      sqlite.run(sql, parameters);
    },
    // sql.js does not expose sqlite3_get_autocommit, but BEGIN fails inside a transaction.
    async isInTransactionAsync() {
      try {
        sqlite.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
    // The data must outlive the connection, as a file does.
    closeAsync: async () => {},
  };
}

/** Real SQLite in memory, behind the part of expo-sqlite's interface that the app uses. */
export async function createFakeDatabase() {
  const { Database } = await sqlJsPromise;
  const connection = createConnection(new Database());
  return { connection, openConnection: async () => connection };
}
