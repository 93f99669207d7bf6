import type {
  NotificationPermission,
  NotificationRequest,
  Notifications,
} from '../../src/device/notifications';

const STORAGE_KEY = 'notifications';
const TAP_EVENT = 'notificationtap';

interface State {
  permission: NotificationPermission;
  pending: NotificationRequest[];
}

function readState(): State {
  const stored = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<State>;
  return { permission: 'undetermined', pending: [], ...stored };
}

function updateState(changes: Partial<State>): Promise<void> {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readState(), ...changes }));
  return Promise.resolve();
}

function listPendingExcept(id: string): NotificationRequest[] {
  return readState().pending.filter((request) => request.id !== id);
}

/**
 * Delivers nothing. The permission and the schedule are in `localStorage.notifications`, and
 * `dispatchEvent(new CustomEvent('notificationtap', { detail: id }))` taps a pending notification.
 */
export function createBrowserNotifications(): Notifications {
  return {
    getPermission: () => Promise.resolve(readState().permission),
    requestPermission: () => updateState({ permission: 'granted' }),
    setChannel: () => Promise.resolve(),
    listPendingIds: () => Promise.resolve(readState().pending.map((request) => request.id)),
    schedule: (request) => updateState({ pending: [...listPendingExcept(request.id), request] }),
    cancel: (id) => updateState({ pending: listPendingExcept(id) }),
    dismissDelivered: () => Promise.resolve(),
    cancelAll: () => updateState({ pending: [] }),

    subscribeToTaps(listener) {
      function handleTap(event: Event) {
        const { detail: id } = event as CustomEvent<string>;
        const tapped = readState().pending.find((request) => request.id === id);
        if (tapped) listener(tapped.target);
      }
      addEventListener(TAP_EVENT, handleTap);
      return () => removeEventListener(TAP_EVENT, handleTap);
    },
  };
}
