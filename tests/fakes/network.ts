import { createStore } from 'zustand';

export function createFakeNetwork() {
  const store = createStore(() => false);
  return { isOffline: store.getState, subscribe: store.subscribe, setOffline: store.setState };
}
