import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../domain/phone';
import { useSession } from '../../hooks/accountState';
import { joinDetails } from '../ui/joinDetails';
import { MenuRow } from '../ui/MenuRow';

export function AccountSetting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const methods = joinDetails([
    session?.phone && formatPhone(session.phone),
    session?.googleLinked ? t('account.google') : null,
  ]);

  return (
    <MenuRow
      icon="person-circle-outline"
      title={t('account.title')}
      subtitle={session === null ? t('account.notSignedIn') : methods}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
