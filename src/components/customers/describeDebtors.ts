import type { TFunction } from 'i18next';

export function describeDebtors(t: TFunction, debtorCount = 0): string {
  return debtorCount === 0
    ? t('customers.totalOwed')
    : t('customers.debtorCount', { count: debtorCount });
}
