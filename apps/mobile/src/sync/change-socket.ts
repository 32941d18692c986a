import {
  SOCKET_CLOSE_CODES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  type VersionMessage,
  versionMessageSchema,
} from '@site-inspection/domain/api/sync';
import { decodeJsonBody } from '../api/http-errors';
import { computeRetryDelayMs } from './retry-delay';
import { classifyFailure, type SyncContext } from './workspace-state';

const MAX_RECONNECT_DELAY_MS = 30_000;
const HEARTBEAT_MESSAGE = '{}';

interface ChangeSocketListeners {
  /** The server is reachable, and changes may have been missed. */
  onConnect: () => void;
  /** A sync also refreshes an expired access token and detects a removal. */
  runSync: () => Promise<void>;
  syncToVersion: (message: VersionMessage) => Promise<void>;
}

/**
 * Keeps a socket open until the client stops or the session expires. Returns a function that reconnects at
 * once if it is closed.
 */
export function openChangeSocket(
  context: SyncContext,
  { onConnect, runSync, syncToVersion }: ChangeSocketListeners,
): () => void {
  let closeSocket: (() => void) | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    clearTimeout(reconnectTimer);
    if (closeSocket || context.signal.aborted || !context.api.hasValidSession()) return;
    let isSubscribed = false;
    closeSocket = subscribeToVersions(context, {
      onVersion(message) {
        failureCount = 0;
        if (!isSubscribed) onConnect();
        else void syncToVersion(message);
        isSubscribed = true;
      },
      onClose(closeCode) {
        closeSocket = null;
        if (context.signal.aborted) return;
        if (closeCode === SOCKET_CLOSE_CODES.unauthenticated || closeCode === SOCKET_CLOSE_CODES.not_a_member)
          void runSync();
        reconnectTimer = setTimeout(connectSocket, Math.min(computeRetryDelayMs(failureCount), MAX_RECONNECT_DELAY_MS));
        failureCount += 1;
      },
    });
  }

  context.signal.addEventListener('abort', () => {
    clearTimeout(reconnectTimer);
    closeSocket?.();
  });
  connectSocket();
  return connectSocket;
}

/** Opens one connection, and closes it if a heartbeat gets no answer. Returns the function that closes it. */
function subscribeToVersions(
  context: SyncContext,
  listeners: { onVersion: (message: VersionMessage) => void; onClose: (closeCode?: number) => void },
): () => void {
  const { network } = context.services;
  let isClosed = false;
  let isResponsePending = true;

  const socket = network.openSocket(network.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
    onOpen() {
      try {
        socket.send(JSON.stringify({ access_token: context.api.getAccessToken(), workspace_id: context.workspaceId }));
      } catch (error) {
        classifyFailure(context, error);
        closeConnection();
      }
    },
    onMessage(text) {
      const message = versionMessageSchema.safeParse(decodeJsonBody(text)).data;
      if (!message || isClosed) return;
      isResponsePending = false;
      listeners.onVersion(message);
    },
    onClose: closeConnection,
  });

  const heartbeatTimer = setInterval(() => {
    if (isResponsePending) closeConnection();
    else socket.send(HEARTBEAT_MESSAGE);
    isResponsePending = true;
  }, SOCKET_HEARTBEAT_INTERVAL_MS);

  function closeConnection(closeCode?: number): void {
    if (isClosed) return;
    isClosed = true;
    clearInterval(heartbeatTimer);
    socket.close();
    listeners.onClose(closeCode);
  }

  return closeConnection;
}
