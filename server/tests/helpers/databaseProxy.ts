import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { inject } from 'vitest';
import { listenOnLoopback } from './resources.js';

/** A TCP proxy in front of PostgreSQL, for faults that must not affect its other clients. */
export async function startDatabaseProxy() {
  const databaseUrl = new URL(inject('databaseUrl'));
  const target = { host: databaseUrl.hostname, port: Number(databaseUrl.port || 5432) };
  const sockets = new Set<Socket>();
  let isAccepting = true;
  let triggerText: string | null = null;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isAccepting) return void socket.resetAndDestroy();
    sockets.add(socket);
    socket.on('data', (chunk) => {
      if (triggerText && chunk.includes(triggerText)) socket.destroy();
    });
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  databaseUrl.host = `127.0.0.1:${await listenOnLoopback(server)}`;

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    databaseUrl: databaseUrl.href,
    dropConnections,
    /** Drops each connection that sends `text`, until called with null. */
    dropConnectionsOn(text: string | null) {
      triggerText = text;
    },
    startOutage() {
      isAccepting = false;
      dropConnections();
    },
    endOutage() {
      isAccepting = true;
    },
  };
}
