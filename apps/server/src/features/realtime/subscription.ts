import {
  type RelayedPage,
  SOCKET_CLOSE_CODES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  socketSubscriptionSchema,
  type VersionMessage,
} from '@site-inspection/domain/api/sync';
import { AppError, getErrorCode, parseInput } from '@site-inspection/domain/errors';
import type { WebSocket } from 'ws';
import type { ServerContext } from '../../context';
import type { WorkspaceRow } from '../../database/rows';
import { authenticateToken, getMember } from '../../http/authentication';

const SUBSCRIPTION_TIMEOUT_MS = 10_000;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

export interface Subscription {
  userId: string;
  sessionId: string;
  workspaceId: string;
  sendVersion: (syncVersion: number, page?: RelayedPage) => void;
  /** Checks the session and the membership, then sends the current version. Closes the socket on failure. */
  refreshAccess: () => void;
}

/** Waits for the socket's first message, and keeps it in `subscriptions` while it is authorized. */
export function acceptSocket(context: ServerContext, socket: WebSocket, subscriptions: Set<Subscription>): void {
  const closeUnauthenticated = (): void => socket.close(SOCKET_CLOSE_CODES.unauthenticated);
  let expiryTimer = setTimeout(closeUnauthenticated, SUBSCRIPTION_TIMEOUT_MS);

  function closeWithError(error: unknown): void {
    const closeCodes: Partial<Record<string, number>> = SOCKET_CLOSE_CODES;
    const closeCode = closeCodes[getErrorCode(error)];
    if (!closeCode) context.logger.error({ err: error }, 'socket authorization failed');
    socket.close(closeCode ?? INTERNAL_ERROR_CLOSE_CODE);
  }

  async function subscribeSocket(text: string): Promise<void> {
    const { access_token, workspace_id } = parseInput(socketSubscriptionSchema, parseJson(text));
    const { userId, sessionId, expiresAt } = await authenticateToken(context, access_token);
    await getMember(context.database, workspace_id, userId);
    if (socket.readyState !== socket.OPEN) return;

    let latestVersion = 0;
    function sendVersion(syncVersion: number, page?: RelayedPage): void {
      latestVersion = Math.max(latestVersion, syncVersion);
      socket.send(JSON.stringify({ workspace_id, sync_version: syncVersion, page } satisfies VersionMessage));
    }
    function refreshAccess(): void {
      readAuthorizedVersion(context, access_token, workspace_id).then(sendVersion, closeWithError);
    }

    const subscription = { userId, sessionId, workspaceId: workspace_id, sendVersion, refreshAccess };
    subscriptions.add(subscription);
    socket.on('close', () => subscriptions.delete(subscription));
    socket.on('message', () => sendVersion(latestVersion));
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(closeUnauthenticated, expiresAt - context.clock.getTime());
    // Reading after the subscription is registered leaves no gap for a commit or a removal.
    refreshAccess();
  }

  startHeartbeat(socket);
  socket.on('error', (error) => context.logger.debug({ err: error }, 'socket protocol error'));
  socket.on('close', () => clearTimeout(expiryTimer));
  socket.once('message', (data: Buffer) => {
    subscribeSocket(data.toString()).catch(closeWithError);
  });
}

async function readAuthorizedVersion(
  context: ServerContext,
  accessToken: string,
  workspaceId: string,
): Promise<number> {
  const { userId } = await authenticateToken(context, accessToken);
  await getMember(context.database, workspaceId, userId);
  const workspace = await context
    .database<WorkspaceRow>('workspaces')
    .where({ id: workspaceId })
    .first('last_sync_version');
  return workspace?.last_sync_version ?? 0;
}

/** Terminates a socket that does not answer a ping within one interval. */
function startHeartbeat(socket: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) socket.terminate();
    else socket.ping();
    isPongPending = true;
  }, SOCKET_HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isPongPending = false));
  socket.on('close', () => clearInterval(timer));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError('invalid_input', 'socket message is not JSON', { cause: error });
  }
}
