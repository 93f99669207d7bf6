import type { Sql } from 'sql-template-tag';

/** One SQLite connection. Values in a `Sql` statement are always bound, never interpolated. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript: (script: string) => Promise<void>;
  runStatement: (statement: Sql) => Promise<{ changes: number }>;
  selectRows: <Row>(statement: Sql) => Promise<Row[]>;
  close: () => Promise<void>;
}
