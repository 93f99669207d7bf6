import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqlConnection } from './sqlConnection';

export async function openExpoSqlConnection(fileName = 'jarabook.db'): Promise<SqlConnection> {
  // The app mounts again in the same process when Android recreates its activity. A reused native
  // connection would be closed as soon as the first mount's handle is garbage-collected.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    executeScript: (script) => database.execAsync(script),
    runStatement: ({ sql, values }) => database.runAsync(sql, values as SQLiteBindValue[]),
    selectRows: ({ sql, values }) => database.getAllAsync(sql, values as SQLiteBindValue[]),
    close: () => database.closeAsync(),
  };
}
