/** `promptResult` is the permission after the merchant has answered the system's prompt. */
export function createFakeNotifications({ permission = 'granted', promptResult = 'granted' } = {}) {
  const pendingById = new Map();
  const channelNames = {};
  let delivered = [];
  let tapListener = null;
  let launchTarget = null;

  const selectRequests = (requests, kind) =>
    [...requests]
      .filter((request) => kind === undefined || request.target.kind === kind)
      .sort((first, second) => first.fireAt - second.fireAt);
  const listPending = (kind?) => selectRequests(pendingById.values(), kind);

  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      permission = promptResult;
    }),
    async setChannel(kind, name) {
      channelNames[kind] = name;
    },
    listPendingIds: async () => [...pendingById.keys()],
    schedule: jest.fn(async (request) => void pendingById.set(request.id, request)),
    cancel: jest.fn(async (id) => void pendingById.delete(id)),
    async dismissDelivered() {
      delivered = [];
    },
    async cancelAll() {
      pendingById.clear();
      delivered = [];
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return () => {
        tapListener = null;
      };
    },

    channelNames,
    listPending,
    listDelivered: (kind?) => selectRequests(delivered, kind),
    setPermission(value) {
      permission = value;
    },
    /** Nothing is delivered until a test calls this, as on a phone that defers alarms. */
    deliverUntil(instant) {
      for (const request of listPending().filter(({ fireAt }) => fireAt <= instant)) {
        pendingById.delete(request.id);
        delivered.push(request);
      }
    },
    /** While the app is closed, the tap is kept for its next start. */
    emitTap({ target }) {
      if (tapListener) tapListener(target);
      else launchTarget = target;
    },
  };
}
