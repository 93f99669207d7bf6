import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeCustomerDetails } from '../../domain/customerMerge';
import { parseIsoDate } from '../../domain/dates';
import { formatNaira } from '../../domain/money';
import { formatPhone } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { DetailRow } from '../ui/DetailRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface Props {
  source: Customer;
  target: Customer;
  onClose: (isConfirmed: boolean) => void;
}

/** Shows the customer that a merge would leave, and asks for confirmation. */
export function MergeSheet({ source, target, onClose }: Props) {
  const { t } = useTranslation();
  const { formatBalance, formatDay } = useFormatters();
  const { name, phone, dueDate } = mergeCustomerDetails(target, source);
  const balanceKobo = target.balance + source.balance;

  return (
    <Sheet
      title={t('customerMerge.confirmTitle', { source: source.name, target: name })}
      message={t('customerMerge.confirmMessage')}
    >
      <View className="rounded-card bg-muted">
        <DetailRow label={t('customers.name')}>{name}</DetailRow>
        {phone !== null && <DetailRow label={t('customers.phone')}>{formatPhone(phone)}</DetailRow>}
        <DetailRow label={t('customers.balance')}>{formatBalance(balanceKobo)}</DetailRow>
        {dueDate !== null && balanceKobo > 0 && (
          <DetailRow label={t('credit.promisedDate')}>{formatDay(parseIsoDate(dueDate))}</DetailRow>
        )}
      </View>
      {balanceKobo < 0 && (
        <Notice
          message={t('transaction.overpaymentWarning', { name, amount: formatNaira(-balanceKobo) })}
        />
      )}
      <ButtonRow>
        <Button variant="outline" label={t('common.cancel')} onPress={() => onClose(false)} />
        <Button icon="people" label={t('customerMerge.confirm')} onPress={() => onClose(true)} />
      </ButtonRow>
    </Sheet>
  );
}
