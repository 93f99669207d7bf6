import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqlConnection } from './sqlConnection';

export async function openExpoSqlConnection(fileName = 'jarabook.db'): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (script) => database.execAsync(script),
    runStatement: ({ sql, values }) => database.runAsync(sql, values as SQLiteBindValue[]),
    selectRows: ({ sql, values }) => database.getAllAsync(sql, values as SQLiteBindValue[]),
    close: () => database.closeAsync(),
  };
}
