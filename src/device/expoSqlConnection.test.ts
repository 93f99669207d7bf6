import sql from 'sql-template-tag';

import { openExpoSqlConnection } from './expoSqlConnection';

// Like the native module, this reuses an open connection unless `useNewConnection` is set.
jest.mock('expo-sqlite', () => {
  const openDatabase = jest.requireActual('better-sqlite3');
  const cachedDatabase = openDatabase();
  return {
    async openDatabaseAsync(_fileName, options) {
      const database = options?.useNewConnection ? openDatabase() : cachedDatabase;
      return {
        execAsync: async (script) => void database.exec(script),
        getAllAsync: async (statement, values) => database.prepare(statement).all(values),
      };
    },
  };
});

it('binds the values of a statement', async () => {
  const connection = await openExpoSqlConnection();

  expect(await connection.selectRows(sql`SELECT ${"Ya'u"} AS name`)).toEqual([{ name: "Ya'u" }]);
});

it('keeps a second connection out of the transaction of the first', async () => {
  const firstConnection = await openExpoSqlConnection();
  await firstConnection.executeScript('BEGIN');

  const secondConnection = await openExpoSqlConnection();

  await expect(secondConnection.executeScript('BEGIN')).resolves.toBeUndefined();
});
