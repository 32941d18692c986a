import pg from 'pg';
import { z } from 'zod';
import type { ServerContext } from '../../context';

export const VERSION_CHANNEL = 'workspace_versions';
/** Database triggers notify this channel with a user id when a session or a membership changes. */
const ACCESS_CHANNEL = 'access_changes';
const RECONNECT_DELAY_MS = 1000;

/** The payload on VERSION_CHANNEL: a transaction raised the workspace's version from `since` to `sync_version`. */
const commitSchema = z.object({ workspace_id: z.string(), since: z.int(), sync_version: z.int() });

export type Commit = z.infer<typeof commitSchema>;

interface NotificationListeners {
  onCommit: (commit: Commit) => void;
  onAccessChange: (userId: string) => void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect: () => void;
}

/** Keeps a `LISTEN` connection open. Returns the function that closes it. */
export async function listenForNotifications(
  { settings, logger }: ServerContext,
  listeners: NotificationListeners,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: settings.databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client.on('error', (error) => logger.warn({ err: error }, 'notification connection failed'));
    client.on('end', scheduleReconnect);
    client.on('notification', ({ channel, payload = '' }) => {
      if (channel === ACCESS_CHANNEL) listeners.onAccessChange(payload);
      else listeners.onCommit(commitSchema.parse(JSON.parse(payload)));
    });
    await client.connect();
    await client.query(`LISTEN ${VERSION_CHANNEL}; LISTEN ${ACCESS_CHANNEL}`);
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      connectClient().then(listeners.onReconnect, (error: unknown) => {
        logger.warn({ err: error }, 'notification reconnect failed');
        scheduleReconnect();
      });
    }, RECONNECT_DELAY_MS);
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
