import BetterSqlite from 'better-sqlite3';

import type { SqlConnection } from '../../src/device/sqlConnection';

/** Stands in for expo-sqlite under Node. Like it, this prepares each statement on every call. */
export function openBetterSqliteConnection(filePath = ':memory:'): SqlConnection {
  const database = new BetterSqlite(filePath);
  return {
    executeScript: (script) => runAsync(() => void database.exec(script)),
    runStatement: ({ sql, values }) => runAsync(() => database.prepare(sql).run(values)),
    selectRows: <Row>({ sql, values }: { sql: string; values: unknown[] }) =>
      runAsync(() => database.prepare<unknown[], Row>(sql).all(values)),
    close: () => runAsync(() => void database.close()),
  };
}

function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}
