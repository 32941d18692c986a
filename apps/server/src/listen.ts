import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { z } from 'zod';
import type { Server } from './create-server';

const IDLE_TIMEOUT_MS = 120_000;
const SHUTDOWN_GRACE_PERIOD_MS = 10_000;

export interface Listener {
  port: number;
  /** Stops accepting connections, lets running requests finish, and releases the server's resources. */
  stopListening: () => Promise<void>;
}

export async function startListening(server: Server, host: string, port: number): Promise<Listener> {
  // An upload on a slow connection has no total deadline: only an idle connection times out.
  const httpServer = createHttpServer({ requestTimeout: 0, headersTimeout: 60_000 }, server.handleRequest);
  httpServer.setTimeout(IDLE_TIMEOUT_MS);
  server.attachSockets(httpServer);
  httpServer.listen(port, host);
  await once(httpServer, 'listening');

  return {
    port: z.object({ port: z.number() }).parse(httpServer.address()).port,
    async stopListening() {
      const forceCloseTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_PERIOD_MS);
      await Promise.all([once(httpServer.close(), 'close'), server.closeSockets()]);
      clearTimeout(forceCloseTimer);
      await server.releaseResources();
    },
  };
}
