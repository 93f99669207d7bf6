/** Settles as `promise` does, or resolves with null after `timeoutMs`. */
export function waitWithTimeout<Result>(promise: Promise<Result>, timeoutMs: number) {
  return new Promise<Result | null>((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
