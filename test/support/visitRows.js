import { upsertVisits } from '../../src/database/visitRepository';
import { createSyncedContext } from './actions';
import { NOW } from './fixtures';

/** Returns a connection to a database that has the fixture stores and `visits`. */
export async function createConnectionWithVisits(visits) {
  const { connection } = (await createSyncedContext()).services.database;
  await upsertVisits(connection, visits, NOW);
  return connection;
}
