import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { type Duplex, PassThrough } from 'node:stream';
import { getListeningPort } from './loopback-server';

const POSTGRES_PORT = 5432;

export interface TcpProxy {
  /** The first target's URL, with the proxy's host and port. */
  url: string;
  /** Drops every open connection. While the target is null, new connections are dropped too. */
  setTarget: (targetUrl: string | null) => void;
  stopListening: () => void;
}

/** Forwards a loopback port to `firstTargetUrl`. Each client's bytes pass through a `createUplink` stream. */
export async function startTcpProxy(
  firstTargetUrl: string,
  createUplink: () => Duplex = () => new PassThrough(),
): Promise<TcpProxy> {
  let target: URL | null = new URL(firstTargetUrl);
  const clients = new Set<Socket>();

  function forwardConnection(client: Socket, { hostname, port }: URL): void {
    const upstream = connect({ host: hostname, port: Number(port) || POSTGRES_PORT, noDelay: true });
    function closeConnection(): void {
      clients.delete(client);
      client.destroy();
      upstream.destroy();
    }
    clients.add(client);
    client.on('error', closeConnection).on('close', closeConnection);
    upstream.on('error', closeConnection);
    client.pipe(createUplink()).pipe(upstream).pipe(client);
  }

  function setTarget(targetUrl: string | null): void {
    target = targetUrl === null ? null : new URL(targetUrl);
    for (const client of clients) client.destroy();
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (target) forwardConnection(client, target);
    else client.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(firstTargetUrl);
  url.host = `127.0.0.1:${getListeningPort(server)}`;

  return {
    url: url.href.replace(/\/$/, ''),
    setTarget,
    stopListening() {
      setTarget(null);
      server.close();
    },
  };
}
