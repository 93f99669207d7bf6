import type { TFunction } from 'i18next';

import { describeItem } from '../../domain/describeItem';
import type { Transaction } from '../../domain/records';
import { getTransactionKind } from '../../domain/transactionKinds';

/** Chooses what a row says first, and the one detail beside its time. */
export function describeTransaction(t: TFunction, transaction: Transaction) {
  const { customerName, category, paymentMethod } = transaction;
  const item = describeItem(transaction);
  const kind = getTransactionKind(transaction);
  const kindLabel = t(`ledger.kinds.${kind}`);
  if (customerName !== null) {
    // A credit sale's row already names its kind below the amount.
    return { title: customerName, detail: kind === 'credit_sale' ? item : kindLabel };
  }

  const methodLabel = paymentMethod && t(`ledger.methods.${paymentMethod}`);
  const categoryLabel =
    category === null || category === 'other' ? null : t(`ledger.categories.${category}`);
  return item === null
    ? { title: categoryLabel ?? kindLabel, detail: methodLabel }
    : { title: item, detail: categoryLabel ?? methodLabel };
}
