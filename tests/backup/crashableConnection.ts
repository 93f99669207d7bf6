import { openBetterSqliteConnection } from '../../dev/node/betterSqliteConnection';

/** Real SQLite that refuses every statement after a chosen one, as if the process had died. */
export function openCrashableConnection() {
  const connection = openBetterSqliteConnection();
  let remainingCount = Infinity;
  const wrapMethod = (method) => async (statement) => {
    if (remainingCount-- <= 0) throw new Error('simulated crash');
    return connection[method](statement);
  };

  return {
    ...connection,
    executeScript: wrapMethod('executeScript'),
    runStatement: wrapMethod('runStatement'),
    selectRows: wrapMethod('selectRows'),
    crashAfter(statementCount) {
      remainingCount = statementCount;
    },
    /** Discards an unfinished transaction, as opening the file again would. */
    async recover() {
      remainingCount = Infinity;
      await connection.executeScript('SAVEPOINT recovery; ROLLBACK;');
    },
  };
}
