import { useTranslation } from 'react-i18next';

import type { CustomerChoice } from '../../domain/drafts';
import { formatNaira } from '../../domain/money';
import type { OpeningBalanceDetails } from '../../domain/openingBalanceForm';
import type { Customer } from '../../domain/records';
import { CustomerRow } from '../customers/CustomerRow';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface Props {
  values: OpeningBalanceDetails;
  namesakes: Customer[];
  onClose: (choice?: CustomerChoice) => void;
}

export function NamesakeSheet({ values: { name, amount, phone }, namesakes, onClose }: Props) {
  const { t } = useTranslation();
  const hasPhoneConflict =
    phone !== null && namesakes.some((customer) => customer.phone && customer.phone !== phone);

  return (
    <Sheet
      title={t('openingBalances.namesakeTitle')}
      message={t('openingBalances.namesakeMessage', { amount: formatNaira(amount) })}
    >
      <ListCard isOutlined>
        {namesakes.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            detail="phone"
            onPress={({ id }) => onClose({ kind: 'existing', id, name })}
          />
        ))}
      </ListCard>
      {hasPhoneConflict && <Notice message={t('openingBalances.phoneConflict')} />}
      <Button
        variant="outline"
        icon="person-add-outline"
        label={t('openingBalances.anotherPerson')}
        onPress={() => onClose({ kind: 'new', name })}
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
