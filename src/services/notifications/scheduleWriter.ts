import type { NotificationRequest, Notifications } from '../../device/notifications';

/**
 * Returns a function that makes `requests` the pending notifications, and sends the system only
 * what changed since its last call. Its first call sends everything: force-stopping an Android app
 * cancels its alarms, although their ids are still listed as pending.
 */
export function createScheduleWriter(notifications: Notifications) {
  const writtenJsonById = new Map<string, string>();

  return async function writeSchedule(requests: NotificationRequest[], pendingIds: string[]) {
    const obsoleteIds = pendingIds.filter((id) => !requests.some((request) => request.id === id));
    for (const id of obsoleteIds) await notifications.cancel(id);

    for (const request of requests) {
      const json = JSON.stringify(request);
      if (pendingIds.includes(request.id) && writtenJsonById.get(request.id) === json) continue;
      await notifications.schedule(request);
      writtenJsonById.set(request.id, json);
    }
  };
}
