import sql from 'sql-template-tag';

import { applyMigrations } from './applyMigrations';
import { openDatabase } from './database';
import { openBetterSqliteConnection } from '../../dev/node/betterSqliteConnection';

const FIRST_SCRIPT = 'CREATE TABLE first (id);';
const listTables = (connection) => connection.selectRows(sql`SELECT name FROM sqlite_schema`);

it('runs only the scripts that the database lacks', async () => {
  const connection = openBetterSqliteConnection();
  await applyMigrations(connection, [FIRST_SCRIPT]);

  await applyMigrations(connection, [FIRST_SCRIPT, 'CREATE TABLE second (id);']);

  expect(await listTables(connection)).toEqual([{ name: 'first' }, { name: 'second' }]);
});

it('applies none of a script that fails', async () => {
  const connection = openBetterSqliteConnection();

  const scripts = [FIRST_SCRIPT, 'CREATE TABLE second (id); INVALID;'];
  await expect(applyMigrations(connection, scripts)).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });

  expect(await listTables(connection)).toEqual([{ name: 'first' }]);
});

it('refuses a database from a newer release', async () => {
  const connection = openBetterSqliteConnection();
  await connection.executeScript('PRAGMA user_version = 999');

  await expect(openDatabase(async () => connection)).rejects.toMatchObject({
    code: 'database_too_new',
  });
});
