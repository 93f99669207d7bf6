import { useTranslation } from 'react-i18next';

import { WarningButton } from './WarningButton';
import {
  useNotificationScheduler,
  useNotificationStatus,
} from '../../providers/NotificationsProvider';
import { useRuntime } from '../../providers/runtime';

/** Renders nothing while notifications are allowed and scheduled. */
export function DeliveryWarning() {
  const { t } = useTranslation();
  const { links } = useRuntime();
  const scheduler = useNotificationScheduler();
  const permission = useNotificationStatus('permission');
  const hasFailed = useNotificationStatus('hasFailed');

  if (permission === 'denied') {
    return (
      <WarningButton
        title={t('notifications.permission.title')}
        actionLabel={t('notifications.permission.openSettings')}
        actionIcon="open-outline"
        onAction={links.openAppSettings}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <WarningButton
        title={t('notifications.permission.title')}
        actionLabel={t('notifications.permission.request')}
        actionIcon="chevron-forward"
        onAction={scheduler.requestPermission}
      />
    );
  }
  if (hasFailed) {
    return (
      <WarningButton
        title={t('notifications.scheduleFailed')}
        actionLabel={t('common.retry')}
        actionIcon="refresh"
        onAction={scheduler.reschedule}
      />
    );
  }
  return null;
}
