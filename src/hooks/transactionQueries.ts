import { useQuery, type QueryClient } from '@tanstack/react-query';

import { useLedgerPages, useLedgerQuery } from './useLedgerQuery';
import { selectDeletedTransactionPage } from '../database/deletedTransactions';
import { selectFrequentItems } from '../database/frequentItems';
import { selectCustomerLedgerPage } from '../database/transactionPages';
import { selectFirstOccurrence, selectTransaction } from '../database/transactions';
import {
  createPage,
  PAGE_SIZE,
  type CustomerLedgerRow,
  type Page,
  type TransactionFilter,
} from '../domain/listing';
import type { Transaction, TransactionType } from '../domain/records';
import type { EntryType } from '../domain/transactionKinds';
import { LEDGER_QUERY_KEY, useRuntime } from '../providers/runtime';
import { useSetting } from '../providers/SettingsProvider';
import { useToday } from '../providers/TodayProvider';
import { readDaySummary } from '../services/ledger/readDaySummary';
import { readHistoryPage, type HistoryPage } from '../services/ledger/readHistoryPage';

const DAY_SUMMARY_KEY = 'daySummary';

export function useTransaction(transactionId: string) {
  return useLedgerQuery(['transaction', transactionId], (connection) =>
    selectTransaction(connection, transactionId),
  );
}

export function useTodaySummary() {
  const today = useToday();
  const debtAlertDays = useSetting('debtAlertDays');
  return useLedgerQuery([DAY_SUMMARY_KEY, today, debtAlertDays], (connection) =>
    readDaySummary(connection, today, debtAlertDays),
  );
}

/** Resolves once the read that a write has started ends, whether or not it succeeds. */
export function waitForTodaySummary(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: [LEDGER_QUERY_KEY, DAY_SUMMARY_KEY] },
    { cancelRefetch: false },
  );
}

export function useHistoryPages(filter: TransactionFilter) {
  return useLedgerPages<HistoryPage>(['history', filter], (connection, cursor) =>
    readHistoryPage(connection, filter, { cursor, limit: PAGE_SIZE }),
  );
}

export function useCustomerLedgerPages(customerId: string) {
  return useLedgerPages<Page<CustomerLedgerRow>>(
    ['customerLedger', customerId],
    async (connection, cursor) => {
      const request = { cursor, limit: PAGE_SIZE };
      return createPage(await selectCustomerLedgerPage(connection, customerId, request), PAGE_SIZE);
    },
  );
}

export function useDeletedTransactionPages() {
  return useLedgerPages<Page<Transaction>>(['deletedTransactions'], selectDeletedTransactionPage);
}

export function useFirstOccurrence(customerId?: string) {
  return useLedgerQuery(['firstOccurrence', customerId], (connection) =>
    selectFirstOccurrence(connection, customerId),
  );
}

/** Cash and credit sales share their items. A write does not reorder those of an open form. */
export function useFrequentItems(type: EntryType) {
  const { database } = useRuntime();
  const types: TransactionType[] = type === 'expense' ? ['expense'] : ['sale', 'credit_sale'];
  return useQuery({
    queryKey: ['frequentItems', types],
    queryFn: () => database.read((connection) => selectFrequentItems(connection, types)),
  });
}
