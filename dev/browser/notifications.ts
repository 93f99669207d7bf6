import type { Notifications } from '../../src/device/notifications';

export function createBrowserNotifications(): Notifications {
  return { cancelAll: () => Promise.resolve() };
}
