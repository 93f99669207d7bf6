import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { scheduleCleanup } from './cleanup.js';
import type { Dependencies } from './dependencies.js';
import { StartupError } from './startup.js';

/** Longer than a proxy's usual 60 s, so that the proxy never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface ListenConfig {
  host: string;
  port: number;
}

/** Lets requests in progress finish, for at most `SHUTDOWN_TIMEOUT_MS`. */
async function closeServer(server: Server) {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Serves `app` until SIGTERM or SIGINT, then shuts down gracefully. */
export async function runServer(
  app: RequestListener,
  dependencies: Dependencies,
  listenConfig: ListenConfig,
) {
  const { logger, database } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(listenConfig), 'listening').catch(({ message }: Error) => {
    throw new StartupError(`Cannot serve on HOST and PORT (${message}).`);
  });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const cleanupTimer = scheduleCleanup(dependencies);
  logger.info({ address: server.address() }, 'Server listening');

  await stopSignal;
  logger.info('Server stopping');
  clearInterval(cleanupTimer);
  await closeServer(server);
  await database.$client.end();
}
