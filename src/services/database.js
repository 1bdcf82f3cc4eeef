import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'mameguri.db';

export const database = {
  openConnection() {
    return openDatabaseAsync(DATABASE_NAME);
  },
};
