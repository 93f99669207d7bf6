import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Transaction } from '../../domain/records';
import { useCustomer } from '../../hooks/customerQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow } from '../ui/DetailRow';
import { ListCard } from '../ui/ListCard';

export function TransactionFieldsCard({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { customerId, customerName, quantity, category, paymentMethod, occurredAt, source } =
    transaction;

  return (
    <ListCard>
      {customerId !== null && customerName !== null && (
        <CustomerLink customerId={customerId} name={customerName} />
      )}
      {quantity !== null && <DetailRow label={t('entry.quantity')}>{String(quantity)}</DetailRow>}
      {category !== null && (
        <DetailRow label={t('entry.category')}>{t(`ledger.categories.${category}`)}</DetailRow>
      )}
      {paymentMethod !== null && (
        <DetailRow label={t('transaction.method')}>
          {t(`ledger.methods.${paymentMethod}`)}
        </DetailRow>
      )}
      <DetailRow label={t('transaction.when')}>{formatDayAndTime(occurredAt)}</DetailRow>
      <DetailRow label={t('transaction.source')}>{t(`ledger.sources.${source}`)}</DetailRow>
    </ListCard>
  );
}

/** A deleted customer keeps the name here but has no screen to open. */
function CustomerLink({ customerId, name }: { customerId: string; name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDeleted = Boolean(useCustomer(customerId).data?.deletedAt);

  return (
    <Pressable
      role="link"
      disabled={isDeleted}
      onPress={() => navigation.navigate('CustomerDetail', { customerId }, { pop: true })}
      className="active:opacity-60"
    >
      <DetailRow label={t('transaction.customer')} color={isDeleted ? 'primary' : 'brand'}>
        {name}
      </DetailRow>
    </Pressable>
  );
}
