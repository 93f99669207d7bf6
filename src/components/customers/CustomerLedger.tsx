import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CustomerActions } from './CustomerActions';
import { describeItem } from '../../domain/describeItem';
import type { CustomerLedgerRow } from '../../domain/listing';
import type { Customer } from '../../domain/records';
import { getTransactionKind } from '../../domain/transactionKinds';
import { useCustomerLedgerPages } from '../../hooks/transactionQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { DayGroupedList } from '../transactions/DayGroupedList';
import { TransactionRowLayout } from '../transactions/TransactionRowLayout';
import { EmptyMessage } from '../ui/EmptyView';
import { joinDetails } from '../ui/joinDetails';
import { QueryView } from '../ui/QueryView';

/** The action tiles scroll with the rows, so that a short screen keeps room for the ledger. */
export function CustomerLedger({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const pagesQuery = useCustomerLedgerPages(customer.id);
  const actions = <CustomerActions customer={customer} />;

  return (
    <QueryView query={pagesQuery} fallbackHeader={actions}>
      {({ pages }) =>
        pages[0]?.rows.length ? (
          <DayGroupedList
            pages={pages}
            Row={LedgerRow}
            header={actions}
            onEndReached={pagesQuery.loadNextPage}
          />
        ) : (
          <ScrollView>
            {actions}
            <View className="px-6 py-8">
              <EmptyMessage
                icon="receipt"
                title={t('customers.noRecords')}
                message={t('customers.noRecordsMessage')}
              />
            </View>
          </ScrollView>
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
