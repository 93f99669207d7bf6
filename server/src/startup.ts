/** A condition that the operator must correct. Its message is one line and holds no secret. */
export class StartupError extends Error {}

/** Runs an entry point, reporting a `StartupError` without a stack trace. */
export async function runEntryPoint(start: () => Promise<void>) {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
