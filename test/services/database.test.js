import { database } from '../../src/services/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async (databasePath) => ({ databasePath }) }));

test('returns a connection to mameguri.db', async () => {
  expect(await database.openConnection()).toEqual({ databasePath: 'mameguri.db' });
});
