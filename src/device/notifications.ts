export interface Notifications {
  cancelAll: () => Promise<void>;
}

export function createNotifications(): Notifications {
  return { cancelAll: () => Promise.resolve() };
}
