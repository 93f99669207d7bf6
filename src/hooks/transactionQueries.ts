import { useLedgerPages, useLedgerQuery } from './useLedgerQuery';
import { selectFrequentItems } from '../database/frequentItems';
import { selectCustomerLedgerPage } from '../database/transactionPages';
import { selectTransaction } from '../database/transactions';
import {
  createPage,
  PAGE_SIZE,
  type CustomerLedgerRow,
  type Page,
  type TransactionFilter,
} from '../domain/listing';
import type { TransactionType } from '../domain/records';
import type { EntryType } from '../domain/transactionKinds';
import { useSetting } from '../providers/SettingsProvider';
import { useToday } from '../providers/TodayProvider';
import { readDaySummary } from '../services/ledger/readDaySummary';
import { readHistoryPage, type HistoryPage } from '../services/ledger/readHistoryPage';

export function useTransaction(transactionId: string) {
  return useLedgerQuery(['transaction', transactionId], (connection) =>
    selectTransaction(connection, transactionId),
  );
}

export function useTodaySummary() {
  const today = useToday();
  const debtAlertDays = useSetting('debtAlertDays');
  return useLedgerQuery(['daySummary', today, debtAlertDays], (connection) =>
    readDaySummary(connection, today, debtAlertDays),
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

/** Cash and credit sales share their items. */
export function useFrequentItems(type: EntryType) {
  const types: TransactionType[] = type === 'expense' ? ['expense'] : ['sale', 'credit_sale'];
  return useLedgerQuery(['frequentItems', types], (connection) =>
    selectFrequentItems(connection, types),
  );
}
