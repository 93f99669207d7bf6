import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

export interface Network {
  /** False while the state is unknown, so that a request is attempted. */
  isOffline: () => boolean;
  /** Calls `listener` when `isOffline` changes. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export function createNetwork(): Network {
  const listeners = new Set<() => void>();
  let isOffline = false;

  // The reachability check polls a Google address, which costs the merchant data.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type }) => {
    const wasOffline = isOffline;
    // Not `isConnected`, which both platforms report as false for a network of unknown type.
    isOffline = type === NetInfoStateType.none;
    if (isOffline !== wasOffline) listeners.forEach((listener) => listener());
  });

  return {
    isOffline: () => isOffline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
