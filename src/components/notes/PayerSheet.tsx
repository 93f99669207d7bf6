import { useTranslation } from 'react-i18next';

import type { Customer } from '../../domain/records';
import { CustomerRow } from '../customers/CustomerRow';
import { ListCard } from '../ui/ListCard';
import { Sheet } from '../ui/Sheet';

interface Props {
  payers: Customer[];
  onPick: (payer: Customer) => void;
}

export function PayerSheet({ payers, onPick }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settlement.pickCustomer')} message={t('errors.customer_ambiguous')}>
      <ListCard isOutlined>
        {payers.map((payer) => (
          <CustomerRow key={payer.id} customer={payer} detail="phone" onPress={onPick} />
        ))}
      </ListCard>
    </Sheet>
  );
}
