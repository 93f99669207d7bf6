import sql from 'sql-template-tag';

import {
  buildNewerCondition,
  buildOlderCondition,
  NEWEST_FIRST,
  OLDEST_FIRST,
} from './ledgerOrder';
import { IN_KOBO, OUT_KOBO } from './totals';
import { buildFilterCondition } from './transactionFilter';
import { TRANSACTION_COLUMNS } from './transactions';
import type { SqlConnection } from '../device/sqlConnection';
import type { DateRange } from '../domain/dates';
import type {
  CustomerLedgerRow,
  ExportedTransaction,
  PageRequest,
  TransactionFilter,
  ListedTransaction,
} from '../domain/listing';

/** Returns one keyset page of the matching transactions, newest first. */
export function selectTransactionPage(
  connection: SqlConnection,
  filter: TransactionFilter,
  { cursor, limit }: PageRequest,
): Promise<ListedTransaction[]> {
  return connection.selectRows(sql`
    SELECT ${TRANSACTION_COLUMNS}, tieRank FROM transactions
    WHERE ${buildOlderCondition(cursor)} AND ${buildFilterCondition(filter)}
    ORDER BY ${NEWEST_FIRST} LIMIT ${limit}`);
}

/** Returns one keyset page of the transactions in `range`, oldest first. */
export function selectExportPage(
  connection: SqlConnection,
  range: DateRange | null,
  { cursor, limit }: PageRequest,
): Promise<ExportedTransaction[]> {
  return connection.selectRows(sql`
    SELECT ${TRANSACTION_COLUMNS}, tieRank, ${IN_KOBO} AS inKobo, ${OUT_KOBO} AS outKobo
    FROM transactions
    WHERE ${buildNewerCondition(cursor)} AND ${buildFilterCondition({ range })}
    ORDER BY ${OLDEST_FIRST} LIMIT ${limit}`);
}

/** Returns one keyset page of a customer's transactions, newest first, with running balances. */
export function selectCustomerLedgerPage(
  connection: SqlConnection,
  customerId: string,
  { cursor, limit }: PageRequest,
): Promise<CustomerLedgerRow[]> {
  const remainingRows = sql`
    transactions
    WHERE customerId = ${customerId} AND deletedAt IS NULL AND ${buildOlderCondition(cursor)}`;

  // A row's balance is the balance at the top of the page minus the page's newer rows.
  return connection.selectRows(sql`
    SELECT *,
      (SELECT sum(balanceChange) FROM ${remainingRows})
        - sum(balanceChange) OVER (ORDER BY ${NEWEST_FIRST}) + balanceChange AS runningBalance
    FROM (
      SELECT ${TRANSACTION_COLUMNS}, tieRank FROM ${remainingRows}
      ORDER BY ${NEWEST_FIRST} LIMIT ${limit}
    )
    ORDER BY ${NEWEST_FIRST}`);
}
