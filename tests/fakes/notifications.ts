export function createFakeNotifications() {
  return { cancelAll: async () => undefined };
}
