import { MIGRATIONS } from '../../src/database/migrations';
import { openDatabase } from '../../src/database/openDatabase';
import { createFakeDatabase } from '../fakes/fakeDatabase';
import { addVisit, createSyncedContext } from '../support/actions';
import { failNextStatement } from '../support/faultInjection';
import { queryValues } from '../support/storedData';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

let services;
const readValues = (sql) => queryValues({ services }, sql);

beforeEach(async () => {
  services = { database: await createFakeDatabase() };
});

describe('migrations', () => {
  test('a migration runs only once', async () => {
    await openDatabase(services.database, [CREATE_NOTES]);
    await openDatabase(services.database, [CREATE_NOTES]);

    expect(await readValues('PRAGMA user_version')).toEqual([1]);
  });

  test('a failing migration rolls back with its version', async () => {
    const migrations = [CREATE_NOTES, 'DROP TABLE notes; SELECT * FROM missing'];

    await expect(openDatabase(services.database, migrations)).rejects.toThrow('no such table');

    expect(await readValues('PRAGMA user_version')).toEqual([1]);
    expect(await readValues('SELECT name FROM sqlite_schema')).toEqual(['notes']);
  });

  test('a later migration keeps visits and photos', async () => {
    const context = await createSyncedContext();
    await addVisit(context, { id: 'a', photoNames: ['latte'] });

    await openDatabase(context.services.database, [
      ...MIGRATIONS,
      'ALTER TABLE visits ADD drink TEXT',
    ]);

    const sql =
      'SELECT visit_id FROM photos JOIN visits ON visits.id = visit_id WHERE drink IS NULL';
    expect(await queryValues(context, sql)).toEqual(['a']);
  });

  test('a newer database is refused and closed without any write', async () => {
    const { connection } = services.database;
    await connection.execAsync('PRAGMA user_version = 99');
    jest.spyOn(connection, 'execAsync');
    jest.spyOn(connection, 'runAsync');
    jest.spyOn(connection, 'closeAsync');

    await expect(openDatabase(services.database)).rejects.toMatchObject({ code: 'newer_database' });

    expect(connection.execAsync).not.toHaveBeenCalled();
    expect(connection.runAsync).not.toHaveBeenCalled();
    expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the queue', () => {
  let database;
  beforeEach(async () => {
    database = await openDatabase(services.database, [CREATE_NOTES]);
  });

  const insertNote = (text) =>
    database.runTransaction((connection) =>
      connection.runAsync('INSERT INTO notes VALUES (?)', [text])
    );

  const runFailingTransaction = () =>
    database.runTransaction(async (connection) => {
      await connection.runAsync("INSERT INTO notes VALUES ('uncommitted')");
      await new Promise((resolve) => setTimeout(resolve, 5));
      throw new Error('Injected failure');
    });

  test('a query that starts during a transaction does not see its uncommitted rows', async () => {
    const transaction = expect(runFailingTransaction()).rejects.toThrow('Injected failure');
    await new Promise((resolve) => setTimeout(resolve, 0));

    expect(
      await database.runQuery((connection) => connection.getAllAsync('SELECT * FROM notes'))
    ).toEqual([]);
    await transaction;
  });

  test('a failing transaction does not roll back overlapping ones', async () => {
    await Promise.allSettled([insertNote('first'), runFailingTransaction(), insertNote('last')]);

    expect(await readValues('SELECT text FROM notes')).toEqual(['first', 'last']);
  });

  test('a full database is reported with its own error', async () => {
    await services.database.connection.execAsync('PRAGMA max_page_count = 2');

    await expect(insertNote('a'.repeat(100_000))).rejects.toThrow('database or disk is full');
  });

  test('transactions recover after a failed ROLLBACK', async () => {
    failNextStatement(services, 'execAsync', /^ROLLBACK/);
    await expect(runFailingTransaction()).rejects.toThrow('disk I/O error');
    await expect(insertNote('first attempt')).rejects.toThrow('within a transaction');

    await insertNote('second attempt');

    expect(await readValues('SELECT text FROM notes')).toEqual(['second attempt']);
  });
});
