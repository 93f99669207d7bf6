import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function AddOpeningBalancesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      icon="book-outline"
      label={t('openingBalances.add')}
      onPress={() => navigation.navigate('OpeningBalances')}
    />
  );
}
