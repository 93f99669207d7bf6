export function createFakeAppState() {
  const listeners = new Set<(state) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isSystemUiOpen: () => false,
    emitState(state) {
      for (const listener of [...listeners]) listener(state);
    },
  };
}
