import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ClosingBellCard } from '../../components/notifications/ClosingBellCard';
import { DebtAlertsCard } from '../../components/notifications/DebtAlertsCard';
import { DeliveryWarning } from '../../components/notifications/DeliveryWarning';
import { NotificationToggle } from '../../components/notifications/NotificationToggle';
import { TimeSettingRow } from '../../components/notifications/TimeSettingRow';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import type { StackScreenProps } from '../../navigation/routes';

export function NotificationsScreen({ navigation }: StackScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} onBack={navigation.goBack} />
      <ScrollBody>
        <DeliveryWarning />
        <ClosingBellCard />
        <DebtAlertsCard />
        <Card>
          <NotificationToggle kind="weeklySummary" icon="bar-chart" tone="positive" />
        </Card>
        <ListCard>
          <ListRow
            leading={<IconTile icon="moon" />}
            title={t('notifications.quietHours.name')}
            subtitle={t('notifications.quietHours.description')}
          />
          <TimeSettingRow label={t('dates.from')} settingKey="quietStart" />
          <TimeSettingRow label={t('dates.to')} settingKey="quietEnd" />
        </ListCard>
        {Platform.OS === 'android' && (
          <Notice
            icon="information-circle"
            tone="brand"
            message={t('notifications.autoStartHint')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
