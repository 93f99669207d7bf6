import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createRequiredContext } from './createRequiredContext';
import { useRuntime } from './runtime';
import {
  createNotificationScheduler,
  type NotificationScheduler,
  type NotificationStatus,
} from '../services/notifications/scheduler';

const [NotificationsContext, useNotificationScheduler] =
  createRequiredContext<NotificationScheduler>('NotificationsContext');
export { useNotificationScheduler };

export function NotificationsProvider({ children }: PropsWithChildren) {
  const runtime = useRuntime();
  const { i18n } = useTranslation();
  const [scheduler] = useState(() => createNotificationScheduler(runtime, i18n));
  return <NotificationsContext value={scheduler}>{children}</NotificationsContext>;
}

export function useNotificationStatus<Key extends keyof NotificationStatus>(key: Key) {
  return useStore(useNotificationScheduler().statusStore, (status) => status[key]);
}
