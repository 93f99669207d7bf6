import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { MINIMAL_PRODUCTION_ENVIRONMENT, spawnServer } from '../../dev/serverProcess.js';

// Each resource is released when the current test finishes.

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}

/** Returns the server's base URL. */
export async function startHttpServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener);
  onTestFinished(() => server.closeAllConnections());
  return `http://127.0.0.1:${await listenOnLoopback(server)}`;
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'jarabook-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function countFiles(directory: string): Promise<number> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

/** Runs `entryPath`, a TypeScript source or a built file, in a child process. */
export function startProcess(entryPath: string, environment: NodeJS.ProcessEnv) {
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const serverProcess = spawnServer([...loaderArguments, entryPath], environment);
  onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));
  return serverProcess;
}

export async function startProductionProcess(environment: NodeJS.ProcessEnv = {}) {
  return startProcess('src/main.ts', {
    ...MINIMAL_PRODUCTION_ENVIRONMENT,
    DATABASE_URL: inject('databaseUrl'),
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
    ...environment,
  });
}

/** Returns the URL of a new database without tables. */
export async function createUnmigratedDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase(inject('databaseUrl'), 'test');
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
