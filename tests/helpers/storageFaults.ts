import { raw } from 'sql-template-tag';

const UNLIMITED_PAGE_COUNT = 1_000_000;
const MAX_FAILURE_COUNT = 200;

// Each fault is injected into a connection, and returns the function that removes it.

/** Fails the statement at `statementIndex` from now. Later ones work, so the app must roll back. */
export async function failStatement(connection, statementIndex) {
  let statementCount = 0;
  const spies = ['executeScript', 'runStatement', 'selectRows'].map((method) => {
    const runStatement = connection[method];
    return jest.spyOn(connection, method).mockImplementation(async (statement) => {
      if (statementCount++ === statementIndex) throw new Error('disk I/O error');
      return runStatement(statement);
    });
  });
  return async () => spies.forEach((spy) => spy.mockRestore());
}

/** Lets the database file grow by `freePageCount` pages and no more. */
export async function limitDiskSpace(connection, freePageCount) {
  const [{ page_count: pageCount }] = await connection.selectRows(raw('PRAGMA page_count'));
  await connection.executeScript(`PRAGMA max_page_count = ${pageCount + freePageCount}`);
  return () => connection.executeScript(`PRAGMA max_page_count = ${UNLIMITED_PAGE_COUNT}`);
}

/** Saves expenses until the next transaction needs a page that the file does not have. */
export async function fillAllocatedPages(ledger) {
  const removeLimit = await limitDiskSpace(ledger.connection, 0);
  await expect(async () => {
    for (;;) await ledger.addExpense(100_00);
  }).rejects.toMatchObject({ code: 'storage_full' });
  await removeLimit();
}

/** Returns the schema, its version and every row. */
export async function dumpDatabase(connection) {
  const schema = await connection.selectRows(raw('SELECT type, name, sql FROM sqlite_schema'));
  const tables = schema.filter(({ type }) => type === 'table');
  return {
    schema,
    version: await connection.selectRows(raw('PRAGMA user_version')),
    rows: await Promise.all(
      tables.map(({ name }) => connection.selectRows(raw(`SELECT * FROM ${name}`))),
    ),
  };
}

/**
 * Runs `operation` with the fault at 0, then at 1, until it succeeds. Returns the error and the
 * database's contents after each failure.
 */
export async function collectFailures(connection, injectFault, operation) {
  const failures = [];
  for (;;) {
    const removeFault = await injectFault(connection, failures.length);
    const [{ status, reason }] = await Promise.allSettled([operation()]);
    await removeFault();
    if (status === 'fulfilled') return failures;
    if (failures.length === MAX_FAILURE_COUNT) throw reason;
    failures.push({ error: reason, contents: await dumpDatabase(connection) });
  }
}
