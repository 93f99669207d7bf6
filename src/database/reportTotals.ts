import sql, { join } from 'sql-template-tag';

import { selectSingleRow } from './selectSingleRow';
import { OUT_KOBO, TOTALS_COLUMNS } from './totals';
import { buildFilterCondition } from './transactionFilter';
import type { SqlConnection } from '../device/sqlConnection';
import type { DateRange } from '../domain/dates';
import { PAYMENT_METHODS } from '../domain/records';
import type {
  CategoryTotal,
  CreditTotals,
  ItemTotal,
  MethodTotals,
} from '../domain/reports/report';

const BEST_SELLER_COUNT = 5;

/** An opening balance is debt copied from the paper book: nothing was sold on its date. */
const IS_NOT_OPENING_BALANCE = sql`source <> 'opening_balance'`;

/** A restored row may have no payment method. It counts as cash, so that the split adds up. */
export function selectTotalsByMethod(
  connection: SqlConnection,
  range: DateRange,
): Promise<MethodTotals[]> {
  return connection.selectRows(sql`
    SELECT coalesce(paymentMethod, 'cash') AS method, ${TOTALS_COLUMNS}
    FROM transactions
    WHERE method IN (${join([...PAYMENT_METHODS])}) AND ${buildFilterCondition({ range })}
    GROUP BY method HAVING inKobo > 0 OR outKobo > 0`);
}

export function selectCreditTotals(
  connection: SqlConnection,
  range: DateRange | null,
): Promise<CreditTotals> {
  return selectSingleRow(
    connection,
    sql`SELECT
      (
        SELECT coalesce(sum(amount), 0) FROM transactions
        WHERE ${buildFilterCondition({ type: 'credit_sale', range })} AND ${IS_NOT_OPENING_BALANCE}
      ) AS givenKobo,
      (
        SELECT coalesce(sum(amount), 0) FROM transactions
        WHERE ${buildFilterCondition({ type: 'payment', range })}
      ) AS paidBackKobo`,
  );
}

export function selectCategoryTotals(
  connection: SqlConnection,
  range: DateRange,
): Promise<CategoryTotal[]> {
  return connection.selectRows(sql`
    SELECT expenseCategory AS category, sum(${OUT_KOBO}) AS amountKobo
    FROM transactions WHERE ${buildFilterCondition({ type: 'expense', range })}
    GROUP BY expenseCategory ORDER BY amountKobo DESC, category`);
}

/** Ranks cash and credit sales by amount. A sale without a quantity counts as one. */
export function selectBestSellers(
  connection: SqlConnection,
  range: DateRange,
): Promise<ItemTotal[]> {
  return connection.selectRows(sql`
    SELECT min(description) AS description, round(sum(coalesce(quantity, 1)), 3) AS quantity,
      sum(amount) AS amountKobo
    FROM transactions
    WHERE ${buildFilterCondition({ range })} AND type IN ('sale', 'credit_sale')
      AND ${IS_NOT_OPENING_BALANCE} AND searchKey <> ''
    GROUP BY searchKey ORDER BY amountKobo DESC, searchKey LIMIT ${BEST_SELLER_COUNT}`);
}
