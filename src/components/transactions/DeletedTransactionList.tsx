import { useTranslation } from 'react-i18next';

import { describeTransaction } from './describeTransaction';
import { TransactionRowLayout } from './TransactionRowLayout';
import type { Transaction } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useUndeleteTransaction } from '../../hooks/useUndeleteTransaction';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/CardSegment';
import { joinDetails } from '../ui/joinDetails';
import { VirtualList } from '../ui/VirtualList';

interface Props {
  transactions: Transaction[];
  onEndReached: () => void;
}

export function DeletedTransactionList({ transactions, onEndReached }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { run: undeleteTransaction } = useUndeleteTransaction();

  function renderItem({ item, index }: { item: Transaction; index: number }) {
    const { title, detail } = describeTransaction(t, item);
    return (
      <CardSegment isFirst={index === 0} isLast={index === transactions.length - 1}>
        <TransactionRowLayout
          transaction={item}
          title={title}
          subtitle={joinDetails([detail, formatDay(item.occurredAt)])}
          caption={item.type === 'credit_sale' ? t('ledger.onCredit') : undefined}
          onPress={() => undeleteTransaction(item)}
        />
      </CardSegment>
    );
  }

  return (
    <VirtualList
      data={transactions}
      keyExtractor={(transaction) => transaction.id}
      ListHeaderComponent={
        <AppText variant="small" color="secondary" className="px-4 py-3">
          {t('deletedRecords.hint')}
        </AppText>
      }
      renderItem={renderItem}
      onEndReached={onEndReached}
    />
  );
}
