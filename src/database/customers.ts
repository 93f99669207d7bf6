import sql from 'sql-template-tag';

import { markChanged } from './changeTracking';
import { selectSingleRow } from './selectSingleRow';
import type { SqlConnection } from '../device/sqlConnection';
import { getPhoneSearchDigits } from '../domain/phone';
import type { Customer, CustomerFields } from '../domain/records';
import { foldText } from '../domain/text';

const SUGGESTION_COUNT = 8;

const CUSTOMER_COLUMNS = sql`
  id, name, phone, dueDate, language, createdAt, updatedAt, deletedAt,
  balance, debtStartedAt, lastCreditAt, lastPaymentAt`;

function buildSearchCondition(search: string) {
  return sql`deletedAt IS NULL AND (
    instr(searchKey, ${foldText(search)}) OR instr(phone, ${getPhoneSearchDigits(search)})
  )`;
}

/** Returns the customer, deleted or not. */
export function selectCustomer(connection: SqlConnection, id: string): Promise<Customer> {
  return selectSingleRow(
    connection,
    sql`SELECT ${CUSTOMER_COLUMNS} FROM customers WHERE id = ${id}`,
  );
}

/** Returns the customers whose name or phone holds `search`, largest balance first. */
export function selectCustomers(connection: SqlConnection, search = ''): Promise<Customer[]> {
  return connection.selectRows(sql`
    SELECT ${CUSTOMER_COLUMNS} FROM customers WHERE ${buildSearchCondition(search)}
    ORDER BY balance DESC, searchKey, id`);
}

/** Returns a few matches: the exact name, then names with a word that starts so, then the rest. */
export function selectCustomerSuggestions(
  connection: SqlConnection,
  search: string,
): Promise<Customer[]> {
  const searchKey = foldText(search);
  return connection.selectRows(sql`
    SELECT ${CUSTOMER_COLUMNS} FROM customers WHERE ${buildSearchCondition(search)}
    ORDER BY searchKey = ${searchKey} DESC, instr(' ' || searchKey, ' ' || ${searchKey}) > 0 DESC,
      coalesce(lastCreditAt, createdAt) DESC
    LIMIT ${SUGGESTION_COUNT}`);
}

export function selectCustomersByName(
  connection: SqlConnection,
  name: string,
): Promise<Customer[]> {
  return connection.selectRows(sql`
    SELECT ${CUSTOMER_COLUMNS} FROM customers
    WHERE deletedAt IS NULL AND searchKey = ${foldText(name)} ORDER BY balance DESC, id`);
}

/** Returns the customers who owe, largest balance first. */
export function selectDebtors(connection: SqlConnection): Promise<Customer[]> {
  return connection.selectRows(sql`
    SELECT ${CUSTOMER_COLUMNS} FROM customers WHERE deletedAt IS NULL AND balance > 0
    ORDER BY balance DESC, id`);
}

export async function upsertCustomer(
  connection: SqlConnection,
  { id, name, phone, dueDate, language }: CustomerFields,
  now: number,
): Promise<void> {
  await connection.runStatement(sql`
    INSERT INTO customers (id, name, searchKey, phone, dueDate, language, createdAt, updatedAt)
    VALUES (${id}, ${name}, ${foldText(name)}, ${phone}, ${dueDate}, ${language}, ${now}, ${now})
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, searchKey = excluded.searchKey, phone = excluded.phone,
      dueDate = excluded.dueDate, language = excluded.language, ${markChanged(now)}`);
}

/** Sets the due date of a customer who owes. A customer who does not has none. */
export async function setCustomerDueDate(
  connection: SqlConnection,
  id: string,
  dueDate: string | null,
  now: number,
): Promise<void> {
  await connection.runStatement(sql`
    UPDATE customers SET dueDate = ${dueDate}, ${markChanged(now)}
    WHERE id = ${id} AND balance > 0 AND dueDate IS NOT ${dueDate}`);
}

export async function markCustomerDeleted(
  connection: SqlConnection,
  id: string,
  now: number,
): Promise<void> {
  await connection.runStatement(
    sql`UPDATE customers SET deletedAt = ${now}, ${markChanged(now)} WHERE id = ${id}`,
  );
}
