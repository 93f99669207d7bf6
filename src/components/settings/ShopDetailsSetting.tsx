import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBusinessProfile } from '../../hooks/businessProfileQueries';
import { MenuRow } from '../ui/MenuRow';

export function ShopDetailsSetting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useBusinessProfile();
  return (
    <MenuRow
      icon="storefront-outline"
      title={t('shop.title')}
      subtitle={profile?.name ?? t('shop.summary')}
      onPress={() => navigation.navigate('ShopDetails')}
    />
  );
}
