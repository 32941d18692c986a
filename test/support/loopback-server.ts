import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';
import { z } from 'zod';

export function getListeningPort(server: Server): number {
  return z.object({ port: z.number() }).parse(server.address()).port;
}

/** Serves `handleRequest` over HTTP on a loopback port. */
export async function startLoopbackServer(
  handleRequest: RequestListener,
): Promise<{ url: string; stopListening: () => void }> {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${getListeningPort(server)}`,
    stopListening: () => server.close().closeAllConnections(),
  };
}
