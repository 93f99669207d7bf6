import { isOverdue } from './overdue';
import type { Customer } from './records';

export const CUSTOMER_FILTERS = ['all', 'owing', 'overdue', 'settled'] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

/** Returns the customers that each filter selects. */
export function groupCustomers(
  customers: Customer[],
  debtAlertDays: number,
  now: number,
): Record<CustomerFilter, Customer[]> {
  return {
    all: customers,
    owing: customers.filter((customer) => customer.balance > 0),
    overdue: customers.filter((customer) => isOverdue(customer, debtAlertDays, now)),
    settled: customers.filter((customer) => customer.balance === 0),
  };
}
