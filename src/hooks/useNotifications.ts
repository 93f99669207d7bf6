import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDismissSheets } from '../components/ui/SheetProvider';
import type { NotificationTarget } from '../domain/notifications/target';
import type { StackScreenProps, TabParamList } from '../navigation/routes';
import { useNotificationScheduler } from '../providers/NotificationsProvider';
import { useRuntime } from '../providers/runtime';

function getTargetTab({ kind, day }: NotificationTarget): NavigatorScreenParams<TabParamList> {
  switch (kind) {
    case 'closingBell':
      return { screen: 'Reports', params: { period: 'day', date: day } };
    case 'weeklySummary':
      return { screen: 'Reports', params: { period: 'week', date: day } };
    case 'debtAlerts':
      return { screen: 'Customers', params: { filter: 'overdue' } };
  }
}

/** Keeps notifications scheduled, and opens the screen of one that is tapped. */
export function useNotifications(): void {
  const { notifications } = useRuntime();
  const scheduler = useNotificationScheduler();
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  const dismissSheets = useDismissSheets();

  useEffect(() => scheduler.start(), [scheduler]);

  useEffect(
    () =>
      notifications.subscribeToTaps((target) => {
        // In this order, because popping a form with unsaved input opens its confirmation sheet.
        dismissSheets();
        navigation.popTo('Tabs', getTargetTab(target));
      }),
    [notifications, navigation, dismissSheets],
  );
}
