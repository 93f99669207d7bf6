import { useTranslation } from 'react-i18next';

import { getDayStart } from '../../domain/dates';
import type { Transaction } from '../../domain/records';
import { useToday } from '../../providers/TodayProvider';
import { TransactionRow } from '../transactions/TransactionRow';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';

interface Props {
  transactions: Transaction[];
  onSeeAll: () => void;
}

export function LatestRecords({ transactions, onSeeAll }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  if (transactions.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('home.latest')}
        action={<TextButton label={t('home.seeAll')} onPress={onSeeAll} />}
      />
      <ListCard>
        {transactions.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            showsDay={getDayStart(transaction.occurredAt) !== today}
          />
        ))}
      </ListCard>
    </>
  );
}
