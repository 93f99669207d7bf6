import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { showSystemUi } from './systemUi';
import {
  notificationTargetSchema,
  type NotificationKind,
  type NotificationTarget,
} from '../domain/notifications/target';

/** `undetermined` while the app can still ask; `denied` once only system settings can allow it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationRequest {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Resolves once the system's prompt is answered. Android shows it only after `setChannel`. */
  requestPermission: () => Promise<void>;
  /** Creates or renames the Android channel of `kind`. */
  setChannel: (kind: NotificationKind, name: string) => Promise<void>;
  /** Returns the ids that are scheduled and not yet delivered. */
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification that has the same id. */
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  dismissDelivered: () => Promise<void>;
  /** Removes every notification, pending or delivered. */
  cancelAll: () => Promise<void>;
  /** Reports each tap once, the one that started the app too. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => () => void;
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermission() {
      // Not `status`, which Android 13 reports as denied before the first prompt.
      const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await showSystemUi(ExpoNotifications.requestPermissionsAsync);
    },

    async setChannel(kind, name) {
      if (Platform.OS !== 'android') return;
      const importance = ExpoNotifications.AndroidImportance.DEFAULT;
      await ExpoNotifications.setNotificationChannelAsync(kind, { name, importance });
    },

    async listPendingIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async schedule({ id, fireAt, title, body, target }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: target.kind,
        },
      });
    },

    cancel: ExpoNotifications.cancelScheduledNotificationAsync,
    dismissDelivered: ExpoNotifications.dismissAllNotificationsAsync,

    async cancelAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps,
  };
}

function subscribeToTaps(listener: (target: NotificationTarget) => void) {
  function handleResponse({ notification }: ExpoNotifications.NotificationResponse) {
    ExpoNotifications.clearLastNotificationResponse();
    const target = notificationTargetSchema.safeParse(notification.request.content.data);
    if (target.success) listener(target.data);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
