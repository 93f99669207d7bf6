import sql, { join, type Sql } from 'sql-template-tag';

import type { TransactionFilter } from '../domain/listing';
import { foldText } from '../domain/text';

/** Builds the WHERE condition for the undeleted transactions that match `filter`. */
export function buildFilterCondition(filter: TransactionFilter): Sql {
  const { type, category, range } = filter;
  const searchKey = foldText(filter.search ?? '');
  const conditions = [sql`transactions.deletedAt IS NULL`];

  if (type) conditions.push(sql`transactions.type = ${type}`);
  if (category) conditions.push(sql`expenseCategory = ${category}`);
  if (range) conditions.push(sql`occurredAt >= ${range.start} AND occurredAt < ${range.end}`);
  if (searchKey !== '') {
    // instr, unlike LIKE, treats % and _ as text.
    conditions.push(sql`(
      instr(transactions.searchKey, ${searchKey})
      OR customerId IN (SELECT id FROM customers WHERE instr(searchKey, ${searchKey}))
    )`);
  }
  return join(conditions, ' AND ');
}
