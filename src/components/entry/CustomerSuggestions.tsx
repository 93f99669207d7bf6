import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shortenChipLabel } from './shortenChipLabel';
import type { CustomerChoice } from '../../domain/drafts';
import { formatPhone } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { foldText } from '../../domain/text';
import { useCustomerSuggestions } from '../../hooks/customerQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { joinDetails } from '../ui/joinDetails';

/** Leaves room for a balance of ₦100,000,000 at 320 dp. */
const MAX_NARROW_NAME_LENGTH = 14;

interface Props {
  typedName: string;
  onChoose: (choice: CustomerChoice) => void;
}

export function CustomerSuggestions({ typedName, onChoose }: Props) {
  const { t } = useTranslation();
  const { formatBalance } = useFormatters();
  const { data: customers } = useCustomerSuggestions(typedName);
  const maxNameLength = useIsNarrowScreen() ? MAX_NARROW_NAME_LENGTH : undefined;
  if (!customers?.length) return null;

  const countNamesakes = (name: string) =>
    customers.filter((customer) => foldText(customer.name) === foldText(name)).length;

  // Before any typing, names alone let more of the recent customers fit.
  function describeCustomer({ name, balance, phone }: Customer) {
    if (typedName === '' && countNamesakes(name) === 1) return undefined;
    return joinDetails([formatBalance(balance), phone && formatPhone(phone)]);
  }

  return (
    <View className="-mb-2.5 mt-0.5">
      <ChipRow>
        {customers.map((customer) => (
          <Chip
            key={customer.id}
            icon="person-circle-outline"
            label={shortenChipLabel(customer.name, maxNameLength)}
            caption={describeCustomer(customer)}
            onPress={() => onChoose({ kind: 'existing', id: customer.id, name: customer.name })}
          />
        ))}
        {countNamesakes(typedName) > 0 && (
          <Chip
            icon="person-add-outline"
            label={t('entry.anotherCustomer', { name: shortenChipLabel(typedName.trim()) })}
            onPress={() => onChoose({ kind: 'new', name: typedName })}
          />
        )}
      </ChipRow>
    </View>
  );
}
