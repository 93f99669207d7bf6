import type { Network } from '../../src/device/network';

const EVENT_NAMES = ['online', 'offline'];

export const browserNetwork: Network = {
  isOffline: () => !navigator.onLine,
  subscribe(listener) {
    for (const name of EVENT_NAMES) window.addEventListener(name, listener);
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, listener));
  },
};
