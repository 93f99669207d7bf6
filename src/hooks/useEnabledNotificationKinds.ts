import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { NOTIFICATION_KINDS, type NotificationKind } from '../domain/notifications/target';
import { useRuntime } from '../providers/runtime';

export function useEnabledNotificationKinds(): NotificationKind[] {
  return useStore(
    useRuntime().settingsStore,
    useShallow((settings) => NOTIFICATION_KINDS.filter((kind) => settings[kind])),
  );
}
