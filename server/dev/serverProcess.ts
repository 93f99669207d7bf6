import { spawn } from 'node:child_process';
import { once } from 'node:events';

const LISTENING_LOG_PATTERN = /"port":(\d+)\},"msg":"Server listening"/;
const MAX_OUTPUT_LENGTH = 100_000;

/** What the production entry requires, apart from `DATABASE_URL`, in a run that sends no SMS. */
export const MINIMAL_PRODUCTION_ENVIRONMENT = {
  TOKEN_SECRET: 'a-local-secret-of-at-least-32-characters',
  TRUST_PROXY_HOPS: '0',
  // Nothing can listen on port 0.
  KANNEL_URL: 'http://127.0.0.1:0/cgi-bin/sendsms',
  KANNEL_USERNAME: 'jarabook',
  KANNEL_PASSWORD: 'password',
  SMS_SENDER: 'Jarabook',
};

/** Runs an entry point on an ephemeral loopback port, with `environment` and no other variable. */
export function spawnServer(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('..', import.meta.url),
    env: { ...environment, HOST: '127.0.0.1', PORT: '0' },
  });
  let output = '';
  const appendOutput = (text: string) => {
    if (output.length < MAX_OUTPUT_LENGTH) output += text;
  };
  child.stdout.setEncoding('utf8').on('data', appendOutput);
  child.stderr.setEncoding('utf8').on('data', appendOutput);
  const exitCode = once(child, 'close').then(() => child.exitCode);

  return {
    exitCode,
    getOutput: () => output,

    async waitForUrl(): Promise<string> {
      while (child.exitCode === null && child.signalCode === null) {
        const port = LISTENING_LOG_PATTERN.exec(output)?.[1];
        if (port) return `http://127.0.0.1:${port}`;
        await Promise.race([once(child.stdout, 'data'), exitCode]);
      }
      throw new Error(`The server exited before listening: ${output}`);
    },

    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}
