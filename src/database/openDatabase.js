import pLimit from 'p-limit';
import { AppError } from '../domain/errors/AppError';
import { executeTransaction } from './executeTransaction';
import { MIGRATIONS } from './migrations';

// Enough for the indexes of 50,000 visits. SQLite allocates only the pages that it reads.
const MAX_CACHE_KIB = 24_000;

async function prepareSchema(connection, migrations) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  if (version > migrations.length) {
    throw new AppError(
      'newer_database',
      `Database user_version is ${version}, expected at most ${migrations.length}`
    );
  }
  await connection.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -${MAX_CACHE_KIB};`
  );
  for (let index = version; index < migrations.length; index += 1) {
    await executeTransaction(connection, () =>
      connection.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1};`)
    );
  }
}

/**
 * Opens and migrates the database. All access goes through one queue, because a transaction of
 * expo-sqlite includes every statement that runs on the connection while it is open. A callback
 * must use the connection that it receives: enqueuing from inside one would deadlock.
 */
export async function openDatabase(databaseService, migrations = MIGRATIONS) {
  const connection = await databaseService.openConnection();
  try {
    await prepareSchema(connection, migrations);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const enqueue = pLimit(1);
  return {
    runQuery: (callback) => enqueue(() => callback(connection)),
    runTransaction: (callback) => enqueue(() => executeTransaction(connection, callback)),
    closeConnection: () => enqueue(() => connection.closeAsync()),
  };
}
