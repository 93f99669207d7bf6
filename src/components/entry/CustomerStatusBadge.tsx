import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CustomerChoice } from '../../domain/drafts';
import type { Customer } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../ui/Badge';

interface Props {
  choice: CustomerChoice;
  /** The customers who have the chosen name. */
  namesakes: Customer[];
  /** A saved sale is itself part of the balance, so the badge omits "already". */
  isSaleSaved: boolean;
}

/** Says whom the sale will be saved for: a new customer, or one who already owes. */
export function CustomerStatusBadge({ choice, namesakes, isSaleSaved }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatBalance } = useFormatters();
  const matches = namesakes.filter(
    ({ id }) => choice.kind === 'typed' || (choice.kind === 'existing' && choice.id === id),
  );
  if (choice.name.trim() === '' || matches.length > 1) return null;

  function renderBadge(customer: Customer | undefined) {
    if (!customer) return <Badge tone="brand" label={t('entry.newCustomer')} />;
    const { balance } = customer;
    if (balance <= 0) {
      return <Badge tone={balance === 0 ? 'positive' : 'brand'} label={formatBalance(balance)} />;
    }
    const label = isSaleSaved
      ? formatBalance(balance)
      : t('entry.alreadyOwes', { amount: formatAmount(balance) });
    return <Badge tone="warning" label={label} />;
  }
  return <View className="max-w-[50%] py-1">{renderBadge(matches[0])}</View>;
}
