import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { describeTransaction } from './describeTransaction';
import { TransactionRowLayout } from './TransactionRowLayout';
import type { Transaction } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../ui/joinDetails';

interface Props {
  transaction: Transaction;
  /** Shows the day instead of the time, where no header names it. */
  showsDay?: boolean;
}

export const TransactionRow = memo(function TransactionRow({ transaction, showsDay }: Props) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const { title, detail } = describeTransaction(t, transaction);
  const formatOccurredAt = showsDay ? formatDay : formatTime;

  return (
    <TransactionRowLayout
      transaction={transaction}
      title={title}
      subtitle={joinDetails([detail, formatOccurredAt(transaction.occurredAt)])}
      caption={transaction.type === 'credit_sale' ? t('ledger.onCredit') : undefined}
    />
  );
}, arePropsEqual);

/** A save shifts every row of a list, and the query then returns each as a new object. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return previous.showsDay === next.showsDay && shallow(previous.transaction, next.transaction);
}
