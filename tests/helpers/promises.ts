/** Returns a promise that never settles. */
export const createPendingPromise = () => new Promise(() => undefined);

/** Resolves once every pending promise callback has run. Needs the real `setImmediate`. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
