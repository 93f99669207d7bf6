import { useLedgerQuery } from './useLedgerQuery';
import {
  selectCustomer,
  selectCustomers,
  selectCustomersByName,
  selectCustomerSuggestions,
  selectDebtors,
} from '../database/customers';
import { selectOpeningBalanceSummary } from '../database/openingBalances';
import { summarizeDebts } from '../domain/debtSummary';
import { useSetting } from '../providers/SettingsProvider';
import { useToday } from '../providers/TodayProvider';

const SEARCH_OPTIONS = { keepsPreviousData: true };

export function useCustomer(customerId: string) {
  return useLedgerQuery(['customer', customerId], (connection) =>
    selectCustomer(connection, customerId),
  );
}

export function useCustomers(search = '') {
  return useLedgerQuery(
    ['customers', search],
    (connection) => selectCustomers(connection, search),
    SEARCH_OPTIONS,
  );
}

export function useCustomerSuggestions(search: string) {
  return useLedgerQuery(
    ['customerSuggestions', search],
    (connection) => selectCustomerSuggestions(connection, search),
    SEARCH_OPTIONS,
  );
}

export function useCustomersNamed(name: string) {
  return useLedgerQuery(['customersNamed', name], (connection) =>
    selectCustomersByName(connection, name),
  );
}

export function useDebtSummary() {
  const today = useToday();
  const debtAlertDays = useSetting('debtAlertDays');
  return useLedgerQuery(['debtSummary', today, debtAlertDays], async (connection) =>
    summarizeDebts(await selectDebtors(connection), debtAlertDays, today),
  );
}

export function useOpeningBalanceSummary() {
  return useLedgerQuery(['openingBalanceSummary'], selectOpeningBalanceSummary);
}
