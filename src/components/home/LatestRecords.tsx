import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDayStart } from '../../domain/dates';
import type { Transaction } from '../../domain/records';
import type { TabScreenProps } from '../../navigation/routes';
import { useToday } from '../../providers/TodayProvider';
import { TransactionRow } from '../transactions/TransactionRow';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';

export function LatestRecords({ transactions }: { transactions: Transaction[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const today = useToday();
  if (transactions.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('home.latest')}
        action={
          <TextButton label={t('home.seeAll')} onPress={() => navigation.navigate('History', {})} />
        }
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
