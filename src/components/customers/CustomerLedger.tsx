import { useTranslation } from 'react-i18next';

import type { CustomerLedgerRow } from '../../domain/listing';
import { getTransactionKind } from '../../domain/transactionKinds';
import { useCustomerLedgerPages } from '../../hooks/transactionQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { DayGroupedList } from '../transactions/DayGroupedList';
import { describeItem } from '../transactions/describeTransaction';
import { TransactionRowLayout } from '../transactions/TransactionRowLayout';
import { EmptyView } from '../ui/EmptyView';
import { joinDetails } from '../ui/joinDetails';
import { QueryView } from '../ui/QueryView';

export function CustomerLedger({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const pagesQuery = useCustomerLedgerPages(customerId);

  return (
    <QueryView query={pagesQuery}>
      {({ pages }) =>
        pages[0]?.rows.length ? (
          <DayGroupedList pages={pages} Row={LedgerRow} onEndReached={pagesQuery.loadNextPage} />
        ) : (
          <EmptyView
            icon="receipt"
            title={t('customers.noRecords')}
            message={t('customers.noRecordsMessage')}
          />
        )
      }
    </QueryView>
  );
}

function LedgerRow({ transaction }: { transaction: CustomerLedgerRow }) {
  const { t } = useTranslation();
  const { formatTime, formatBalance } = useFormatters();
  const { occurredAt, paymentMethod, runningBalance } = transaction;

  return (
    <TransactionRowLayout
      transaction={transaction}
      title={describeItem(transaction) ?? t(`ledger.kinds.${getTransactionKind(transaction)}`)}
      subtitle={joinDetails([
        paymentMethod && t(`ledger.methods.${paymentMethod}`),
        formatTime(occurredAt),
      ])}
      caption={formatBalance(runningBalance)}
    />
  );
}
