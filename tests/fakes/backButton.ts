export function createFakeBackButton() {
  const handlers = [];
  return {
    intercept(handler) {
      handlers.push(handler);
      return () => handlers.splice(handlers.indexOf(handler), 1);
    },
    emitPress: () => handlers.at(-1)(),
  };
}
