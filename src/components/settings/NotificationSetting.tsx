import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEnabledNotificationKinds } from '../../hooks/useEnabledNotificationKinds';
import { useNotificationStatus } from '../../providers/NotificationsProvider';
import { joinDetails } from '../ui/joinDetails';
import { MenuRow } from '../ui/MenuRow';

export function NotificationSetting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enabledKinds = useEnabledNotificationKinds();
  const isOn = useNotificationStatus('permission') === 'granted' && enabledKinds.length > 0;
  const enabledNames = enabledKinds.map((kind) => t(`notifications.${kind}.name`));

  return (
    <MenuRow
      icon={isOn ? 'notifications' : 'notifications-off'}
      title={t('notifications.title')}
      subtitle={isOn ? joinDetails(enabledNames) : t('notifications.off')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
