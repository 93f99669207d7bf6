import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** The two buttons of an empty ledger. */
export function AddRecordButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        variant="outline"
        tone="positive"
        label={`+ ${t('ledger.actions.sale')}`}
        onPress={() => navigation.navigate('NewEntry', { type: 'sale' })}
      />
      <Button
        variant="outline"
        tone="negative"
        label={`− ${t('ledger.actions.expense')}`}
        onPress={() => navigation.navigate('NewEntry', { type: 'expense' })}
      />
    </ButtonRow>
  );
}
