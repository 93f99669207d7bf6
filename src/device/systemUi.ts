let openCount = 0;

/**
 * Wraps a call that shows system UI: a share sheet, a picker or a prompt. Android reports the app
 * as in the background meanwhile, although the merchant has not left it.
 */
export async function showSystemUi<Result>(call: () => Promise<Result>): Promise<Result> {
  openCount++;
  try {
    return await call();
  } finally {
    openCount--;
  }
}

export function isSystemUiOpen(): boolean {
  return openCount > 0;
}
