import { useLedgerPages } from './useLedgerQuery';
import { selectDeletedTransactionPage } from '../database/deletedTransactions';
import type { Page } from '../domain/listing';
import type { Transaction } from '../domain/records';

export function useDeletedTransactionPages() {
  return useLedgerPages<Page<Transaction>>(['deletedTransactions'], selectDeletedTransactionPage);
}
